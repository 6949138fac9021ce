import { addMonths as addMonthsToDate } from 'date-fns/addMonths';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

// A calendar date is a 'YYYY-MM-DD' string everywhere, so that no time zone can shift it and `<` compares two.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Midnight of `date` in the device's zone, for libraries and pickers that want a Date. */
export const toLocalDate = (date) => parseISO(date);

/** The date that a Date shows in the device's zone: the day she tapped in a picker. */
export const fromLocalDate = (local) => formatISO(local, { representation: 'date' });

export const addDays = (date, days) => new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);

/** 31 January plus a month is the last day of February. */
export const addMonths = (date, months) => fromLocalDate(addMonthsToDate(toLocalDate(date), months));

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** Whole calendar months from `from` to `to`, and the days left over. */
export function monthsAndDaysBetween(from, to) {
  const monthNumber = (date) => Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));
  const begun = monthNumber(to) - monthNumber(from);
  const months = addMonths(from, begun) <= to ? begun : begun - 1;
  return { months, days: daysBetween(addMonths(from, months), to) };
}

/** Returns the weeks that overlap `month` ('YYYY-MM'), each as seven dates from Monday. */
export function listWeeksOfMonth(month) {
  const start = toLocalDate(`${month}-01`);
  const mondays = eachWeekOfInterval({ start, end: endOfMonth(start) }, { weekStartsOn: 1 }).map(fromLocalDate);
  return mondays.map((monday) => Array.from({ length: 7 }, (_, dayIndex) => addDays(monday, dayIndex)));
}
