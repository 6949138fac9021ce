import { newWeekReminders, week30Reminders } from '../journey/reminders.js';
import { stageOf } from '../journey/stage.js';
import { paymentReminders } from '../payments/reminders.js';
import { instantInAlmaty, todayInAlmaty } from '../time/almaty.js';
import { vaccineReminders } from '../vaccines/reminders.js';

const REMINDER_TIME = '10:00';

// iOS keeps 64 pending notifications, and not always the soonest.
export const MAX_REMINDERS = 60;

/** Each gives `{ kind, key, date, link }` for every reminder that it wants, past ones allowed. */
const SOURCES = [week30Reminders, newWeekReminders, vaccineReminders, paymentReminders];

/**
 * The reminders that should exist now, soonest first, as `{ id, kind, at, link }`. `awaitedDueDate` is the due date
 * of a mother who came before week 30 and asked to be called back.
 */
export function planReminders({ records, library, awaitedDueDate, now }) {
  const today = todayInAlmaty(now);
  const facts = { records, library, awaitedDueDate, today, stage: stageOf(records, today) };

  const byId = new Map();
  for (const { kind, key, date, link } of SOURCES.flatMap((source) => source(facts))) {
    const id = `${kind}:${key}:${date}`;
    byId.set(id, { id, kind, at: instantInAlmaty(date, REMINDER_TIME), link });
  }
  return [...byId.values()]
    .filter(({ at }) => at > now)
    .sort((a, b) => a.at - b.at)
    .slice(0, MAX_REMINDERS);
}
