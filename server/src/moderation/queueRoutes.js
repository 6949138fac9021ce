import { decisionSchema, listAllowedDecisions, POST_TYPES, Refusal, uuid } from '@botam/domain';
import * as z from 'zod';
import { cursorQuery } from '../db/cursorPages.js';
import { idParams, orNotFound } from '../http/validate.js';
import { insertApprovedText } from './approvedTextQueries.js';
import { emitModerationChanged } from './channel.js';
import { insertLogEntry, listLogEntries } from './logQueries.js';
import { findQueueItem, readQueue } from './queue.js';
import { findSummary, resolveReports } from './reportQueries.js';
import { getTargetHooks, hideTarget, lockTarget, restoreTarget } from './targets.js';

const targetParams = z.object({ type: z.enum(POST_TYPES), id: uuid });

async function applyDecision(context) {
  const { db, user, params, now } = context;
  const { action, textHash } = context.body;
  const target = orNotFound(await lockTarget(context, params));
  const { reasons } = orNotFound(await findSummary(db, target));
  const allowedActions = listAllowedDecisions({ hidden: target.hidden, reportCount: reasons.length });
  if (textHash !== target.textHash || !allowedActions.includes(action)) throw new Refusal('target_changed');

  if (action === 'hide' && !target.hidden) await hideTarget(context, target);
  if (action === 'restore') await restoreTarget(context, target);
  if (action !== 'hide') await insertApprovedText(db, target);
  await resolveReports(db, { target, state: action === 'hide' ? 'actioned' : 'dismissed', moderatorId: user.id, now });
  await insertLogEntry(db, { action, moderatorId: user.id, userId: target.authorId, target, now });
  emitModerationChanged(context);
}

async function servePhoto(context) {
  const { db, params } = context;
  orNotFound(await findSummary(db, { type: 'photo', id: params.id }));
  const image = orNotFound(await getTargetHooks(context, 'photo').readImage(context, params.id));
  return (response) => response.set('Cache-Control', 'no-store').type('jpeg').send(image);
}

export const queueRoutes = [
  { method: 'get', path: '/moderation/queue', access: 'moderator', handle: readQueue },
  {
    method: 'get',
    path: '/moderation/targets/:type/:id',
    access: 'moderator',
    params: targetParams,
    handle: async (context) => orNotFound(await findQueueItem(context, context.params)),
  },
  {
    method: 'post',
    path: '/moderation/targets/:type/:id/decisions',
    access: 'moderator',
    params: targetParams,
    body: decisionSchema,
    handle: applyDecision,
  },
  { method: 'get', path: '/moderation/photos/:id', access: 'moderator', params: idParams, handle: servePhoto },
  {
    method: 'get',
    path: '/moderation/log',
    access: 'moderator',
    query: cursorQuery,
    handle: ({ db, query }) => listLogEntries(db, query.cursor),
  },
];
