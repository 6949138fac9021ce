import { listNewWeekReminders, listWeek30Reminders } from '../journey/reminders.js';
import { stageOf } from '../journey/stage.js';
import { listPaymentReminders } from '../payments/reminders.js';
import { instantInAlmaty, todayInAlmaty } from '../time/almaty.js';
import { listVaccineReminders } from '../vaccines/reminders.js';

const REMINDER_TIME = '10:00';

// iOS keeps 64 pending notifications, and not always the soonest.
const MAX_REMINDERS = 60;

/** Each source returns candidates as `{ kind, key, date, link }`. Past dates and duplicates are allowed. */
const SOURCES = [listWeek30Reminders, listNewWeekReminders, listVaccineReminders, listPaymentReminders];

/** The part of the private records that `planReminders` reads. */
export function selectReminderRecords({ profile, pregnancies, babies, vaccineRecords, paymentReminders }) {
  return { profile, pregnancies, babies, vaccineRecords, paymentReminders };
}

/**
 * Returns the reminders after `now` as `{ id, kind, at, link }`, soonest first. `awaitedDueDate` is the due date of a
 * user who came before week 30 and asked for a reminder, or null.
 */
export function planReminders({ records, library, awaitedDueDate, now }) {
  const today = todayInAlmaty(now);
  const context = {
    records: selectReminderRecords(records),
    library,
    awaitedDueDate,
    today,
    stage: stageOf(records, today),
  };

  const remindersById = new Map();
  for (const { kind, key, date, link } of SOURCES.flatMap((listCandidates) => listCandidates(context))) {
    const id = `${kind}:${key}:${date}`;
    if (!remindersById.has(id)) remindersById.set(id, { id, kind, at: instantInAlmaty(date, REMINDER_TIME), link });
  }
  return [...remindersById.values()]
    .filter(({ at }) => at > now)
    .sort((a, b) => a.at - b.at)
    .slice(0, MAX_REMINDERS);
}
