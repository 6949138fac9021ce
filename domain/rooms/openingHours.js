// A subset of OpenStreetMap's `opening_hours` syntax. The parsed form is a schedule: seven arrays, Monday first, of
// `{ start, end }` spans in minutes from that day's midnight. A span past midnight has `end > MINUTES_PER_DAY`.

export const MINUTES_PER_DAY = 24 * 60;
export const WEEKDAY_CODES = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];
export const ALL_WEEKDAYS = [...WEEKDAY_CODES.keys()];

const DAY = `(?:${WEEKDAY_CODES.join('|')})`;
const DAY_RANGE = `${DAY}(?:-${DAY})?`;
const SPAN = '\\d{1,2}:[0-5]\\d-\\d{1,2}:[0-5]\\d';
const RULE = new RegExp(`^(${DAY_RANGE}(?:,${DAY_RANGE})*)? ?(off|closed|${SPAN}(?:,${SPAN})*)$`, 'i');

/** An `end` at or before `start` lies on the next day. */
export const createOpeningSpan = (start, end) => ({ start, end: end > start ? end : end + MINUTES_PER_DAY });

function parseWeekdayRange(range) {
  const [first, last = first] = range
    .split('-')
    .map((day) => WEEKDAY_CODES.findIndex((code) => code.toLowerCase() === day));
  const dayCount = ((last - first + 7) % 7) + 1;
  return Array.from({ length: dayCount }, (_, offset) => (first + offset) % 7);
}

function parseSpan(text) {
  const [startHour, startMinute, endHour, endMinute] = text.split(/[:-]/).map(Number);
  return createOpeningSpan(startHour * 60 + startMinute, endHour * 60 + endMinute);
}

const isValidSpan = ({ start, end }) => start < MINUTES_PER_DAY && end - start <= MINUTES_PER_DAY;

function parseRule(text) {
  const match = RULE.exec(text === '24/7' ? '00:00-24:00' : text);
  if (!match) return null;

  const [, days, times] = match;
  const spans = times === 'off' || times === 'closed' ? [] : times.split(',').map(parseSpan);
  if (!spans.every(isValidSpan)) return null;
  return { weekdays: days ? days.split(',').flatMap(parseWeekdayRange) : ALL_WEEKDAYS, spans };
}

/** Returns the schedule, or null when `hours` is empty or outside the subset. A later rule replaces an earlier one. */
export function parseOpeningHours(hours) {
  const rules = (hours ?? '')
    .toLowerCase()
    .replace(/[–—]/g, '-')
    .replace(/\s+/g, ' ')
    .replace(/ ?([-,;]) ?/g, '$1')
    .trim()
    .split(';')
    .filter(Boolean)
    .map(parseRule);
  if (rules.length === 0 || rules.includes(null)) return null;

  return ALL_WEEKDAYS.map((weekday) => rules.findLast(({ weekdays }) => weekdays.includes(weekday))?.spans ?? []);
}

/** Returns '02:00' for 120 and for 1560, and '24:00' for 1440. */
export function formatMinutesOfDay(minutes) {
  const wrapped = minutes > MINUTES_PER_DAY ? minutes - MINUTES_PER_DAY : minutes;
  return [Math.floor(wrapped / 60), wrapped % 60].map((part) => String(part).padStart(2, '0')).join(':');
}

const formatSpans = (spans) =>
  spans.map(({ start, end }) => `${formatMinutesOfDay(start)}-${formatMinutesOfDay(end)}`).join(',');

/** Returns `{ first, last, spans }` for each run of consecutive weekdays with equal spans. */
export function groupScheduleDays(schedule) {
  const groups = [];
  for (const [weekday, spans] of schedule.entries()) {
    const previous = groups.at(-1);
    if (previous && formatSpans(previous.spans) === formatSpans(spans)) previous.last = weekday;
    else groups.push({ first: weekday, last: weekday, spans });
  }
  return groups;
}

/** The inverse of `parseOpeningHours`. */
export function formatOpeningHours(schedule) {
  const rules = groupScheduleDays(schedule)
    .filter(({ spans }) => spans.length > 0)
    .map(({ first, last, spans }) => {
      const days = first === last ? WEEKDAY_CODES[first] : `${WEEKDAY_CODES[first]}-${WEEKDAY_CODES[last]}`;
      return `${days} ${formatSpans(spans)}`;
    });
  return rules.join('; ') || 'off';
}
