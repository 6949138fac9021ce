import * as z from 'zod';
import { bilingualText, orEmpty, requiredText } from '../input/fields.js';

export const VACCINE_TIME_UNITS = ['days', 'months'];

const MAX_AGE = { days: 1095, months: 36 };

const codeField = requiredText(40)
  .toLowerCase()
  .regex(/^[a-z\d]+(?:-[a-z\d]+)*$/);

export const vaccineLabelFields = { name: bilingualText(80), abbreviation: bilingualText(60) };

/**
 * One dose of the national schedule.
 *
 * - `ageFrom` and `ageTo` bound its window in completed `ageUnit`s, inclusive: 12 to 15 months ends on the day before
 *   the baby is 16 months old. Doses with the same `ageUnit` and `ageFrom` form one visit, sorted by `order`.
 * - `previousCode` is the preceding dose of the series, which this one follows by at least `minInterval`.
 * - A `retired` dose is no longer scheduled, but is still listed for the babies who received it.
 */
export const vaccineSchema = z
  .object({
    code: codeField,
    ...vaccineLabelFields,
    protection: bilingualText(600),
    aftercare: bilingualText(600),
    ageUnit: z.enum(VACCINE_TIME_UNITS),
    ageFrom: z.int().min(0),
    ageTo: z.int().min(0),
    order: z.int().min(0).max(100).default(0),
    previousCode: orEmpty(codeField).default(null),
    minInterval: orEmpty(z.int().min(1).max(365)).default(null),
    minIntervalUnit: z.enum(VACCINE_TIME_UNITS).default('days'),
    retired: z.boolean().default(false),
  })
  .refine(({ ageFrom, ageTo }) => ageFrom <= ageTo, { message: 'range_backwards', path: ['ageTo'] })
  .refine(({ ageTo, ageUnit }) => ageTo <= MAX_AGE[ageUnit], { message: 'too_big', path: ['ageTo'] })
  .refine(({ code, previousCode }) => previousCode !== code, { message: 'invalid', path: ['previousCode'] })
  .refine(({ previousCode, minInterval }) => previousCode === null || minInterval !== null, {
    message: 'required',
    path: ['minInterval'],
  })
  .refine(({ previousCode, minInterval }) => minInterval === null || previousCode !== null, {
    message: 'required',
    path: ['previousCode'],
  });
