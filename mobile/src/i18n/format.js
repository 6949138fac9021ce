import { daysBetween, HOUR_MS, MINUTE_MS, todayInAlmaty, toLocalDate } from '@botam/domain';
import { format } from 'date-fns/format';
import { kk } from 'date-fns/locale/kk';
import { ru } from 'date-fns/locale/ru';

// Nothing here uses Intl: it leans on the phone's own data, which often lacks Kazakh.

const LOCALES = { kk, ru };
const WITH_YEAR = { kk: "yyyy 'ж.' d MMMM", ru: 'd MMMM yyyy' };

/** "1 234 567,5" */
function formatNumber(value, decimals) {
  const [whole, fraction] = (decimals === undefined ? String(value) : value.toFixed(decimals)).split('.');
  return [whole.replace(/\B(?=(\d{3})+$)/g, '\u00a0'), fraction].filter(Boolean).join(',');
}

export function createFormat({ t, language, today }) {
  const pattern = (date, shape) => format(toLocalDate(date), shape, { locale: LOCALES[language] });
  const fullDate = (date) => pattern(date, WITH_YEAR[language]);
  const date = (value) => (value.slice(0, 4) === today.slice(0, 4) ? pattern(value, 'd MMMM') : fullDate(value));

  return {
    pattern,
    /** With the year only if it is not this one. */
    date,
    fullDate,
    /** '2026-09' as "Сентябрь 2026". */
    month: (month) => pattern(month, 'LLLL yyyy').replace(/^./, (first) => first.toUpperCase()),
    number: formatNumber,
    money: (tenge) => `${formatNumber(tenge)}\u00a0₸`,

    /** `{ months: 3, days: 12 }` as "3 месяца 12 дней". Zeros are left out, unless all are. */
    span(counts) {
      const units = Object.entries(counts);
      const shown = units.some(([, count]) => count > 0) ? units.filter(([, count]) => count > 0) : units.slice(-1);
      return shown.map(([unit, count]) => t(`units.${unit}`, { count })).join(' ');
    },

    ago(instant, now) {
      const elapsed = now - new Date(instant);
      const day = todayInAlmaty(new Date(instant));
      if (elapsed < MINUTE_MS) return t('ago.now');
      if (elapsed < HOUR_MS) return t('ago.minutes', { minutes: Math.floor(elapsed / MINUTE_MS) });
      if (elapsed < 12 * HOUR_MS || day === today) return t('ago.hours', { hours: Math.floor(elapsed / HOUR_MS) });
      return daysBetween(day, today) === 1 ? t('ago.yesterday') : date(day);
    },

    /** What to tell her about a Refusal, or about any other error. */
    error({ code, details }) {
      const minutes = Math.ceil((details?.retryAfter ?? 60) / 60);
      const wait =
        minutes > 90 ? t('wait.hours', { count: Math.ceil(minutes / 60) }) : t('wait.minutes', { count: minutes });
      return t([`errors.${code}`, 'errors.internal'], { wait });
    },
  };
}
