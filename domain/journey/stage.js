import { addDays, daysBetween, monthsAndDaysBetween } from '../time/calendar.js';
import { LAST_BABY_WEEK, pregnancyWeek, weekKey } from './weeks.js';

export const TERM_DAYS = 280;
const DAYS_FROM_WEEK_30 = 70;
export const MAX_OVERDUE_DAYS = 14;
export const FIRST_YEAR_DAYS = 365;
export const JOURNEY_DAYS = 500;

// The counter reaches 500 when the baby is 365 days old, which makes the birth day 135.
const DAY_OF_BIRTH = JOURNEY_DAYS - FIRST_YEAR_DAYS;
const DAYS_FROM_WEEK_37 = 21;

export const week30Date = (dueDate) => addDays(dueDate, -DAYS_FROM_WEEK_30);

export function pregnancyStage(dueDate, today) {
  const daysToGo = daysBetween(today, dueDate);
  if (daysToGo > DAYS_FROM_WEEK_30) return { kind: 'early', dueDate };

  const week = pregnancyWeek(dueDate, today);
  const daysAlong = TERM_DAYS - daysToGo;
  return {
    kind: 'pregnant',
    dueDate,
    daysToGo,
    week,
    weekKey: weekKey('preg', week),
    clinicCount: { weeks: Math.floor(daysAlong / 7), days: daysAlong % 7 },
    journeyDay: DAY_OF_BIRTH - Math.max(0, daysToGo),
    outdated: daysToGo < -MAX_OVERDUE_DAYS,
  };
}

function ageSince(date, today) {
  // A phone whose clock is behind must not show a negative age.
  const until = today < date ? date : today;
  const ageDays = daysBetween(date, until);
  const week = Math.floor(ageDays / 7);
  return {
    ageDays,
    age: monthsAndDaysBetween(date, until),
    week,
    weekKey: weekKey('baby', Math.min(week, LAST_BABY_WEEK)),
  };
}

export function babyStage(birthDate, dueDate, today) {
  const real = ageSince(birthDate, today);
  const bornEarly = Boolean(dueDate) && daysBetween(birthDate, dueDate) > DAYS_FROM_WEEK_37;
  return {
    kind: 'baby',
    birthDate,
    dueDate,
    ...real,
    bornEarly,
    corrected: bornEarly && dueDate <= today ? ageSince(dueDate, today) : null,
    journeyDay: Math.min(JOURNEY_DAYS, DAY_OF_BIRTH + real.ageDays),
    complete: real.ageDays > FIRST_YEAR_DAYS,
  };
}

/**
 * Where she is today, by her latest pregnancy. `kind` is one of:
 *
 * - 'none': she has told us nothing;
 * - 'early': more than 70 days to go;
 * - 'pregnant', which is `outdated` past week 42, as a birth is never assumed;
 * - 'baby', which is `complete` after the first year;
 * - 'ended': the pregnancy ended or every baby was put away, and no baby content may show.
 */
export function stageOf({ pregnancies, babies: allBabies }, today) {
  const [pregnancy] = Object.values(pregnancies).sort(
    (a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt) || (a.id < b.id ? -1 : 1),
  );
  const born = Object.values(allBabies)
    .filter((baby) => baby.pregnancyId === pregnancy.id && pregnancy.status !== 'ended')
    .sort((a, b) => (a.id < b.id ? -1 : 1));
  const babies = born.filter((baby) => !baby.hidden);
  const family = { pregnancy, babies, hiddenBabies: born.filter((baby) => baby.hidden) };

  if (babies.length > 0) return { ...family, ...babyStage(babies[0].birthDate, pregnancy.dueDate, today) };
  if (pregnancy?.status === 'ended' || born.length > 0) return { ...family, kind: 'ended' };
  return { ...family, ...(pregnancy?.dueDate ? pregnancyStage(pregnancy.dueDate, today) : { kind: 'none' }) };
}

/** Whether a week card is current for her. */
export const isFollowingWeeks = (stage) => Boolean(stage.weekKey) && !stage.outdated && !stage.complete;
