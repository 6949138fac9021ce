import { randomUUID } from 'node:crypto';
import { CONTENT_KINDS } from '@botam/domain';
import { SIGN_OFF } from '@botam/server/test/support/content.js';
import { buildImportUpload } from '../../../dev/roomImports.js';
import { buildPhotoUpload, buildRoom, DOWNTOWN_ALMATY } from '../../../dev/rooms.js';
import { TODAY } from '../../../dev/standIns/testClock.js';
import { JPEG_BYTES } from './populatedDatabase.js';
import { buildPrivateRecords } from './privateRecords.js';

export const ROLES = ['guest', 'mother', 'banned', 'moderator', 'editor'];

// The expected status for each of ROLES, in that order. OK is any 2xx.
export const OK = 'ok';
const EVERYONE = [OK, OK, OK, OK, OK];
const SIGNED_IN = [401, OK, OK, OK, OK];
const NOT_BANNED = [401, OK, 403, OK, OK];
const MODERATOR = [401, 403, 403, OK, 403];
const EDITOR = [401, 403, 403, 403, OK];

const listRoomRows = ({ roomId, pendingRoomId, photoId }) => [
  ['GET /rooms', EVERYONE, { query: DOWNTOWN_ALMATY }],
  ['GET /rooms/:id', EVERYONE, { params: { id: roomId } }],
  ['GET /rooms/:id', [404, 404, 404, 404, OK], { params: { id: pendingRoomId } }],
  ['GET /rooms/:id/reviews', EVERYONE, { params: { id: roomId } }],
  ['GET /photos/:id/:size', EVERYONE, { params: { id: photoId, size: 'full' } }],
  ['GET /me/rooms', SIGNED_IN],
  ['GET /me/reviews', SIGNED_IN],
  ['POST /rooms', NOT_BANNED, { body: buildRoom({ confirmedNotDuplicate: true, amenities: ['sink'], hours: '24/7' }) }],
  ['POST /rooms/:id/status', NOT_BANNED, { params: { id: roomId }, body: { value: 'free', ageMs: 0 } }],
  ['POST /rooms/:id/reviews', NOT_BANNED, { params: { id: roomId }, body: { stars: 4, text: 'Тепло' } }],
  ['POST /rooms/:id/photos', NOT_BANNED, { params: { id: roomId }, body: buildPhotoUpload(JPEG_BYTES) }],
  ['DELETE /rooms/:id/reviews/mine', SIGNED_IN, { params: { id: roomId } }],
  ['DELETE /photos/:id', SIGNED_IN, { params: { id: photoId } }],
  ['DELETE /rooms/:id', [401, 404, 404, 404, 403], { params: { id: pendingRoomId } }],
];

const listClubRows = ({ questionId, hiddenQuestionId, answerId, otherUserId }) => [
  ['GET /questions', SIGNED_IN, { query: { search: 'днём' } }],
  ['GET /questions/:id', SIGNED_IN, { params: { id: questionId } }],
  ['GET /questions/:id', [401, 404, 404, 404, 404], { params: { id: hiddenQuestionId } }],
  ...['questions', 'answers', 'clubs', 'blocks'].map((name) => [`GET /me/${name}`, SIGNED_IN]),
  ['POST /questions', NOT_BANNED, { body: { id: randomUUID(), title: 'Сон', body: '', topic: 'sleep', clubId: null } }],
  [
    'POST /questions/:id/answers',
    NOT_BANNED,
    { params: { id: questionId }, body: { id: randomUUID(), body: 'Да', replyToId: answerId } },
  ],
  ['PUT /answers/:id/thanks', NOT_BANNED, { params: { id: answerId }, body: { thanked: true } }],
  ['PUT /me/clubs/:id', SIGNED_IN, { params: { id: 'almaty-almaly' }, body: { joined: true } }],
  ['PUT /me/blocks/:kind/:id', SIGNED_IN, { params: { kind: 'user', id: otherUserId }, body: { blocked: true } }],
  ['DELETE /answers/:id', SIGNED_IN, { params: { id: answerId } }],
  ['DELETE /questions/:id', SIGNED_IN, { params: { id: questionId } }],
];

function listModerationRows({ questionId, textHash, photoId, otherUserId }) {
  const target = { type: 'question', id: questionId };
  const pushToken = { token: randomUUID() };
  return [
    ['POST /reports', NOT_BANNED, { body: { targetType: 'question', targetId: questionId, reason: 'spam', note: '' } }],
    ...['queue', 'log', 'bans'].map((name) => [`GET /moderation/${name}`, MODERATOR]),
    ['GET /moderation/targets/:type/:id', MODERATOR, { params: target }],
    ['GET /moderation/photos/:id', MODERATOR, { params: { id: photoId } }],
    [
      'POST /moderation/targets/:type/:id/decisions',
      MODERATOR,
      { params: target, body: { action: 'dismiss', textHash } },
    ],
    ['PUT /moderation/bans/:id', MODERATOR, { params: { id: otherUserId }, body: { reason: 'spam' } }],
    ['DELETE /moderation/bans/:id', MODERATOR, { params: { id: otherUserId } }],
    ['GET /notices', SIGNED_IN],
    ['POST /notices/read', SIGNED_IN, { body: { ids: [1, 2, 3] } }],
    ['PUT /push-tokens/:token', SIGNED_IN, { params: pushToken, body: { platform: 'ios' } }],
    ['GET /push-tokens/:token/notices', SIGNED_IN, { params: pushToken }],
    ['POST /push-tokens/:token/deliveries', SIGNED_IN, { params: pushToken, body: { ids: [1] } }],
  ];
}

