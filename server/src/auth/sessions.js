import { hash, randomBytes } from 'node:crypto';
import { DAY_MS } from '@botam/domain';
import { extendSession, findSessionUser, insertSession } from './queries.js';

const LIFETIME_MS = 180 * DAY_MS;

const hashOf = (token) => hash('sha256', token, 'buffer');
const expiryFrom = (now) => new Date(now.getTime() + LIFETIME_MS);

export async function openSession(db, userId, now) {
  const token = randomBytes(32).toString('base64url');
  await insertSession(db, { tokenHash: hashOf(token), userId, expiresAt: expiryFrom(now) });
  return token;
}

/** The user whose token this is, or null. Use extends a session, but at most once a day, so reads stay reads. */
export async function findSession(db, token, now) {
  const tokenHash = hashOf(token);
  const user = await findSessionUser(db, tokenHash);
  if (!user || user.expiresAtMs <= now) return null;

  if (user.expiresAtMs - now < LIFETIME_MS - DAY_MS) await extendSession(db, tokenHash, expiryFrom(now));
  return Object.assign(user, { tokenHash });
}
