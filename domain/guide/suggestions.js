import { isFollowingWeeks } from '../journey/stage.js';
import { isWeekWithin, weekOrder } from '../journey/weeks.js';
import { findTemplateCopy } from './checklists.js';
import { filterRecipes, getDefaultRecipeAge, isWeaningAge } from './recipes.js';

const MAX_SUGGESTIONS = 4;
const SUGGESTED_SECTIONS = ['tradition', 'name_guide', 'first_foods', 'news'];

const getRangeLength = ({ from, to }) => weekOrder(to) - weekOrder(from);

/** Whether the week range of `item` contains the current week of `stage`. */
export const isTimely = (item, stage) => isFollowingWeeks(stage) && isWeekWithin(stage.weekKey, item);

/** Returns the templates that the user has not copied: the timely ones first, then the rest by starting week. */
export function listAvailableTemplates(templates, checklists, stage) {
  const available = templates
    .filter((template) => !findTemplateCopy(checklists, template))
    .sort((a, b) => weekOrder(a.from) - weekOrder(b.from));
  return [...listTimelyItems(available, stage), ...available.filter((template) => !isTimely(template, stage))];
}

/** A narrower week range is more specific to the current week, so it sorts first. */
function listTimelyItems(items, stage) {
  return items.filter((item) => isTimely(item, stage)).sort((a, b) => getRangeLength(a) - getRangeLength(b));
}

/** The user's copy replaces its template, and is left out once every item is done. */
function suggestChecklists(templates, checklists, stage) {
  return listTimelyItems(templates, stage).flatMap((template) => {
    const copy = findTemplateCopy(checklists, template);
    if (!copy) return [{ type: 'template', item: template }];
    return copy.doneCount < copy.items.length ? [{ type: 'checklist', item: copy }] : [];
  });
}

function suggestArticles(articles, stage) {
  return listTimelyItems(articles, stage)
    .filter(({ section }) => SUGGESTED_SECTIONS.includes(section))
    .map((item) => ({ type: 'article', item }));
}

/** Rotates weekly among the recipes closest to the baby's age. Returns null when none suits. */
function suggestRecipe(recipes, excludedAllergens, stage) {
  if (!isWeaningAge(stage)) return null;
  const suitable = filterRecipes(recipes, { ageMonths: getDefaultRecipeAge(stage), excludedAllergens });
  if (suitable.length === 0) return null;

  const closest = suitable.filter(({ minAgeMonths }) => minAgeMonths === suitable[0].minAgeMonths);
  return { type: 'recipe', item: closest[stage.week % closest.length] };
}

/** Returns the "for you now" row as `{ type, item }` objects. It is empty when `stage` has no current week. */
export function listSuggestions({ articles, templates, recipes, checklists, excludedAllergens }, stage) {
  if (!isFollowingWeeks(stage)) return [];

  const [firstChecklist, secondChecklist] = suggestChecklists(templates, checklists, stage);
  const [firstArticle, ...otherArticles] = suggestArticles(articles, stage);
  const recipe = suggestRecipe(recipes, excludedAllergens, stage);
  return [firstChecklist, firstArticle, recipe, secondChecklist, ...otherArticles]
    .filter(Boolean)
    .slice(0, MAX_SUGGESTIONS);
}
