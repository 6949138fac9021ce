import { readFileSync } from 'node:fs';
import { estimatePayments, ruleSetSchema } from '../../index.js';
import { EMPLOYEE_INPUTS } from './paymentInputs.js';

const readRuleSet = (year) =>
  JSON.parse(readFileSync(new URL(`../../../content/rule-sets/${year}.json`, import.meta.url)));

export const RULES_2025 = readRuleSet(2025);
export const RULES_2026 = readRuleSet(2026);
export const RULE_SETS = [RULES_2025, RULES_2026];

/** Returns the 2026 rules under `version`, with the parameters in `overrides` replaced. Does not validate them. */
export function overrideRules(version, overrides = {}) {
  const groups = Object.entries(overrides).map(([group, values]) => [group, { ...RULES_2026[group], ...values }]);
  return { ...RULES_2026, ...Object.fromEntries(groups), year: Number(version.slice(0, 4)), version };
}

export const createRuleSet = (version, overrides) => ruleSetSchema.parse(overrideRules(version, overrides));

export function createCalculation(overrides, ruleSets = RULE_SETS) {
  const inputs = { ...EMPLOYEE_INPUTS, ...overrides };
  return { inputs, result: estimatePayments(inputs, ruleSets) };
}

export const getEstimate = (overrides, ruleSets) => createCalculation(overrides, ruleSets).result;

export const getPayment = (kind, overrides, ruleSets) =>
  getEstimate(overrides, ruleSets).payments.find((payment) => payment.kind === kind);

export const getAmounts = (overrides, ruleSets) =>
  Object.fromEntries(getEstimate(overrides, ruleSets).payments.map(({ kind, amount }) => [kind, amount]));
