export * from './calculations.js';
export { estimatePayments, hasNewerRules, isEarlierRuleSetUsed, omitChildPayments } from './estimate.js';
export { BIRTH_TYPES, buildCalculatorSchema, EMPLOYMENT_TYPES, MAX_CHILD_ORDER, TAX_REGIMES } from './inputs.js';
export { findLatestRuleSet } from './ruleVersions.js';
export { buildReminderRequest, listMatchingRequests, listRequestReminders } from './reminders.js';
export { RULE_SET_PARAMETERS, ruleSetSchema } from './ruleSet.js';
export { mergeEqualMonths } from './schedule.js';
