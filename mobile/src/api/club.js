import { recoverFromNotFound } from './recoverFromNotFound.js';

const UNAVAILABLE_THREAD = { question: null, items: [], nextCursor: null };

export const fetchQuestions = (http, filters, cursor) => http.get('/questions', { ...filters, cursor });

/** Returns `question: null` for a hidden, blocked or unknown thread, so that the result replaces the cached text. */
export const fetchThread = (http, questionId, cursor) =>
  recoverFromNotFound(http.get(`/questions/${encodeURIComponent(questionId)}`, { cursor }), UNAVAILABLE_THREAD);

export const fetchOwnQuestions = (http, cursor) => http.get('/me/questions', { cursor });

export const fetchOwnAnswers = (http, cursor) => http.get('/me/answers', { cursor });

export const fetchClubs = (http) => http.get('/me/clubs');

export const fetchBlocks = (http) => http.get('/me/blocks');

export const postQuestion = (http, { id, title, body, topic, clubId, anonymous }) =>
  http.post('/questions', { id, title, body, topic, clubId, anonymous });

export const postAnswer = (http, { id, questionId, body, replyToId }) =>
  http.post(`/questions/${questionId}/answers`, { id, body, replyToId });

export const deleteQuestion = (http, { questionId }) => http.delete(`/questions/${questionId}`);

export const deleteAnswer = (http, { answerId }) => http.delete(`/answers/${answerId}`);

/** Succeeds when the answer no longer exists, because the user could do nothing about that failure. */
export const putThanks = (http, { answerId, thanked }) =>
  recoverFromNotFound(http.put(`/answers/${answerId}/thanks`, { thanked }), {});

export const putMembership = (http, { clubId, joined }) => http.put(`/me/clubs/${clubId}`, { joined });

export const putBlock = (http, { kind, id, blocked }) => http.put(`/me/blocks/${kind}/${id}`, { blocked });
