import { useTranslate } from 'react-admin';
import TaskCard from '../components/TaskCard.jsx';
import { KIND_ICONS } from '../content/kindIcons.js';
import { buildListRoute } from './buildListRoute.js';

export default function ContentTaskCards({ overview: { unsignedRecipeCount, yearsWithoutRules, unpublished } }) {
  const translate = useTranslate();
  const [year] = yearsWithoutRules;
  const hasRuleSetDraft = unpublished.some(({ kind }) => kind === 'rule-sets');

  return (
    <>
      <TaskCard
        icon={KIND_ICONS.recipes}
        title={translate('resources.recipes.name')}
        text={translate(unsignedRecipeCount > 0 ? 'home.unsignedRecipes' : 'home.recipesSigned', {
          smart_count: unsignedRecipeCount,
        })}
        isDone={unsignedRecipeCount === 0}
        actionLabel={translate('home.openRecipes')}
        to={buildListRoute('recipes', 'unsigned')}
      />
      <TaskCard
        icon={KIND_ICONS['rule-sets']}
        title={translate('resources.rule-sets.name')}
        text={translate(year ? 'home.rulesMissing' : 'home.rulesPublished', { year })}
        isDone={!year}
        actionLabel={translate(hasRuleSetDraft ? 'home.openRules' : 'home.startRules')}
        to={hasRuleSetDraft ? '/rule-sets' : `/rule-sets/create?year=${year}`}
      />
    </>
  );
}
