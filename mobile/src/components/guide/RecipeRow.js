import { useGuideLink } from '../../hooks/useGuideLink.js';
import { useLocale } from '../../hooks/useLocale.js';
import Row from '../Row.js';

export default function RecipeRow({ recipe }) {
  const { t } = useLocale();
  const details = [
    t('recipes.fromAge', { months: recipe.minAgeMonths }),
    t('recipes.minutes', { minutes: recipe.minutes }),
    recipe.allergens.map((allergen) => t(`recipes.allergens.${allergen}`).toLowerCase()).join(', '),
  ];

  return <Row {...useGuideLink({ type: 'recipe', item: recipe })} subtitle={details.filter(Boolean).join(' · ')} />;
}
