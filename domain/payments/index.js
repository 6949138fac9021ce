export * from './latestRuleSet.js';
