import * as z from 'zod';
import { optionalText, uuid } from '../input/fields.js';

/** Target types that moderators handle. Reports on a 'room' go to editors and never hide it. */
export const POST_TYPES = ['question', 'answer', 'review', 'photo'];

export const AUTO_HIDE_REPORTER_COUNT = 3;
export const MAX_REPORTS_PER_DAY = 10;
export const REPORT_NOTE_MAX = 500;

/** Reasons that move a post to the front of the queue, most urgent first. */
export const URGENT_REASONS = ['at_risk', 'dangerous_advice'];

const CLUB_REASONS = [...URGENT_REASONS, 'who_code', 'abuse', 'spam', 'personal_data', 'other'];

/** The reasons allowed for each target type, in display order. */
export const REPORT_REASONS = {
  question: CLUB_REASONS,
  answer: CLUB_REASONS,
  review: ['abuse', 'who_code', 'spam', 'personal_data', 'off_topic', 'other'],
  photo: ['shows_people', 'inappropriate', 'who_code', 'off_topic', 'other'],
  room: ['room_closed', 'wrong_location', 'wrong_hours', 'wrong_details', 'dirty_or_broken', 'duplicate', 'other'],
};

export const reportSchema = z
  .strictObject({
    targetType: z.enum(Object.keys(REPORT_REASONS)),
    targetId: uuid,
    reason: z.string(),
    note: optionalText(REPORT_NOTE_MAX).default(''),
  })
  .refine(({ targetType, reason }) => REPORT_REASONS[targetType].includes(reason), {
    path: ['reason'],
    message: 'invalid',
  })
  .refine(({ targetType, note }) => targetType === 'room' || note === '', { path: ['note'], message: 'invalid' });

/** Returns `{ reason, count }` for each distinct entry of `reasons`, in the display order of `targetType`. */
export const countReasons = (targetType, reasons) =>
  REPORT_REASONS[targetType]
    .map((reason) => ({ reason, count: reasons.filter((other) => other === reason).length }))
    .filter(({ count }) => count > 0);
