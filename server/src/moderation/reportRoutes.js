import { AUTO_HIDE_REPORTER_COUNT, MAX_REPORTS_PER_DAY, Refusal, reportSchema } from '@botam/domain';
import { perDay } from '../http/rateLimit.js';
import { orNotFound } from '../http/validate.js';
import { isTextApproved } from './approvedTextQueries.js';
import { emitModerationChanged } from './channel.js';
import { insertLogEntry } from './logQueries.js';
import { countOpenReporters, upsertPostReport, upsertRoomReport } from './reportQueries.js';
import { getTargetHooks, hideTarget, lockTarget } from './targets.js';

async function reportRoom(context) {
  const { db, user, body, now } = context;
  const targetId = orNotFound(await getTargetHooks(context, 'room').resolveId(context, body.targetId));
  await upsertRoomReport(db, { ...body, targetId, reporterId: user.id, now });
}

async function reportPost(context) {
  const { db, user, body, now } = context;
  const target = orNotFound(await lockTarget(context, { type: body.targetType, id: body.targetId }));
  orNotFound(await getTargetHooks(context, target.type).isVisible(context, target.id));
  if (target.authorId === user.id) throw new Refusal('own_post_report');

  await upsertPostReport(db, { target, reporterId: user.id, reason: body.reason, now });
  emitModerationChanged(context);

  if (target.hidden || (await countOpenReporters(db, target)) < AUTO_HIDE_REPORTER_COUNT) return;
  if (await isTextApproved(db, target)) return;
  await hideTarget(context, target);
  await insertLogEntry(db, { action: 'auto_hide', userId: target.authorId, target, now });
}

export const reportRoutes = [
  {
    method: 'post',
    path: '/reports',
    access: 'poster',
    body: reportSchema,
    queued: true,
    limit: perDay('reports', MAX_REPORTS_PER_DAY),
    handle: (context) => (context.body.targetType === 'room' ? reportRoom(context) : reportPost(context)),
  },
];
