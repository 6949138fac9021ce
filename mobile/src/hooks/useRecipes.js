import { ALLERGENS, filterRecipes, getDefaultRecipeAge, updateExcludedAllergens } from '@botam/domain';
import { useState } from 'react';
import { useServices } from '../context/CoreContext.js';
import { useGuideItems } from './useGuide.js';
import { useChange, useRecords } from './useRecords.js';
import { useStage } from './useStage.js';

/** Returns `[allergens, setAllergens]`. They are account records, so they survive a restart and a sign-in. */
export function useExcludedAllergens() {
  const { clock } = useServices();
  const change = useChange();
  const records = useRecords('excludedAllergens');
  const allergens = ALLERGENS.filter((allergen) => allergen in records);
  return [allergens, (next) => change(updateExcludedAllergens(allergens, next, clock.now()))];
}

/** Returns the `recipes` that pass `filters`. The age follows the baby's until the user selects one. */
export function useRecipes() {
  const allRecipes = useGuideItems('recipes');
  const stage = useStage();
  const [selectedAge, setAgeMonths] = useState(undefined);
  const [excludedAllergens, setExcludedAllergens] = useExcludedAllergens();
  const ageMonths = selectedAge === undefined ? getDefaultRecipeAge(stage) : selectedAge;

  return {
    recipes: filterRecipes(allRecipes, { ageMonths, excludedAllergens }),
    filters: { ageMonths, excludedAllergens, setAgeMonths, setExcludedAllergens },
  };
}
