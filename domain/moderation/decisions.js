import * as z from 'zod';

/** The socket channel of 'moderation:changed' events. Channel ids are UUIDs, so it uses the nil one. */
export const MODERATION_CHANNEL = 'moderation:00000000-0000-0000-0000-000000000000';

/** Ban reasons are codes, so that the app can show them in the banned user's language. */
export const BAN_REASONS = ['abuse', 'dangerous_advice', 'who_code', 'spam', 'personal_data', 'inappropriate', 'other'];

export const banSchema = z.strictObject({ reason: z.enum(BAN_REASONS) });

/** `textHash` identifies the text that the moderator saw, so that a decision never applies to a later edit. */
export const decisionSchema = z.strictObject({
  action: z.enum(['hide', 'restore', 'dismiss']),
  textHash: z.hash('sha256'),
});

/** Returns the decisions that apply to a target. On a target that reports have hidden, 'hide' confirms the hiding. */
export function listAllowedDecisions({ hidden, reportCount }) {
  if (reportCount === 0) return [hidden ? 'restore' : 'hide'];
  return [hidden ? 'restore' : 'dismiss', 'hide'];
}
