export * from './clubs.js';
export * from './posts.js';
export * from './search.js';
