import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { ALLERGENS, babyStage, filterRecipes, getDefaultRecipeAge, pregnancyStage } from '../index.js';

const TODAY = '2027-01-07';

describe('getDefaultRecipeAge', () => {
  const cases = [
    ['is the age in completed months', babyStage('2026-04-08', null, TODAY), 8],
    ['is 6 for a younger baby', babyStage('2026-12-01', null, TODAY), 6],
    ['is 12 after the first year', babyStage('2025-10-01', null, TODAY), 12],
    ['is the corrected age of a preterm baby', babyStage('2026-04-01', '2026-06-01', TODAY), 7],
    ['is 6 for a preterm baby before the due date', babyStage('2027-01-01', '2027-03-01', TODAY), 6],
    ['is null during pregnancy', pregnancyStage('2027-02-26', TODAY), null],
    ['is null without a stage', { kind: 'none' }, null],
  ];
  for (const [title, stage, expected] of cases) {
    test(title, () => assert.equal(getDefaultRecipeAge(stage), expected));
  }
});

describe('filterRecipes', () => {
  const recipes = [9, 6, 8].map((minAgeMonths) => ({ minAgeMonths, allergens: [] }));
  const listAges = (ageMonths) =>
    filterRecipes(recipes, { ageMonths, excludedAllergens: [] }).map(({ minAgeMonths }) => minAgeMonths);

  test('returns the recipes up to ageMonths, closest age first', () => {
    assert.deepEqual(listAges(8), [8, 6]);
  });

  test('returns all recipes, youngest first, when ageMonths is null', () => {
    assert.deepEqual(listAges(null), [6, 8, 9]);
  });

  test('never returns a recipe with an excluded allergen', () => {
    const allergenList = fc.subarray(ALLERGENS);
    const property = fc.property(
      fc.constantFrom(...ALLERGENS),
      allergenList,
      allergenList,
      (shared, contained, excluded) => {
        const recipe = { minAgeMonths: 6, allergens: [...contained, shared] };
        assert.deepEqual(filterRecipes([recipe], { ageMonths: 6, excludedAllergens: [...excluded, shared] }), []);
      },
    );
    fc.assert(property, { seed: 1 });
  });
});
