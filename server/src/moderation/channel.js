import { MODERATION_CHANNEL } from '@botam/domain';
import { findUsers } from './userQueries.js';

/** Reads the current role, because a socket keeps the user that it had at the handshake. */
export async function canJoinModeration({ db, user }) {
  if (!user) return false;
  const [current] = await findUsers(db, [user.id]);
  return current?.role === 'moderator' && !current.banned;
}

/** The event has no data, so a socket whose user has lost the role since joining learns nothing from it. */
export function emitModerationChanged({ realtime, afterCommit }) {
  afterCommit(() => realtime.emit(MODERATION_CHANNEL, 'moderation:changed', {}));
}
