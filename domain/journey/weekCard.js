import { addDays } from '../time/calendar.js';
import { tickId } from './collections.js';
import { babyStage, isFollowingWeeks } from './stage.js';
import { splitWeekKey, WEEK_KEYS, weekKey, weekOrder } from './weeks.js';

/** The week `step` away from hers within her stage, or null: the week after 41 is 42, never the birth. */
function neighbour(stage, step) {
  const { stage: part, index } = splitWeekKey(stage.weekKey);
  const key = weekKey(part, index + step);
  return WEEK_KEYS.includes(key) ? key : null;
}

/** The weeks that she may read: every earlier one, hers and the next. */
export function readableWeeks(stage) {
  if (!stage.weekKey) return [];
  return WEEK_KEYS.slice(0, weekOrder(neighbour(stage, 1) ?? stage.weekKey) + 1);
}

/** Last week, if its action is still unticked. */
export function unfinishedLastWeek(stage, ticks) {
  const last = isFollowingWeeks(stage) ? neighbour(stage, -1) : null;
  return last && !(tickId(stage.pregnancy.id, last) in ticks) ? last : null;
}

/**
 * The card whose text on the baby goes with week `key`. A baby born early develops by the corrected age, and before
 * the due date no card fits: that gives null.
 */
export function babyTextWeek(stage, key) {
  const { stage: part, index } = splitWeekKey(key);
  if (!stage.bornEarly || part !== 'baby') return key;

  const sameWeekday = addDays(stage.birthDate, index * 7 + (stage.ageDays % 7));
  return babyStage(stage.birthDate, stage.dueDate, sameWeekday).corrected?.weekKey ?? null;
}
