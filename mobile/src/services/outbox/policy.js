import { DAY_MS } from '@botam/domain';
import { WRITE_KINDS } from './kinds.js';

const FIRST_DELAY_MS = 1000;
const LONGEST_DELAY_MS = 60_000;

export const isUnsent = ({ state }) => state !== 'sent';

export const hasExpired = ({ kind, state, queuedAt }, now) =>
  state === 'waiting' && !WRITE_KINDS[kind].isPrivate && now - queuedAt >= DAY_MS;

/**
 * The waiting entries that nothing holds up. An entry waits for earlier ones on the same subject, though not for
 * those that have failed, and for the one that it depends on, even if that has.
 */
export function unblocked(entries) {
  const unsentIds = new Set(entries.filter(isUnsent).map(({ id }) => id));
  const busySubjects = new Set();

  return entries.filter(({ kind, payload, state, dependsOn }) => {
    if (state === 'sent' || state === 'failed') return false;
    const { subjects, follows = [] } = WRITE_KINDS[kind];
    const own = subjects(payload);
    const held = unsentIds.has(dependsOn) || [...own, ...follows].some((subject) => busySubjects.has(subject));
    for (const subject of own) busySubjects.add(subject);
    return state === 'waiting' && !held;
  });
}

/** What becomes of an entry that did not get through. */
export function afterSetback({ kind, attempts = 0 }, { code, details = {} }, now) {
  const { status = 500, retryAfter } = details;
  const mayPass = status >= 500 || status === 401 || (status === 429 && !WRITE_KINDS[kind].neverWaits);
  if (!mayPass) return { state: 'failed', error: { code, details } };

  // Spread out, so that a country's phones do not all come back in the same second.
  const backoff = Math.min(LONGEST_DELAY_MS, FIRST_DELAY_MS * 2 ** attempts) * (0.75 + Math.random() / 2);
  return { state: 'waiting', attempts: attempts + 1, retryAt: now + (retryAfter ? retryAfter * 1000 : backoff) };
}
