export const MODERATION_ERRORS = { own_post_report: 409 };
