import * as z from 'zod';
import { mapValues } from '../mapValues.js';

const defineUnit = (unit, step) => (min, max) => ({ unit, step, min, max });

const tenge = defineUnit('tenge', 1);
const days = defineUnit('days', 1);
const months = defineUnit('months', 1);
const fraction = defineUnit('fraction', 0.0001);
const mrp = defineUnit('mrp', 0.01);
const wages = defineUnit('wages', 0.01);

/** The numeric parameters of a rule set, as `{ [group]: { [field]: { unit, step, min, max } } }`. */
export const RULE_SET_PARAMETERS = {
  indicators: { mrp: tenge(1000, 20_000), minimumWage: tenge(30_000, 500_000) },
  base: {
    employeePensionRate: fraction(0, 0.3),
    floorWages: wages(0, 3),
    capWages: wages(3, 50),
    specialRegimeRate: fraction(0.05, 1),
  },
  maternity: {
    rate: fraction(0.2, 1.5),
    pensionRate: fraction(0, 0.3),
    averagingMonths: months(3, 12),
    daysPerMonth: days(28, 31),
    daysBefore: days(28, 140),
    daysAfter: days(28, 200),
    nuclearDaysBefore: days(28, 140),
    nuclearDaysAfter: days(28, 200),
    topUpDays: days(0, 70),
    applyWithinMonths: months(3, 36),
  },
  birthGrant: {
    firstChildMrp: mrp(10, 200),
    secondChildMrp: mrp(10, 200),
    thirdChildMrp: mrp(10, 200),
    laterChildMrp: mrp(10, 200),
    applyWithinMonths: months(3, 36),
  },
  childcare: {
    rate: fraction(0.1, 1),
    pensionRate: fraction(0, 0.3),
    averagingMonths: months(12, 24),
    capWages: wages(3, 50),
    durationMonths: months(12, 36),
    applyWithinMonths: months(3, 36),
  },
  allowance: {
    firstChildMrp: mrp(1, 40),
    secondChildMrp: mrp(1, 40),
    thirdChildMrp: mrp(1, 40),
    laterChildMrp: mrp(1, 40),
  },
  largeFamily: {
    fourChildrenMrp: mrp(5, 100),
    fiveChildrenMrp: mrp(5, 100),
    sixChildrenMrp: mrp(5, 100),
    sevenChildrenMrp: mrp(5, 100),
    perChildFromEightMrp: mrp(1, 20),
  },
  timing: {
    budgetDecisionWorkingDays: days(1, 30),
    fundDecisionWorkingDays: days(1, 30),
    transferMinDays: days(0, 60),
    transferMaxDays: days(0, 60),
  },
};

const buildParameterSchema = ({ step, min, max }) => z.number().min(min).max(max).multipleOf(step);

/** `<year>.<edition>`, such as '2026.1'. */
export const ruleVersionSchema = z
  .string()
  .trim()
  .regex(/^\d{4}\.[1-9]\d{0,2}$/);

export const ruleSetSchema = z
  .object({
    year: z.int().min(2020).max(2099),
    version: ruleVersionSchema,
    ...mapValues(RULE_SET_PARAMETERS, (group) => z.object(mapValues(group, buildParameterSchema))),
  })
  .refine(({ year, version }) => version.startsWith(`${year}.`), { message: 'invalid', path: ['version'] })
  .refine(({ timing }) => timing.transferMaxDays >= timing.transferMinDays, {
    message: 'too_small',
    path: ['timing', 'transferMaxDays'],
  });
