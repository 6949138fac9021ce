import { addDays } from '../time/calendar.js';
import { getApplicationPeriod } from './application.js';
import { createStep, roundUpProduct } from './arithmetic.js';
import { calculateAverageBase } from './base.js';
import { findRuleSet, getYear } from './ruleVersions.js';
import { getTransferWindow } from './schedule.js';

export const LEAVE_PAYMENT_KINDS = ['maternity', 'maternity_top_up'];

function getLeaveDays({ nuclearZone }, { maternity }) {
  if (nuclearZone) return { before: maternity.nuclearDaysBefore, after: maternity.nuclearDaysAfter };
  return { before: maternity.daysBefore, after: maternity.daysAfter };
}

/** Returns the first day of leave, counted back from the due date and never later than `inputs.date`. */
function getLeaveStart(inputs, ruleSet) {
  const plannedStart = addDays(inputs.dueDate ?? inputs.date, -getLeaveDays(inputs, ruleSet).before);
  return plannedStart < inputs.date ? plannedStart : inputs.date;
}

/**
 * Returns the first day of leave as `date`, and the `ruleSet` of its year (undefined if there is none). The length of
 * leave is itself a rule, so `birthRuleSet` locates the year and that year's set gives the final date.
 */
export function findLeaveStart(inputs, birthRuleSet, ruleSets) {
  const ruleSet = findRuleSet(ruleSets, getYear(getLeaveStart(inputs, birthRuleSet)));
  return { date: getLeaveStart(inputs, ruleSet ?? birthRuleSet), ruleSet };
}

function calculateLeavePay(inputs, ruleSet, days) {
  const { rate, pensionRate, averagingMonths, daysPerMonth } = ruleSet.maternity;
  const average = calculateAverageBase(inputs, ruleSet, { paidMonths: inputs.monthsOfLast12, averagingMonths });
  const amount = roundUpProduct([...average.factors, days, rate, 1 - pensionRate], averagingMonths * daysPerMonth);

  const fullPay = (average.value * days) / daysPerMonth;
  const steps = [...average.steps, createStep('leave_days', { value: average.value, days, daysPerMonth }, fullPay)];
  if (rate !== 1) steps.push(createStep('rate', { value: fullPay, percent: rate * 100 }, fullPay * rate));
  steps.push(createStep('pension', { value: fullPay * rate, percent: pensionRate * 100 }, amount));
  return { amount, steps };
}

/** Lists the maternity payment and its top-up, omitting those that come to 0. */
export function listLeavePayments(inputs, ruleSet, leaveStart) {
  function buildPayment(kind, days) {
    const { amount, steps } = calculateLeavePay(inputs, ruleSet, days);
    const rules = { year: getYear(leaveStart), ruleVersion: ruleSet.version };
    const application = getApplicationPeriod(kind, { birthDate: inputs.date, decidingDate: leaveStart }, ruleSet);
    return {
      kind,
      amount,
      ...rules,
      frequency: 'once',
      payer: 'fund',
      ...application,
      window: getTransferWindow(application.applyFrom, 'fund', ruleSet),
      periods: [{ ...rules, amount, count: 1 }],
      steps,
    };
  }

  const { before, after } = getLeaveDays(inputs, ruleSet);
  const payments = [buildPayment('maternity', before + after)];
  if (inputs.birthType !== 'normal' || inputs.babies > 1) {
    payments.push(buildPayment('maternity_top_up', ruleSet.maternity.topUpDays));
  }
  return payments.filter(({ amount }) => amount > 0);
}
