import * as z from 'zod';
import { typed } from '../input/fields.js';
import { ALL_WEEKDAYS, createOpeningSpan, formatOpeningHours, MINUTES_PER_DAY } from './openingHours.js';

export const MAX_OPENING_PERIODS = 7;

/** Returns minutes from midnight for '9', '930', '9.30', '9 30' or '09:30', up to '24:00'. Otherwise returns null. */
export function parseTypedTime(text) {
  const match = /^(\d{1,2})(?:\s*[:.,-]?\s*([0-5]\d))?$/.exec(text.trim());
  if (!match) return null;
  const minutes = Number(match[1]) * 60 + Number(match[2] ?? 0);
  return minutes <= MINUTES_PER_DAY ? minutes : null;
}

const typedTime = typed(parseTypedTime, 'time_unreadable');

const periodSchema = z.object({
  weekdays: z.array(z.literal(ALL_WEEKDAYS)).min(1, 'weekdays_required'),
  opens: typedTime,
  closes: typedTime,
});

const buildSchedule = (periods) =>
  ALL_WEEKDAYS.map((weekday) =>
    periods
      .filter(({ weekdays }) => weekdays.includes(weekday))
      .map(({ opens, closes }) => createOpeningSpan(opens % MINUTES_PER_DAY, closes))
      .sort((a, b) => a.start - b.start),
  );

/** The hours editor's value, output as an `opening_hours` string. Periods that share a weekday add up. */
export const hoursEditorField = z
  .discriminatedUnion('mode', [
    z.object({ mode: z.enum(['unknown', 'always']) }),
    z.object({ mode: z.literal('weekly'), periods: z.array(periodSchema).min(1).max(MAX_OPENING_PERIODS) }),
  ])
  .transform(({ mode, periods }) => {
    if (mode === 'weekly') return formatOpeningHours(buildSchedule(periods));
    return mode === 'always' ? '24/7' : '';
  });
