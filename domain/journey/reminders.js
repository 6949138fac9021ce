import { addDays } from '../time/calendar.js';
import { week30Date } from './stage.js';
import { LAST_BABY_WEEK, LAST_WEEK, weekKey } from './weeks.js';

// The plan is refreshed whenever the app opens, so an inactive user stops receiving these after two months.
const WEEKS_AHEAD = 8;

function getWeek30DueDate({ stage, records, awaitedDueDate }) {
  if (stage.kind === 'pregnant') return null;
  // A stage is 'early' after a corrected due date. Week 30 is then the next new week, and follows that setting.
  if (stage.kind === 'early') return records.profile.notifyWeek ? stage.dueDate : null;
  return awaitedDueDate;
}

export function listWeek30Reminders(context) {
  const dueDate = getWeek30DueDate(context);
  return dueDate ? [{ kind: 'week30', key: 'start', date: week30Date(dueDate), link: 'today' }] : [];
}

function getWeekStart({ kind, dueDate, birthDate }, week) {
  return kind === 'baby' ? addDays(birthDate, week * 7) : addDays(dueDate, (week - 40) * 7 - 6);
}

export function listNewWeekReminders({ stage, records }) {
  const isBorn = stage.kind === 'baby';
  if (!records.profile.notifyWeek || !(isBorn || stage.kind === 'pregnant')) return [];

  // Baby week 0 starts on the day of birth, which gets no reminder.
  const firstWeek = Math.max(stage.week, 1);
  const lastWeek = Math.min(stage.week + WEEKS_AHEAD, isBorn ? LAST_BABY_WEEK : LAST_WEEK);
  const reminders = [];
  for (let week = firstWeek; week <= lastWeek; week += 1) {
    const key = weekKey(isBorn ? 'baby' : 'preg', week);
    reminders.push({ kind: 'week', key, date: getWeekStart(stage, week), link: 'today' });
  }
  return reminders;
}
