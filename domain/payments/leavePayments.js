import { addDays, addMonths } from '../time/calendar.js';
import { createStep, roundUpProduct } from './arithmetic.js';
import { calculateAverageBase } from './base.js';
import { getYear } from './latestRuleSet.js';
import { getTransferWindow } from './schedule.js';

function getLeaveDays({ nuclearZone }, { maternity }) {
  if (nuclearZone) return { before: maternity.nuclearDaysBefore, after: maternity.nuclearDaysAfter };
  return { before: maternity.daysBefore, after: maternity.daysAfter };
}

/** Returns the first day of leave, counted back from `inputs.dueDate` and never later than the birth. */
export function getLeaveStart(inputs, ruleSet) {
  const plannedStart = addDays(inputs.dueDate, -getLeaveDays(inputs, ruleSet).before);
  return plannedStart < inputs.date ? plannedStart : inputs.date;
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
  function buildPayment(kind, days, applyFrom) {
    const { amount, steps } = calculateLeavePay(inputs, ruleSet, days);
    const rules = { year: getYear(leaveStart), ruleVersion: ruleSet.version };
    return {
      kind,
      amount,
      ...rules,
      frequency: 'once',
      payer: 'fund',
      applyFrom,
      applyBy: addMonths(leaveStart, ruleSet.maternity.applyWithinMonths),
      window: getTransferWindow(applyFrom, 'fund', ruleSet),
      periods: [{ ...rules, amount, count: 1 }],
      steps,
    };
  }

  const { before, after } = getLeaveDays(inputs, ruleSet);
  const payments = [buildPayment('maternity', before + after, leaveStart)];
  if (inputs.birthType !== 'normal' || inputs.babies > 1) {
    payments.push(buildPayment('maternity_top_up', ruleSet.maternity.topUpDays, inputs.date));
  }
  return payments.filter(({ amount }) => amount > 0);
}
