import { MINUTE_MS } from '../time/calendar.js';

export const STATUS_LIFETIME_MS = 30 * MINUTE_MS;
export const STATUS_COOLDOWN_MS = 5 * MINUTE_MS;

/** Returns the value of `lastReport` (`{ value, at }` or null), or 'unknown' when it is over 30 minutes old. */
export function getLiveStatus(lastReport, serverNow) {
  if (!lastReport || serverNow - new Date(lastReport.at) > STATUS_LIFETIME_MS) return 'unknown';
  return lastReport.value;
}

/** Returns the live status of an approved room, and the `status` of any other. */
export const getDisplayStatus = ({ status, lastReport }, serverNow) =>
  status === 'approved' ? getLiveStatus(lastReport, serverNow) : status;

/** Returns the later of two reports, either of which may be null. Socket events and replies arrive in any order. */
export function getLatestReport(current, incoming) {
  if (!current || !incoming) return current ?? incoming ?? null;
  return new Date(incoming.at) >= new Date(current.at) ? incoming : current;
}

/** Returns the whole seconds until a user who reported at `reportedAt` may report on that room again, or 0. */
export function getStatusCooldownSeconds(reportedAt, now) {
  const elapsedMs = Math.max(0, now - new Date(reportedAt));
  return Math.max(0, Math.ceil((STATUS_COOLDOWN_MS - elapsedMs) / 1000));
}
