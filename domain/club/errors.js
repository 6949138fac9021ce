export const CLUB_ERRORS = {};
