export const ROOM_ERRORS = {
  room_duplicate: 409,
  room_closed: 409,
  room_not_approved: 409,
  room_not_pending: 409,
  too_many_photos: 409,
  photo_too_large: 413,
  photo_unsupported: 415,
  status_too_soon: 429,
};
