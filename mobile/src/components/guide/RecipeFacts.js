import { hasAnyAllergen } from '@botam/domain';
import { TEXTURE_ICONS } from '../../constants/guide.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useExcludedAllergens } from '../../hooks/useRecipes.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import Note from '../Note.js';
import Tag from '../Tag.js';
import TagList from '../TagList.js';

/** A recipe's age, cooking time, texture and allergens. */
export default function RecipeFacts({ recipe }) {
  const { t } = useLocale();
  const [excludedAllergens] = useExcludedAllergens();
  const hasAllergens = recipe.allergens.length > 0;

  return (
    <Card>
      <TagList>
        <Tag tone="primary" icon="baby-face-outline" text={t('recipes.fromAge', { months: recipe.minAgeMonths })} />
        <Tag tone="primary" icon="clock-outline" text={t('recipes.minutes', { minutes: recipe.minutes })} />
        <Tag tone="primary" icon={TEXTURE_ICONS[recipe.texture]} text={t(`recipes.textures.${recipe.texture}`)} />
      </TagList>
      <AppText variant="caption" tone="muted">
        {t(hasAllergens ? 'recipes.containsAllergens' : 'recipes.noAllergens')}
      </AppText>
      {hasAllergens && (
        <TagList>
          {recipe.allergens.map((allergen) => (
            <Tag key={allergen} tone="amber" icon="alert-circle-outline" text={t(`recipes.allergens.${allergen}`)} />
          ))}
        </TagList>
      )}
      {hasAnyAllergen(recipe, excludedAllergens) && (
        <Note tone="rose" icon="alert" text={t('recipes.containsExcluded')} />
      )}
    </Card>
  );
}
