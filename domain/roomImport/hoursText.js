import { formatMinutesOfDay, groupScheduleDays, MINUTES_PER_DAY, parseOpeningHours } from '../rooms/openingHours.js';

const WORDS = {
  kk: {
    weekdays: ['Дс', 'Сс', 'Ср', 'Бс', 'Жм', 'Сб', 'Жс'],
    daily: 'Күн сайын',
    allDay: 'тәулік бойы',
    off: 'демалыс',
  },
  ru: {
    weekdays: ['Пн', 'Вт', 'Ср', 'Чт', 'Пт', 'Сб', 'Вс'],
    daily: 'Ежедневно',
    allDay: 'круглосуточно',
    off: 'выходной',
  },
};

function formatDays({ first, last }, { weekdays, daily }) {
  if (first === last) return weekdays[first];
  return last - first === 6 ? daily : `${weekdays[first]}–${weekdays[last]}`;
}

function formatTimes({ spans }, { allDay, off }) {
  if (spans.length === 0) return off;
  if (spans.length === 1 && spans[0].start === 0 && spans[0].end === MINUTES_PER_DAY) return allDay;
  return spans.map(({ start, end }) => `${formatMinutesOfDay(start)}–${formatMinutesOfDay(end)}`).join(', ');
}

/** The inverse of `normalizeTypedHours`: returns editable text, such as 'Пн–Пт 09:00–18:00; Сб–Вс выходной'. */
export function formatHoursText(hours, language) {
  const schedule = parseOpeningHours(hours);
  if (!schedule) return hours;

  return groupScheduleDays(schedule)
    .map((group) => `${formatDays(group, WORDS[language])} ${formatTimes(group, WORDS[language])}`)
    .join('; ');
}
