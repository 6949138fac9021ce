import { Refusal } from '../errors.js';
import { fieldErrors } from '../input/fields.js';
import { findFormulaPromotion } from '../text/formulaPromotion.js';
import { CONTENT_KINDS } from './kinds.js';

/** Every formula brand and shop link in an item, each with the `field` that holds it. */
export function findPromotionIn(value, path = []) {
  if (typeof value === 'string') return findFormulaPromotion(value).map((hit) => ({ ...hit, field: path.join('.') }));
  return Object.entries(value ?? {}).flatMap(([key, inner]) => findPromotionIn(inner, [...path, key]));
}

/** Why `data` may not be published, as a Refusal; null when it may. */
export function obstacleToPublishing(kind, data) {
  const { error } = CONTENT_KINDS[kind].schema.safeParse(data);
  if (error) return new Refusal('invalid', { fields: fieldErrors(error) });

  const matches = findPromotionIn(data);
  if (matches.length > 0) return new Refusal('formula_promotion', { matches });

  return kind === 'recipes' && !data.signOff ? new Refusal('recipe_unsigned') : null;
}
