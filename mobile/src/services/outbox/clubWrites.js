export const CLUB_WRITES = {};
