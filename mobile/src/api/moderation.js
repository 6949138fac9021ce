import { recoverFromNotFound } from './recoverFromNotFound.js';

/** Succeeds when the target is already hidden or deleted, because nothing is left to report. */
export const postReport = (http, report) => recoverFromNotFound(http.post('/reports', report), {});

export const fetchModerationQueue = (http) => http.get('/moderation/queue');

export const fetchReportedTarget = (http, { type, id }) => http.get(`/moderation/targets/${type}/${id}`);

export const postDecision = (http, { type, id, textHash }, action) =>
  http.post(`/moderation/targets/${type}/${id}/decisions`, { action, textHash });

/** Returns an image source for a reported photo, which is served to moderators even when hidden. */
export const getReportedPhotoSource = (apiUrl, token, id) => ({
  uri: `${apiUrl}/api/moderation/photos/${id}`,
  headers: { Authorization: `Bearer ${token}` },
});

export const fetchBans = (http, cursor) => http.get('/moderation/bans', { cursor });

export const putBan = (http, userId, reason) => http.put(`/moderation/bans/${userId}`, { reason });

export const deleteBan = (http, userId) => http.delete(`/moderation/bans/${userId}`);

export const fetchModerationLog = (http, cursor) => http.get('/moderation/log', { cursor });
