import { listChildPayments } from './childPayments.js';
import { findLeaveStart, LEAVE_PAYMENT_KINDS, listLeavePayments } from './leavePayments.js';
import { compareRuleVersions, findRuleSet, getYear } from './ruleVersions.js';
import { summarizePayments } from './schedule.js';

export const PAYMENT_KINDS = [...LEAVE_PAYMENT_KINDS, 'birth_grant', 'childcare', 'large_family'];

function applyDefaults(inputs) {
  const contributionMonths = inputs.employment === 'not_working' ? 0 : inputs.contributionMonths;
  return {
    ...inputs,
    monthlyIncome: contributionMonths === 0 ? 0 : inputs.monthlyIncome,
    contributionMonths,
    monthsOfLast12: Math.min(inputs.monthsOfLast12 ?? 12, contributionMonths),
    childOrder: inputs.childOrder ?? 1,
    babies: inputs.babies ?? (inputs.birthType === 'multiple' ? 2 : 1),
  };
}

/** Lists every `{ year, ruleVersion }` that `payments` were calculated with. */
const listAppliedRules = (payments) => payments.flatMap((payment) => [payment, ...payment.periods]);

function buildEstimate(payments, missingYear) {
  const versions = new Set(listAppliedRules(payments).map(({ ruleVersion }) => ruleVersion));
  const ruleVersions = [...versions].sort(compareRuleVersions);
  return { payments, ...summarizePayments(payments), ruleVersions, missingYear };
}

/**
 * Estimates the state's payments for one birth, as `{ payments, totals, months, ruleVersions, missingYear }`.
 * A payment whose deciding date precedes every set in `ruleSets` is omitted, and `missingYear` is that date's year.
 * docs/benefits.md describes `inputs` and the result.
 */
export function estimatePayments(inputs, ruleSets) {
  const completeInputs = applyDefaults(inputs);
  const birthRuleSet = findRuleSet(ruleSets, getYear(inputs.date));
  if (!birthRuleSet) return buildEstimate([], getYear(inputs.date));

  const childPayments = listChildPayments(completeInputs, birthRuleSet, ruleSets);
  if (completeInputs.monthsOfLast12 === 0) return buildEstimate(childPayments, null);

  const { date: leaveStart, ruleSet: leaveRuleSet } = findLeaveStart(completeInputs, birthRuleSet, ruleSets);
  if (!leaveRuleSet) return buildEstimate(childPayments, getYear(leaveStart));

  return buildEstimate([...listLeavePayments(completeInputs, leaveRuleSet, leaveStart), ...childPayments], null);
}

/** Returns the estimate with only the maternity payment and its top-up, for a pregnancy that has ended. */
export function omitChildPayments({ payments, missingYear }) {
  const leavePayments = payments.filter(({ kind }) => LEAVE_PAYMENT_KINDS.includes(kind));
  return buildEstimate(leavePayments, missingYear);
}

/** Whether a payment, or one of its periods, fell back to the rule set of an earlier year. */
export const isEarlierRuleSetUsed = ({ year, ruleVersion }) => getYear(ruleVersion) < year;

/** Whether `ruleSets` holds a later version than the estimate used, for any year that the estimate covers. */
export function hasNewerRules({ payments, missingYear }, ruleSets) {
  if (missingYear !== null && findRuleSet(ruleSets, missingYear)) return true;
  return listAppliedRules(payments).some(({ year, ruleVersion }) => {
    const ruleSet = findRuleSet(ruleSets, year);
    return ruleSet !== undefined && compareRuleVersions(ruleSet.version, ruleVersion) > 0;
  });
}
