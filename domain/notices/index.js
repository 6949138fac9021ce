export * from './grouping.js';
export * from './schemas.js';
