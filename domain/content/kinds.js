import { weekKey } from '../journey/weeks.js';
import { ruleSetSchema } from '../payments/ruleSet.js';
import { vaccineSchema } from '../vaccines/vaccine.js';
import { articleSchema, cardSchema, checklistTemplateSchema, nameSchema, recipeSchema } from './schemas.js';

/**
 * What editors publish. A kind's name is also its folder in `content/` and its address in the API. `keyOf` gives
 * what no two items of the kind may share.
 */
export const CONTENT_KINDS = {
  cards: { schema: cardSchema, keyOf: ({ stage, index }) => weekKey(stage, index) },
  recipes: { schema: recipeSchema },
  articles: { schema: articleSchema },
  names: { schema: nameSchema, keyOf: ({ name }) => name.kk },
  'checklist-templates': { schema: checklistTemplateSchema },
  'rule-sets': { schema: ruleSetSchema, keyOf: ({ version }) => version },
  vaccines: { schema: vaccineSchema, keyOf: ({ code }) => code },
};
