import { addMonths } from '../time/calendar.js';

/** The rule-set group that holds each payment's `applyWithinMonths`. The large-family allowance has no deadline. */
const DEADLINE_GROUPS = {
  maternity: 'maternity',
  maternity_top_up: 'maternity',
  birth_grant: 'birthGrant',
  childcare: 'childcare',
};

/**
 * Returns `{ applyFrom, applyBy }` for a payment `kind`; `applyBy` is null without a deadline. `decidingDate` is the
 * first day of leave for the leave payments, and the birth date for the others.
 */
export function getApplicationPeriod(kind, { birthDate, decidingDate }, ruleSet) {
  const group = DEADLINE_GROUPS[kind];
  return {
    applyFrom: kind === 'maternity' ? decidingDate : birthDate,
    applyBy: group ? addMonths(decidingDate, ruleSet[group].applyWithinMonths) : null,
  };
}
