import { roundPosition } from '@botam/domain';

const UPLOAD_TIMEOUT_MS = 120_000;

/** `area` is `{ districtId }` or `{ lat, lng }`. A position is rounded here, so no caller can send an exact one. */
export const fetchRooms = (http, { filters, ...area }) =>
  http.get('/rooms', { ...(area.districtId ? area : roundPosition(area)), filters: filters?.join(',') });

export const fetchRoom = (http, id) => http.get(`/rooms/${encodeURIComponent(id)}`);
export const fetchOwnRooms = (http) => http.get('/me/rooms');
export const postRoom = (http, room) => http.post('/rooms', room);
export const deleteRoom = (http, id) => http.delete(`/rooms/${id}`);

export const postRoomStatus = (http, roomId, report) => http.post(`/rooms/${roomId}/status`, report);

export const fetchReviews = (http, roomId, cursor) => http.get(`/rooms/${roomId}/reviews`, { cursor });
export const fetchOwnReviews = (http) => http.get('/me/reviews');
export const postReview = (http, roomId, review) => http.post(`/rooms/${roomId}/reviews`, review);
export const deleteReview = (http, roomId) => http.delete(`/rooms/${roomId}/reviews/mine`);

export function postPhoto(http, roomId, part) {
  const form = new FormData();
  form.append('photo', part);
  return http.post(`/rooms/${roomId}/photos`, form, { timeout: UPLOAD_TIMEOUT_MS });
}

export const deletePhoto = (http, id) => http.delete(`/photos/${id}`);

/** `size` is 'thumbnail' or 'full'. */
export const getPhotoUrl = (apiUrl, id, size) => `${apiUrl}/api/photos/${id}/${size}`;
