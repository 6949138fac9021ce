export const ROOM_ERRORS = {};
