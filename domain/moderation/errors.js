export const MODERATION_ERRORS = {};
