import { formatMinutesOfDay, getOpeningState, groupScheduleDays, MINUTES_PER_DAY } from '@botam/domain';

/** Returns "40 м", "0,4 км" or "12 км". */
export function formatDistance(metres, { t, format }) {
  if (metres < 95) return t('room.metres', { value: Math.max(10, Math.round(metres / 10) * 10) });
  return t('room.kilometres', { value: format.number(metres / 1000, metres < 9950 ? 1 : 0) });
}

export const describeRating = ({ rating, reviewCount }, { t, format }) =>
  t('room.rating', { rating: format.number(rating, 1), count: reviewCount });

/** Returns `{ isOpen, text }` with the next opening or closing, or null when `hours` cannot be parsed. */
export function describeOpening(hours, now, t) {
  const state = getOpeningState(hours, now);
  if (!state) return null;

  const { isOpen, nextChange } = state;
  if (!nextChange) return { isOpen, text: t(isOpen ? 'hours.always' : 'hours.closed') };

  const { time, weekday, minutesAway } = nextChange;
  const moment = minutesAway < MINUTES_PER_DAY ? time : `${t(`hours.weekdays.${weekday}`).toLowerCase()} ${time}`;
  return { isOpen, text: t(isOpen ? 'hours.openUntil' : 'hours.closedUntil', { moment }) };
}

function formatSpan({ start, end }, t) {
  if (start === 0 && end === MINUTES_PER_DAY) return t('hours.always');
  return `${formatMinutesOfDay(start)}–${formatMinutesOfDay(end)}`;
}

/** Returns a `{ days, times }` row for each run of weekdays with equal hours. */
export const describeSchedule = (schedule, t) =>
  groupScheduleDays(schedule).map(({ first, last, spans }) => {
    const dayRange = [...new Set([first, last])].map((weekday) => t(`hours.weekdays.${weekday}`)).join('–');
    return {
      days: last - first === 6 ? t('hours.daily') : dayRange,
      times: spans.map((span) => formatSpan(span, t)).join(', ') || t('hours.dayOff'),
    };
  });
