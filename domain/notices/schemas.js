import * as z from 'zod';

/** The API lists and delivers only this many of a user's newest notices. */
export const MAX_LISTED_NOTICES = 100;

export const noticeIdsSchema = z.strictObject({ ids: z.array(z.int().positive()).min(1).max(MAX_LISTED_NOTICES) });

export const pushRegistrationSchema = z.strictObject({ platform: z.enum(['ios', 'android', 'web']) });
