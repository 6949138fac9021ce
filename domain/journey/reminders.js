import { addDays } from '../time/calendar.js';
import { week30Date } from './stage.js';
import { FIRST_WEEK, splitWeekKey, WEEK_KEYS } from './weeks.js';

// Topped up each time she opens the app. One who has stopped opening it is left in peace after two months.
const WEEKS_AHEAD = 8;

export function week30Reminders({ stage, awaitedDueDate }) {
  const dueDate = { early: stage.dueDate, none: awaitedDueDate, ended: awaitedDueDate, baby: awaitedDueDate }[
    stage.kind
  ];
  return dueDate ? [{ kind: 'week30', key: 'start', date: week30Date(dueDate), link: 'today' }] : [];
}

function firstDayOf({ stage: part, index }, { dueDate, birthDate }) {
  return part === 'baby' ? addDays(birthDate, index * 7) : addDays(dueDate, (index - 40) * 7 - 6);
}

export function newWeekReminders({ stage, records, today }) {
  const part = { pregnant: 'preg', baby: 'baby' }[stage.kind];
  if (!records.profile.notifyWeek) return [];

  return WEEK_KEYS.map((key) => ({ key, ...splitWeekKey(key) }))
    .filter((week) => week.stage === part && week.index > (part === 'preg' ? FIRST_WEEK : 0))
    .map((week) => ({ kind: 'week', key: week.key, date: firstDayOf(week, stage), link: 'today' }))
    .filter(({ date }) => date >= today)
    .slice(0, WEEKS_AHEAD);
}
