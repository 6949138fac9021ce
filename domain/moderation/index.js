export * from './decisions.js';
export * from './reports.js';
