import * as z from 'zod';
import { daysBetween } from '../time/calendar.js';

const FIRST_WEEK = 30;
export const LAST_WEEK = 42;
export const LAST_BABY_WEEK = 52;

/** A week of the journey, and so of its card: 'preg-33' or 'baby-0'. */
export const weekKey = (stage, index) => `${stage}-${index}`;

export function splitWeekKey(key) {
  const [stage, index] = key.split('-');
  return { stage, index: Number(index) };
}

const keysOf = (stage, first, last) => Array.from({ length: last - first + 1 }, (_, n) => weekKey(stage, first + n));

/** All 66, in the order that she lives them. */
export const WEEK_KEYS = [...keysOf('preg', FIRST_WEEK, LAST_WEEK), ...keysOf('baby', 0, LAST_BABY_WEEK)];

export const weekKeyField = z.enum(WEEK_KEYS);

export const weekOrder = (key) => WEEK_KEYS.indexOf(key);

export const isWeekWithin = (key, { from, to }) => weekOrder(from) <= weekOrder(key) && weekOrder(key) <= weekOrder(to);

/** The week in progress, 30 to 42. A clinic counts completed weeks: its "32 weeks 6 days" is week 33 here. */
export function pregnancyWeek(dueDate, today) {
  const week = 40 - Math.floor(daysBetween(today, dueDate) / 7);
  return Math.min(LAST_WEEK, Math.max(FIRST_WEEK, week));
}
