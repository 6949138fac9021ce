export * from './markForm.js';
export * from './marks.js';
export * from './timeline.js';
export { VACCINE_TIME_UNITS, vaccineSchema } from './vaccine.js';
