export const ROOM_ADMIN_ERRORS = { room_edit_conflict: 409 };
