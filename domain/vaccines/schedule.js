import { addDays, addMonths } from '../time/calendar.js';

const AVERAGE_MONTH_DAYS = 30.44;

export const addDuration = (date, amount, unit) =>
  unit === 'months' ? addMonths(date, amount) : addDays(date, amount);

export const getWindowStart = ({ ageFrom, ageUnit }, birthDate) => addDuration(birthDate, ageFrom, ageUnit);

/** Returns the last day on which the baby's completed age is still `ageTo`. */
export const getWindowEnd = ({ ageTo, ageUnit }, birthDate) => addDays(addDuration(birthDate, ageTo + 1, ageUnit), -1);

const estimateAgeDays = ({ ageFrom, ageUnit }) => (ageUnit === 'months' ? ageFrom * AVERAGE_MONTH_DAYS : ageFrom);

export const sortVaccines = (vaccines) =>
  [...vaccines].sort((a, b) => estimateAgeDays(a) - estimateAgeDays(b) || a.order - b.order);
