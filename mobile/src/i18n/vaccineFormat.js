import { daysBetween } from '@botam/domain';

const MAX_COUNTDOWN_DAYS = 30;

const isBirthAge = ({ unit, from }) => unit === 'days' && from === 0;
const formatRange = ({ from, to }) => (from === to ? String(to) : `${from}–${to}`);

/** Returns the formatters for visits and doses that the screens and the PDF share. */
export function createVaccineFormat({ t, format, today }) {
  /** "2 месяца" */
  function formatAge({ age }) {
    if (!age) return t('vaccines.otherVisit');
    if (isBirthAge(age)) return t('vaccines.birthVisit');
    const upperBound = format.span({ [age.unit]: age.to });
    return age.from === age.to ? upperBound : `${age.from}–${upperBound}`;
  }

  /** "Прививки в 2 месяца" */
  function formatTitle({ age }) {
    if (!age) return t('vaccines.otherVisit');
    if (isBirthAge(age)) return t('vaccines.visitTitle.birth');
    return t(`vaccines.visitTitle.${age.unit}`, { range: formatRange(age), count: age.to });
  }

  function formatUpcoming(date) {
    const dayCount = daysBetween(today, date);
    if (dayCount === 1) return t('vaccines.status.tomorrow', { date: format.date(date) });
    if (dayCount > MAX_COUNTDOWN_DAYS) return format.date(date);
    return t('vaccines.status.inDays', { date: format.date(date), count: dayCount });
  }

  function formatGiven({ date, hasDateConflict }) {
    if (hasDateConflict) return t('vaccines.status.dateConflict');
    return date ? t('vaccines.status.givenOn', { date: format.date(date) }) : t('vaccines.status.given');
  }

  /** `item` is a dose or a visit. */
  function formatStatus(item) {
    const { status, date, isShifted, isTentative } = item;
    const formatWithDate = (key) => t(`vaccines.status.${key}`, { date: format.date(date) });

    if (status === 'given') return formatGiven(item);
    if (status === 'planned' && date) return formatWithDate('plannedOn');
    if (isShifted && date > today) return formatWithDate('notBefore');
    if (status === 'postponed' && !isTentative) return formatWithDate('postponedTo');
    if (status === 'upcoming') return formatUpcoming(date);
    return t(`vaccines.status.${status}`);
  }

  return { formatAge, formatTitle, formatStatus };
}
