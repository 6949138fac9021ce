export * from './kinds.js';
export * from './publishing.js';
export * from './schemas.js';
