import * as z from 'zod';
import { parseTypedDate } from './date.js';

export const LANGUAGES = ['kk', 'ru'];

// Every message of every schema is a code. The app and the console put it into her language.
z.config({
  customError({ code, origin, input, minimum }) {
    if (input === undefined || input === null || input === '') return 'required';
    if (code === 'too_big') return { string: 'too_long', array: 'too_many' }[origin] ?? 'too_big';
    if (code !== 'too_small') return 'invalid';
    if (origin === 'number') return 'too_small';
    return minimum === 1 ? 'required' : 'too_short';
  },
});

// Control characters and halves of a cut emoji, which PostgreSQL refuses. A whole emoji matches first and is kept.
// eslint-disable-next-line no-control-regex
const UNSTORABLE = /([\ud800-\udbff][\udc00-\udfff])|[\ud800-\udfff\x00-\x08\x0b-\x1f]/g;

/** Trimmed text that may be empty. */
export const optionalText = (max) =>
  z
    .string()
    .overwrite((value) => value.replace(UNSTORABLE, '$1').trim())
    .max(max);

export const requiredText = (max) => optionalText(max).min(1);

export const bilingualText = (max) => z.object({ kk: requiredText(max), ru: requiredText(max) });

export const uuid = z.guid().toLowerCase();

const hasSupportedYear = (isoText) => isoText >= '1900' && isoText < '2100';

export const calendarDate = z.iso.date().refine(hasSupportedYear);

// ISO 8601 allows UTC offsets up to 23:59, but PostgreSQL rejects those from 16:00.
export const timestamp = z.iso
  .datetime({ offset: true })
  .regex(/(?:Z|[+-](?:0\d|1[0-5]):\d\d)$/)
  .refine(hasSupportedYear);

/** Typed text that `parse` turns into a value, or refuses with `code`. */
export const typed = (parse, code) =>
  requiredText(100).transform((text, context) => {
    const value = parse(text);
    if (value !== null) return value;
    context.issues.push({ code: 'custom', message: code, input: text });
    return z.NEVER;
  });

export const typedDate = typed(parseTypedDate, 'date_unreadable');

/** A form field that may be left empty, which gives null. */
export const orEmpty = (schema) =>
  z.preprocess((value) => (typeof value === 'string' && !value.trim() ? null : (value ?? null)), schema.nullable());

/** The first complaint about each field of a failed parse: `{ 'title.kk': 'required' }`. */
export function fieldErrors(error) {
  const fields = {};
  for (const { path, message } of error.issues) fields[path.join('.')] ??= message;
  return fields;
}
