import * as z from 'zod';
import { bilingualText, calendarDate, requiredText } from '../input/fields.js';
import { WEEK_KEYS, weekKey, weekKeyField, weekOrder } from '../journey/weeks.js';

export const ALLERGENS = ['milk', 'egg', 'wheat', 'fish', 'shellfish', 'soy', 'nuts', 'peanut', 'sesame'];
export const TEXTURES = ['puree', 'mashed', 'finger', 'family'];
export const NAME_SEXES = ['f', 'm', 'u'];
export const NAME_ORIGINS = ['turkic', 'arabic', 'persian', 'mixed', 'slavic', 'greek', 'latin', 'hebrew', 'other'];
export const ARTICLE_SECTIONS = [
  'tradition',
  'name_guide',
  'news',
  'when_to_call',
  'first_foods',
  'born_early',
  'vaccine_note',
];

/** An item that is timely in a range of weeks. */
const timely = (shape) =>
  z
    .object({ from: weekKeyField.default(WEEK_KEYS[0]), to: weekKeyField.default(WEEK_KEYS.at(-1)), ...shape })
    .refine(({ from, to }) => weekOrder(from) <= weekOrder(to), { message: 'range_backwards', path: ['to'] });

export const cardSchema = z
  .object({
    stage: z.enum(['preg', 'baby']),
    index: z.int(),
    mother: bilingualText(1500),
    baby: bilingualText(1500),
    action: bilingualText(120),
    word: bilingualText(60),
    wordNote: bilingualText(300),
  })
  .refine(({ stage, index }) => WEEK_KEYS.includes(weekKey(stage, index)), { message: 'no_such_week', path: ['index'] });

export const signOffSchema = z.object({
  reviewer: requiredText(100),
  credential: bilingualText(200),
  date: calendarDate,
});

export const recipeSchema = z.object({
  title: bilingualText(120),
  minAgeMonths: z.int().min(6).max(12),
  minutes: z.int().min(1).max(600),
  texture: z.enum(TEXTURES),
  allergens: z.array(z.enum(ALLERGENS)).max(ALLERGENS.length),
  ingredients: z.array(bilingualText(200)).min(1).max(30),
  steps: bilingualText(5000),
  signOff: signOffSchema.nullish(),
});

export const articleSchema = timely({
  section: z.enum(ARTICLE_SECTIONS),
  order: z.int().min(0).max(1000).nullish(),
  // Some news is known only to the month.
  date: z.union([calendarDate, z.string().regex(/^20\d\d-(?:0[1-9]|1[0-2])$/)]).nullish(),
  title: bilingualText(120),
  summary: bilingualText(300),
  body: bilingualText(20_000),
}).refine(({ section, date }) => section !== 'news' || Boolean(date), { message: 'required', path: ['date'] });

export const nameSchema = z.object({
  name: bilingualText(40),
  sex: z.enum(NAME_SEXES),
  origin: z.enum(NAME_ORIGINS),
  meaning: bilingualText(300),
});

export const checklistTemplateSchema = timely({
  title: bilingualText(80),
  summary: bilingualText(300),
  items: z.array(bilingualText(200)).min(1).max(100),
});
