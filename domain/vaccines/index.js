export * from './vaccine.js';
