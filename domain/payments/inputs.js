import * as z from 'zod';
import { parseTypedAmount } from '../input/amount.js';
import { calendarDate, orEmpty, typed, typedDate } from '../input/fields.js';
import { MAX_BABIES } from '../journey/collections.js';
import { TERM_DAYS } from '../journey/stage.js';
import { daysBetween } from '../time/calendar.js';

export const EMPLOYMENT_TYPES = ['employee', 'self_employed', 'not_working'];
export const TAX_REGIMES = ['sole_trader', 'special'];
export const BIRTH_TYPES = ['normal', 'complicated', 'multiple'];
export const MAX_CHILD_ORDER = 15;

const INCOME_LIMIT = 100_000_000;
const MINUS_SIGN = /^[-−–—]/;

/** The complete `inputs` of `estimatePayments`, as a saved calculation stores them. */
export const paymentInputsSchema = z.strictObject({
  employment: z.enum(EMPLOYMENT_TYPES),
  taxRegime: z.enum(TAX_REGIMES),
  monthlyIncome: z.number().min(0, 'income_negative').lt(INCOME_LIMIT, 'income_too_big'),
  contributionMonths: z.int().min(0).max(24, 'months_of_24'),
  monthsOfLast12: z.int().min(0).max(12, 'months_of_12').nullable(),
  birthType: z.enum(BIRTH_TYPES),
  babies: z.int().min(1).max(MAX_BABIES),
  childOrder: z.int().min(1).max(MAX_CHILD_ORDER),
  nuclearZone: z.boolean(),
  date: calendarDate,
  dueDate: calendarDate.nullable(),
});

function parseSignedAmount(text) {
  const amount = parseTypedAmount(text.replace(MINUS_SIGN, ''));
  return amount && MINUS_SIGN.test(text) ? -amount : amount;
}

/** Parses '24', '24 мес.' or '24 ай'. Returns null for anything but a whole number of months. */
function parseMonthCount(text) {
  const match = /^(\d{1,4})\s*(?:мес[а-я]*\.?|ай)?$/.exec(text.toLowerCase());
  return match ? Number(match[1]) : null;
}

const fields = paymentInputsSchema.shape;

const incomeFields = {
  employment: fields.employment.exclude(['not_working']),
  monthlyIncome: typed(parseSignedAmount, 'income_unreadable').pipe(fields.monthlyIncome),
  contributionMonths: typed(parseMonthCount, 'months_of_24').pipe(fields.contributionMonths),
  monthsOfLast12: orEmpty(typed(parseMonthCount, 'months_of_12')).pipe(fields.monthsOfLast12),
};

const NO_INCOME = { monthlyIncome: 0, contributionMonths: 0, monthsOfLast12: null };

function checkMonthsOfLast12({ contributionMonths, monthsOfLast12 }, context) {
  if (monthsOfLast12 === null) return;
  const path = ['monthsOfLast12'];
  const olderMonths = contributionMonths - monthsOfLast12;
  if (olderMonths < 0) context.addIssue({ code: 'custom', message: 'recent_months_too_many', path });
  if (olderMonths > 12) context.addIssue({ code: 'custom', message: 'recent_months_too_few', path });
}

/** Returns the calculator form's schema, which parses typed values into `paymentInputsSchema`'s shape. */
export function buildCalculatorSchema(today, stage) {
  const commonFields = paymentInputsSchema
    .pick({ taxRegime: true, birthType: true, babies: true, childOrder: true, nuclearZone: true })
    .strip()
    .extend({ date: typedDate.refine((date) => daysBetween(today, date) <= TERM_DAYS, 'due_too_far') });

  return z
    .discriminatedUnion('employment', [
      commonFields.extend(incomeFields),
      commonFields.extend({ employment: z.literal('not_working') }),
    ])
    .transform((values) => ({
      ...NO_INCOME,
      ...values,
      babies: values.birthType === 'multiple' ? values.babies : 1,
      dueDate: values.date === stage.birthDate ? stage.dueDate : null,
    }))
    .pipe(paymentInputsSchema.superRefine(checkMonthsOfLast12));
}
