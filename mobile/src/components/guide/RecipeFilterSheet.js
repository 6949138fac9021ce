import { ALLERGENS, RECIPE_AGES_MONTHS } from '@botam/domain';
import { useLocale } from '../../hooks/useLocale.js';
import Button from '../Button.js';
import ChipGroup from '../ChipGroup.js';
import Sheet from '../Sheet.js';

/** `filters` comes from `useRecipes`. Each change applies immediately. */
export default function RecipeFilterSheet({ filters, resultCount, onDismiss }) {
  const { t } = useLocale();
  const ageOptions = [
    { value: null, label: t('recipes.anyAge') },
    ...RECIPE_AGES_MONTHS.map((months) => ({ value: months, label: t('recipes.ageOption', { months }) })),
  ];
  const allergenOptions = ALLERGENS.map((value) => ({ value, label: t(`recipes.allergens.${value}`) }));

  return (
    <Sheet title={t('recipes.filters')} onDismiss={onDismiss}>
      <ChipGroup
        showLabel
        label={t('recipes.age')}
        options={ageOptions}
        value={filters.ageMonths}
        onChange={filters.setAgeMonths}
      />
      <ChipGroup
        showLabel
        label={t('recipes.exclude')}
        options={allergenOptions}
        value={filters.excludedAllergens}
        onChange={filters.setExcludedAllergens}
      />
      <Button label={t('recipes.show', { count: resultCount })} onPress={onDismiss} />
    </Sheet>
  );
}
