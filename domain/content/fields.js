import { WEEK_KEYS } from '../journey/weeks.js';
import { mapValues } from '../mapValues.js';
import { RULE_SET_PARAMETERS } from '../payments/ruleSet.js';
import { VACCINE_TIME_UNITS } from '../vaccines/vaccine.js';
import { ALLERGENS, ARTICLE_SECTIONS, NAME_ORIGINS, NAME_SEXES, TEXTURES } from './schemas.js';

const BILINGUAL = { type: 'bilingual' };
const MARKDOWN = { type: 'markdown' };
const LIST = { type: 'list' };
const NUMBER = { type: 'number' };

const defineChoice = (options, initial = null) => ({ type: 'choice', options, initial });

const WEEK_RANGE = { from: defineChoice(WEEK_KEYS, WEEK_KEYS[0]), to: defineChoice(WEEK_KEYS, WEEK_KEYS.at(-1)) };

const PARAMETER_GROUPS = mapValues(RULE_SET_PARAMETERS, (parameters) => ({
  type: 'group',
  fields: mapValues(parameters, (parameter) => ({ ...NUMBER, ...parameter })),
}));

/**
 * The editable fields of each kind, in form order. Drafts, the console's forms and the history are built from this
 * table. It holds only types: the rules for publishing are in the kind's schema.
 */
export const CONTENT_FIELDS = {
  cards: {
    stage: defineChoice(['preg', 'baby']),
    index: NUMBER,
    action: BILINGUAL,
    mother: MARKDOWN,
    baby: MARKDOWN,
    word: BILINGUAL,
    wordNote: BILINGUAL,
  },
  recipes: {
    title: BILINGUAL,
    minAgeMonths: NUMBER,
    minutes: NUMBER,
    texture: defineChoice(TEXTURES),
    allergens: { type: 'choices', options: ALLERGENS },
    ingredients: LIST,
    steps: MARKDOWN,
  },
  articles: {
    section: defineChoice(ARTICLE_SECTIONS),
    date: { type: 'date' },
    ...WEEK_RANGE,
    title: BILINGUAL,
    summary: BILINGUAL,
    body: MARKDOWN,
    order: NUMBER,
  },
  names: { name: BILINGUAL, sex: defineChoice(NAME_SEXES), origin: defineChoice(NAME_ORIGINS), meaning: BILINGUAL },
  'checklist-templates': { title: BILINGUAL, summary: BILINGUAL, ...WEEK_RANGE, items: LIST },
  'rule-sets': { year: NUMBER, version: { type: 'version' }, ...PARAMETER_GROUPS },
  vaccines: {
    name: BILINGUAL,
    abbreviation: BILINGUAL,
    protection: BILINGUAL,
    aftercare: BILINGUAL,
    ageFrom: NUMBER,
    ageTo: NUMBER,
    ageUnit: defineChoice(VACCINE_TIME_UNITS, 'months'),
    order: { ...NUMBER, initial: 0 },
    code: { type: 'text' },
    previousCode: { type: 'vaccineCode' },
    minInterval: NUMBER,
    minIntervalUnit: defineChoice(VACCINE_TIME_UNITS, 'days'),
    retired: { type: 'boolean' },
  },
};
