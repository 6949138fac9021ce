export const MODERATION_ERRORS = { own_post_report: 409, target_changed: 409, staff_ban: 409 };
