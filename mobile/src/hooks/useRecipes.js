import { filterRecipes, getDefaultRecipeAge } from '@botam/domain';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useAccount } from './useAccount.js';
import { useAttempt } from './useAttempt.js';
import { useGuideItems } from './useGuide.js';
import { useStage } from './useStage.js';

/** Returns `[allergens, setAllergens]`. The value is stored per account on the phone, so it survives a restart. */
export function useExcludedAllergens() {
  const { drafts } = useAccount();
  const attempt = useAttempt();
  const allergens = useStore(drafts, (state) => state.excludedAllergens) ?? [];
  return [allergens, (excludedAllergens) => attempt(() => drafts.save({ excludedAllergens }))];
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
