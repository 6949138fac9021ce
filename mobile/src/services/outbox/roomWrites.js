export const ROOM_WRITES = {};
