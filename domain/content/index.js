export * from './differences.js';
export * from './drafts.js';
export { CONTENT_FIELDS } from './fields.js';
export * from './kinds.js';
export * from './publishing.js';
export * from './ruleSetDrafts.js';
export * from './schemas.js';
