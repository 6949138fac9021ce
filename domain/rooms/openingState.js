import { timeInAlmaty, todayInAlmaty } from '../time/almaty.js';
import { formatMinutesOfDay, MINUTES_PER_DAY, parseOpeningHours } from './openingHours.js';

const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

// Yesterday's spans can run past midnight, and the next opening can be a full week away.
const DAY_OFFSETS = [-1, 0, 1, 2, 3, 4, 5, 6, 7];

/** Returns disjoint, ascending spans in minutes from the midnight that starts `weekday`. */
function listMergedSpans(schedule, weekday) {
  const spans = DAY_OFFSETS.flatMap((offset) =>
    schedule[(weekday + offset + 7) % 7].map(({ start, end }) => ({
      start: start + offset * MINUTES_PER_DAY,
      end: end + offset * MINUTES_PER_DAY,
    })),
  ).sort((a, b) => a.start - b.start);

  const merged = [];
  for (const span of spans) {
    const previous = merged.at(-1);
    if (previous && span.start <= previous.end) previous.end = Math.max(previous.end, span.end);
    else merged.push(span);
  }
  return merged;
}

/** Returns the minutes since Monday 00:00 in Almaty. */
export function getMinuteOfWeek(instant) {
  const weekday = (new Date(todayInAlmaty(instant)).getUTCDay() + 6) % 7;
  const [hour, minute] = timeInAlmaty(instant).split(':').map(Number);
  return weekday * MINUTES_PER_DAY + hour * 60 + minute;
}

/** Returns the open spans of one week in minutes since Monday 00:00, or none when `hours` cannot be parsed. */
export function listWeekSpans(hours) {
  const schedule = parseOpeningHours(hours);
  if (!schedule) return [];

  return listMergedSpans(schedule, 0)
    .map(({ start, end }) => ({ start: Math.max(start, 0), end: Math.min(end, MINUTES_PER_WEEK) }))
    .filter(({ start, end }) => start < end);
}

/**
 * Returns `{ isOpen, nextChange }` in Almaty time, or null when `hours` cannot be parsed. `nextChange` is the next
 * closing or opening as `{ time, weekday, minutesAway }`, or null when the state never changes.
 */
export function getOpeningState(hours, instant) {
  const schedule = parseOpeningHours(hours);
  if (!schedule) return null;

  const minuteOfWeek = getMinuteOfWeek(instant);
  const weekday = Math.floor(minuteOfWeek / MINUTES_PER_DAY);
  const currentMinute = minuteOfWeek % MINUTES_PER_DAY;

  const span = listMergedSpans(schedule, weekday).find(({ end }) => end > currentMinute);
  if (!span) return { isOpen: false, nextChange: null };

  const isOpen = span.start <= currentMinute;
  const changeMinute = isOpen ? span.end : span.start;
  if (changeMinute - currentMinute > MINUTES_PER_WEEK) return { isOpen, nextChange: null };

  const nextChange = {
    time: formatMinutesOfDay(changeMinute % MINUTES_PER_DAY),
    weekday: (weekday + Math.floor(changeMinute / MINUTES_PER_DAY)) % 7,
    minutesAway: changeMinute - currentMinute,
  };
  return { isOpen, nextChange };
}

/** Returns true, false, or null when `hours` is empty or cannot be parsed. */
export const isOpenAt = (hours, instant) => getOpeningState(hours, instant)?.isOpen ?? null;
