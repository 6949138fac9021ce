import { getStatusCooldownSeconds, Refusal, STATUS_LIFETIME_MS, statusReportSchema } from '@botam/domain';
import { perHour } from '../http/rateLimit.js';
import { idParams } from '../http/validate.js';
import { emitRoomStatus } from './events.js';
import { lockWritableRoom } from './guards.js';
import { findConflictingReport, insertStatusReport } from './statusQueries.js';

export const statusRoutes = [
  {
    method: 'post',
    path: '/rooms/:id/status',
    access: 'poster',
    params: idParams,
    body: statusReportSchema,
    queued: true,
    limit: perHour('room-status', 60),
    async handle(context) {
      const { db, user, body, now } = context;
      // The room's lock makes the check and the insert below atomic.
      const roomId = await lockWritableRoom(context);
      if (body.ageMs > STATUS_LIFETIME_MS) return;

      const report = { value: body.value, at: new Date(now - body.ageMs) };
      const row = { ...report, roomId, userId: user.id };
      const conflict = await findConflictingReport(db, row);
      if (conflict) {
        throw new Refusal('status_too_soon', { retryAfter: Math.max(1, getStatusCooldownSeconds(conflict.at, now)) });
      }

      const isLatest = await insertStatusReport(db, row);
      if (isLatest) emitRoomStatus(context, roomId, report);
    },
  },
];
