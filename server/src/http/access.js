import { Refusal } from '@botam/domain';
import { findSession } from '../auth/sessions.js';

/** For each `access` that a route may declare beyond 'public' and 'anyone': why a signed-in user is refused. */
const OBJECTIONS = {
  account: () => null,
  poster: (user) => user.banned && 'banned',
  moderator: (user) => (user.role !== 'moderator' || user.banned) && 'forbidden',
  editor: (user) => (user.role !== 'editor' || user.banned) && 'forbidden',
};

/**
 * The user behind a request, or null for a guest. A 'public' route answers everyone alike and never looks at the
 * token; 'anyone' lets guests in too, but refuses a token that is no longer good.
 */
export async function admit(access, authorization, { db, now }) {
  if (access === 'public' || (access === 'anyone' && !authorization)) return null;

  const token = /^Bearer (.+)$/i.exec(authorization)?.[1];
  const user = token && (await findSession(db, token, now));
  if (!user) throw new Refusal('signed_out');

  const objection = access !== 'anyone' && OBJECTIONS[access](user);
  if (objection) throw new Refusal(objection);
  return user;
}
