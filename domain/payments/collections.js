import * as z from 'zod';
import { calendarDate, timestamp, uuid } from '../input/fields.js';
import { PAYMENT_KINDS } from './estimate.js';
import { paymentInputsSchema } from './inputs.js';
import { ruleVersionSchema } from './ruleSet.js';

const STEP_CODES = [
  'base_salary',
  'base_declared',
  'base_special',
  'base_cap',
  'base_floor',
  'average',
  'leave_days',
  'rate',
  'pension',
  'child_mrp',
  'child_insured',
  'child_floor',
  'family_mrp',
];
const OPERAND_NAMES = [
  'value',
  'percent',
  'wages',
  'minimumWage',
  'months',
  'averagingMonths',
  'days',
  'daysPerMonth',
  'order',
  'childCount',
  'multiple',
  'mrp',
];

const tenge = z.int().min(0);
const pricingSchema = z.strictObject({ amount: tenge, year: z.int(), ruleVersion: ruleVersionSchema });

const stepSchema = z.strictObject({
  code: z.enum(STEP_CODES),
  operands: z.partialRecord(z.enum(OPERAND_NAMES), z.number()),
  amount: z.number().min(0),
});

const paymentSchema = pricingSchema.extend({
  kind: z.enum(PAYMENT_KINDS),
  frequency: z.enum(['once', 'monthly']),
  payer: z.enum(['fund', 'budget']),
  applyFrom: calendarDate,
  applyBy: calendarDate.nullable(),
  window: z.strictObject({ from: calendarDate, to: calendarDate }),
  periods: z
    .array(pricingSchema.extend({ count: z.int().min(1) }))
    .min(1)
    .max(4),
  steps: z.array(stepSchema).max(16),
});

const estimateSchema = z.strictObject({
  payments: z.array(paymentSchema).min(1).max(PAYMENT_KINDS.length),
  totals: z.strictObject({ toFirstBirthday: tenge, toEnd: tenge }),
  months: z
    .array(z.strictObject({ month: z.string().regex(/^\d{4}-(?:0[1-9]|1[0-2])$/), amount: tenge }))
    .min(1)
    .max(60),
  ruleVersions: z.array(ruleVersionSchema).min(1).max(5),
  missingYear: z.int().nullable(),
});

export const PAYMENT_COLLECTIONS = {
  calculations: {
    id: uuid,
    fields: z.strictObject({
      inputs: paymentInputsSchema,
      result: estimateSchema,
      ruleVersion: ruleVersionSchema,
      createdAt: timestamp,
    }),
    max: 20,
  },
  // A request holds only what its dates depend on, so the income leaves the phone only with a saved calculation.
  paymentReminders: {
    id: uuid,
    fields: paymentInputsSchema
      .pick({ date: true, nuclearZone: true })
      .extend({ kind: z.enum(PAYMENT_KINDS), pregnancyId: uuid.nullable() }),
    max: 100,
  },
};