function listContentRows(kind, { id, otherData }) {
  const path = `/console/${kind}`;
  const params = { id };
  const signOffRows = [
    ['POST /console/recipes/:id/sign-off', EDITOR, { params, body: { version: 3, signOff: SIGN_OFF } }],
  ];
  const version = kind === 'recipes' ? 4 : 3;
  return [
    [`GET /${kind}`, EVERYONE],
    [`GET ${path}`, EDITOR],
    [`GET ${path}/:id`, EDITOR, { params }],
    [`GET ${path}/:id/history`, EDITOR, { params }],
    [`GET ${path}/:id/versions/:version`, EDITOR, { params: { id, version: 1 } }],
    [`PUT ${path}/:id`, EDITOR, { params, body: { version: 1, data: otherData } }],
    [`POST ${path}/:id/restore`, EDITOR, { params, body: { version: 2, sourceVersion: 1 } }],
    [`POST ${path}`, EDITOR, { body: { data: otherData } }],
    ...(kind === 'recipes' ? signOffRows : []),
    [`POST ${path}/:id/publish`, EDITOR, { params, body: { version } }],
    [`POST ${path}/publish`, EDITOR, { body: { items: [{ id, version }] } }],
    [`POST ${path}/:id/withdraw`, EDITOR, { params }],
    // An item that has been published cannot be deleted.
    [`DELETE ${path}/:id`, [401, 403, 403, 403, 409], { params }],
  ];
}

function listConsoleRoomRows({ roomId, pendingRoomId, photoId, problemId }) {
  const params = { id: pendingRoomId };
  const upload = buildImportUpload('name,lat,lng\nВокзал,43.27,76.94');
  return [
    ...['overview', 'rooms', 'room-problems'].map((name) => [`GET /console/${name}`, EDITOR]),
    ['GET /console/rooms/:id', EDITOR, { params }],
    ['PUT /console/rooms/:id', EDITOR, { params, body: buildRoom({ position: DOWNTOWN_ALMATY, version: 1 }) }],
    ['POST /console/rooms/:id/reject', EDITOR, { params, body: { reason: 'Нет такой комнаты' } }],
    ...['approve', 'close', 'reopen'].map((action) => [`POST /console/rooms/:id/${action}`, EDITOR, { params }]),
    ['POST /console/rooms/:id/merge', EDITOR, { params, body: { targetId: roomId } }],
    ['DELETE /console/room-photos/:id', EDITOR, { params: { id: photoId } }],
    ['POST /console/room-problems/:id/resolve', EDITOR, { params: { id: problemId }, body: { state: 'dismissed' } }],
    ['POST /console/room-imports/preview', EDITOR, { body: upload }],
    ['POST /console/room-imports', EDITOR, { body: upload }],
  ];
}

/**
 * Returns `[route, expectedStatuses, request]` for every route, aimed at the owner's rows in the populated database.
 * The rows depend on their order: later ones use what earlier ones change, and the last ends the account.
 */
export const listRouteRows = (ids) => [
  ['GET /health', EVERYONE],
  ['GET /library', EVERYONE],
  ['GET /rule-sets/:year', [404, 404, 404, 404, 404], { params: { year: 2020 } }],
  ['GET /auth/methods', EVERYONE],
  ['POST /auth/code', EVERYONE, { body: { email: 'new@botam.test', language: 'kk' } }],
  ['POST /auth/session', [400, 400, 400, 400, 400], { body: { phone: '+77011234567', code: '000000' } }],
  ['GET /me', SIGNED_IN],
  ...listRoomRows(ids),
  ...listClubRows(ids),
  ...listModerationRows(ids),
  ...Object.keys(CONTENT_KINDS).flatMap((kind) => listContentRows(kind, ids.drafts[kind])),
  ...listConsoleRoomRows(ids),
  ['POST /me/changes', SIGNED_IN, { body: { changes: buildPrivateRecords(new Date(TODAY)) } }],
  ['DELETE /auth/session', SIGNED_IN],
  ['DELETE /me', SIGNED_IN, { query: { erasePosts: true } }],
];

export function sendRequest(client, route, { params, query, body, headers } = {}) {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/:(\w+)/g, (placeholder, name) => encodeURIComponent(params[name]));
  return client[method.toLowerCase()](`${path}?${new URLSearchParams(query)}`, body, headers);
}
