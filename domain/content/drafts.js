import * as z from 'zod';
import { toTypedDate } from '../input/date.js';
import { optionalText } from '../input/fields.js';
import { mapValues } from '../mapValues.js';
import { CONTENT_FIELDS } from './fields.js';
import { CONTENT_KINDS } from './kinds.js';
import { parseTypedDateOrMonth, parseTypedNumber } from './typedValues.js';

// Text of any length is kept in a draft. The request size limit bounds it, and publishing checks the real limits.
const multilineText = z.preprocess((value) => value ?? '', optionalText(Infinity));
const singleLineText = multilineText.transform((text) => text.replace(/\s*\n\s*/g, ' '));

const buildBilingualSchema = (text) => z.object({ kk: text, ru: text }).prefault({});

/** Empty text becomes null. Text that `parse` cannot read is kept, so that the editor can correct it later. */
const buildTypedSchema = (parse) => singleLineText.transform((text) => (text === '' ? null : (parse(text) ?? text)));

const SCHEMA_BUILDERS = {
  bilingual: () => buildBilingualSchema(singleLineText),
  markdown: () => buildBilingualSchema(multilineText),
  list: () => z.array(buildBilingualSchema(singleLineText)).default([]),
  text: () => singleLineText,
  vaccineCode: () => singleLineText,
  version: () => singleLineText.transform((text) => text.replace(/\s*[.,]\s*/, '.')),
  number: ({ unit, initial = null }) =>
    z.union([z.number(), buildTypedSchema((text) => parseTypedNumber(text, unit))]).default(initial),
  date: () => buildTypedSchema(parseTypedDateOrMonth),
  choice: ({ options, initial }) => z.preprocess((value) => value || initial, z.enum(options).nullable()),
  choices: ({ options }) =>
    z
      .array(z.enum(options))
      .transform((selected) => options.filter((option) => selected.includes(option)))
      .default([]),
  boolean: () => z.boolean().default(false),
  group: ({ fields }) => buildDraftSchema(fields).prefault({}),
};

const buildDraftSchema = (fields) => z.object(mapValues(fields, (field) => SCHEMA_BUILDERS[field.type](field)));

/** For each kind, a schema that accepts incomplete data, fills in missing fields and drops unknown ones. */
export const DRAFT_SCHEMAS = mapValues(CONTENT_FIELDS, buildDraftSchema);

/** Converts form values or request data into what is stored. Empty list rows and `signOff` are dropped. */
export function normalizeDraft(kind, values) {
  const parsed = DRAFT_SCHEMAS[kind].parse(values);
  const draft = mapValues(CONTENT_FIELDS[kind], ({ type }, name) =>
    type === 'list' ? parsed[name].filter(({ kk, ru }) => kk || ru) : parsed[name],
  );
  return CONTENT_KINDS[kind].schema.safeParse(draft).data ?? draft;
}

function formatFormValue({ type, fields }, value) {
  if (type === 'group') return mapValues(fields, (field, name) => formatFormValue(field, value[name]));
  if (value === null) return '';
  if (typeof value === 'number') return String(value).replace('.', ',');
  if (type === 'date' && parseTypedDateOrMonth(value) === value) return toTypedDate(value);
  return value;
}

/** The inverse of `normalizeDraft`: numbers and dates become text, as an editor would type them. */
export const buildFormValues = (kind, data) =>
  formatFormValue({ type: 'group', fields: CONTENT_FIELDS[kind] }, DRAFT_SCHEMAS[kind].parse(data));
