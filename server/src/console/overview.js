import { addDays, todayInAlmaty, WEEK_KEYS } from '@botam/domain';
import { listPublished } from '../content/queries.js';
import { countUnpublished, countUnsignedRecipes, listCardStatuses } from './queries.js';

// A user who joins in week 30 has a due date this many days ahead.
const RULE_SET_LEAD_DAYS = 70;

function listYearsWithoutRules(ruleSets, today) {
  const years = new Set([today, addDays(today, RULE_SET_LEAD_DAYS)].map((date) => Number(date.slice(0, 4))));
  return [...years].filter((year) => !ruleSets.some((ruleSet) => ruleSet.year === year));
}

/** Returns the content figures of the console's home page. */
export async function getOverview({ db, now }) {
  const [cards, unpublished, unsignedRecipeCount, ruleSets] = await Promise.all([
    listCardStatuses(db),
    countUnpublished(db),
    countUnsignedRecipes(db),
    listPublished(db, 'rule-sets'),
  ]);
  return {
    cards: WEEK_KEYS.map((week) => cards.find((card) => card.week === week) ?? { id: null, week, status: 'missing' }),
    unpublished,
    unsignedRecipeCount,
    yearsWithoutRules: listYearsWithoutRules(ruleSets, todayInAlmaty(now)),
  };
}
