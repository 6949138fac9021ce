export const CONTENT_ERRORS = {
  already_published: 409,
  duplicate_item: 409,
  stale_version: 409,
  formula_promotion: 422,
  recipe_unsigned: 422,
};
