export const CONTENT_ERRORS = {
  formula_promotion: 422,
  recipe_unsigned: 422,
};
