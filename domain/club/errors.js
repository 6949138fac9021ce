export const CLUB_ERRORS = { club_rules_required: 409, thread_closed: 409 };
