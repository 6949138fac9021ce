import { banSchema, Refusal } from '@botam/domain';
import { cursorQuery } from '../db/cursorPages.js';
import { idParams, orNotFound } from '../http/validate.js';
import { userChannel } from '../realtime/createRealtime.js';
import { emitModerationChanged } from './channel.js';
import { insertLogEntry } from './logQueries.js';
import { findUsers, listBans, updateBan } from './userQueries.js';

/** Bans the user `params.id` for `reason`, or lifts the ban when `reason` is null. Repeating a call has no effect. */
async function setBan(context, reason) {
  const { db, user, params, now, realtime, afterCommit } = context;
  const { id: userId, role } = orNotFound((await findUsers(db, [params.id]))[0]);
  if (reason && role !== 'mother') throw new Refusal('staff_ban');

  const updated = await updateBan(db, userId, reason);
  if (!updated) return;
  await insertLogEntry(db, { action: reason ? 'ban' : 'unban', moderatorId: user.id, userId, reason, now });
  afterCommit(() => realtime.emit(userChannel(userId), 'me:changed', { revision: updated.revision }));
  emitModerationChanged(context);
}

export const banRoutes = [
  {
    method: 'get',
    path: '/moderation/bans',
    access: 'moderator',
    query: cursorQuery,
    handle: ({ db, query }) => listBans(db, query.cursor),
  },
  {
    method: 'put',
    path: '/moderation/bans/:id',
    access: 'moderator',
    params: idParams,
    body: banSchema,
    handle: (context) => setBan(context, context.body.reason),
  },
  {
    method: 'delete',
    path: '/moderation/bans/:id',
    access: 'moderator',
    params: idParams,
    handle: (context) => setBan(context, null),
  },
];
