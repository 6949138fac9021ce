import { addDays } from '../time/calendar.js';
import { getApplicationPeriod } from './application.js';
import { findLeaveStart, LEAVE_PAYMENT_KINDS } from './leavePayments.js';
import { findRelatedStage } from './relatedStage.js';
import { findRuleSet, getYear } from './ruleVersions.js';

const DAYS_AFTER_OPENING = 7;
const DAYS_BEFORE_DEADLINE = [30, 3];

/** Returns the profile's current `{ date, dueDate }` for the request, or the request's own date without a profile. */
function getCurrentDates(request, stage, today) {
  if (stage.kind === 'none') return { date: request.date, dueDate: null };
  if (stage.kind === 'baby') return { date: stage.birthDate, dueDate: stage.dueDate };
  // A birth is never assumed: past the due date, its earliest possible date is today.
  return { date: stage.dueDate > today ? stage.dueDate : today, dueDate: stage.dueDate };
}

/** Returns null when `ruleSets` has no set for the payment's deciding date. */
function findApplicationPeriod(kind, inputs, ruleSets) {
  const birthRuleSet = findRuleSet(ruleSets, getYear(inputs.date));
  if (!birthRuleSet) return null;
  const { date: decidingDate, ruleSet } = LEAVE_PAYMENT_KINDS.includes(kind)
    ? findLeaveStart(inputs, birthRuleSet, ruleSets)
    : { date: inputs.date, ruleSet: birthRuleSet };
  return ruleSet ? getApplicationPeriod(kind, { birthDate: inputs.date, decidingDate }, ruleSet) : null;
}

/** Lists the `{ kind, date }` notifications of one `paymentReminders` record, past ones included. */
export function listRequestReminders(request, { records, ruleSets, today }) {
  const stage = findRelatedStage(records, request, today);
  if (stage.kind === 'ended') return [];
  const inputs = { nuclearZone: request.nuclearZone, ...getCurrentDates(request, stage, today) };
  const period = findApplicationPeriod(request.kind, inputs, ruleSets);
  if (!period) return [];

  const opening = { kind: 'paymentOpen', date: addDays(period.applyFrom, DAYS_AFTER_OPENING) };
  if (period.applyBy === null) return [opening];
  return [
    opening,
    ...DAYS_BEFORE_DEADLINE.map((days) => ({ kind: 'paymentDeadline', date: addDays(period.applyBy, -days) })),
  ];
}

/** The planner's source. All requests share one `key`, so payments with the same date give one notification. */
export function listPaymentReminders({ records, library, stage, today }) {
  if (!records.profile.notifyPayments || stage.kind === 'ended') return [];
  return Object.values(records.paymentReminders)
    .flatMap((request) => listRequestReminders(request, { records, ruleSets: library['rule-sets'], today }))
    .map((reminder) => ({ ...reminder, key: 'payments', link: 'calculator' }));
}

/** Builds the fields of a `paymentReminders` record, linked to the related pregnancy if there is one. */
export function buildReminderRequest(kind, { date, nuclearZone }, { records, today }) {
  const { pregnancy } = findRelatedStage(records, { date }, today);
  return { kind, date, nuclearZone, pregnancyId: pregnancy?.id ?? null };
}

/** Lists the stored requests for the same payment of the same pregnancy as `request`. */
export function listMatchingRequests(request, { records, today }) {
  const getPregnancyId = (candidate) => findRelatedStage(records, candidate, today).pregnancy?.id ?? null;
  return Object.values(records.paymentReminders).filter(
    (stored) => stored.kind === request.kind && getPregnancyId(stored) === getPregnancyId(request),
  );
}
