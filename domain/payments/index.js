export * from './estimate.js';
export { latestRuleSet } from './latestRuleSet.js';
export { RULE_SET_PARAMETERS, ruleSetSchema } from './ruleSet.js';
