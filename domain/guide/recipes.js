import { putRecord, removeRecord } from '../account/changes.js';

export const RECIPE_AGES_MONTHS = [6, 7, 8, 9, 10, 11, 12];

const MIN_AGE_MONTHS = RECIPE_AGES_MONTHS[0];
const MAX_AGE_MONTHS = RECIPE_AGES_MONTHS.at(-1);

/** Safe textures depend on development, so the corrected age applies to a preterm baby. */
function getFeedingAgeMonths(stage) {
  if (stage.kind !== 'baby') return 0;
  if (stage.bornEarly) return stage.corrected?.age.months ?? 0;
  return stage.age.months;
}

export const isWeaningAge = (stage) => getFeedingAgeMonths(stage) >= MIN_AGE_MONTHS;

/** Returns the baby's age clamped to `RECIPE_AGES_MONTHS`, or null when `stage` has no baby. */
export function getDefaultRecipeAge(stage) {
  if (stage.kind !== 'baby') return null;
  return Math.min(MAX_AGE_MONTHS, Math.max(MIN_AGE_MONTHS, getFeedingAgeMonths(stage)));
}

export const hasAnyAllergen = (recipe, allergens) => recipe.allergens.some((allergen) => allergens.includes(allergen));

/** Returns the recipes that suit `ageMonths`, closest age first. A null `ageMonths` returns all, youngest first. */
export function filterRecipes(recipes, { ageMonths, excludedAllergens }) {
  const allowed = recipes.filter((recipe) => !hasAnyAllergen(recipe, excludedAllergens));
  if (ageMonths === null) return allowed.sort((a, b) => a.minAgeMonths - b.minAgeMonths);
  return allowed.filter((recipe) => recipe.minAgeMonths <= ageMonths).sort((a, b) => b.minAgeMonths - a.minAgeMonths);
}

/** Returns changes only for the allergens that differ, so that an exclusion made on another phone is kept. */
export function updateExcludedAllergens(previous, next, now) {
  const added = next.filter((allergen) => !previous.includes(allergen));
  const removed = previous.filter((allergen) => !next.includes(allergen));
  return [
    ...added.map((allergen) => putRecord('excludedAllergens', allergen, { createdAt: now.toISOString() })),
    ...removed.map((allergen) => removeRecord('excludedAllergens', allergen)),
  ];
}
