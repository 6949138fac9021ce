import { randomUUID } from 'node:crypto';
import { applyChanges, createChecklistFromTemplate, estimatePayments, saveCalculation } from '@botam/domain';
import { EMPLOYEE_INPUTS } from '@botam/domain/test/support/paymentInputs.js';
import { createAnswer } from './clubDevice.js';
import { addNoticeRoutes } from './noticeRoutes.js';
import { buildListedRoom, createRoomsDevice, PROFILE } from './rooms.js';

const CREATED_AT = '2027-01-07T06:00:00.000Z';
const AUTHOR = { authorId: randomUUID(), authorName: 'Мадина' };

export const CLUB_ID = PROFILE.birthDate.slice(0, 7);
export const CHECKLIST_ID = randomUUID();
export const CALCULATION_ID = randomUUID();

export const PAYMENT_INPUTS = {
  ...EMPLOYEE_INPUTS,
  date: PROFILE.birthDate,
};

export const ROOM = buildListedRoom({ source: 'osm', photos: [{ id: randomUUID(), isOwn: false }] });

export const REVIEW = {
  ...AUTHOR,
  id: randomUUID(),
  roomId: ROOM.id,
  roomName: ROOM.name,
  stars: 5,
  text: 'Чисто и тихо',
  createdAt: CREATED_AT,
};

export const QUESTION = {
  ...AUTHOR,
  id: randomUUID(),
  title: 'Как укладываете?',
  topic: 'sleep',
  answerCount: 1,
  createdAt: CREATED_AT,
};

export const ANSWER = createAnswer();

export const BLOCK = { id: randomUUID(), kind: 'user', label: 'Жанар' };

export const REPORTED_POST = {
  type: 'answer',
  id: ANSWER.id,
  text: ANSWER.body,
  hidden: false,
  parentId: QUESTION.id,
  parentTitle: QUESTION.title,
  author: { id: ANSWER.authorId, displayName: ANSWER.authorName, role: 'mother', banned: false },
  reasons: [{ reason: 'abuse', count: 1 }],
  firstReportedAt: CREATED_AT,
  earlierTexts: [],
};

const LIST_ITEMS_BY_PATH = {
  '/questions': QUESTION,
  '/me/questions': QUESTION,
  '/me/clubs': { id: CLUB_ID, latestTitle: QUESTION.title },
  '/me/blocks': BLOCK,
  '/me/rooms': ROOM,
  '/me/reviews': REVIEW,
  '/moderation/queue': REPORTED_POST,
};

/** The device of a moderator with a two-month-old baby, whose account and server have data for every screen. */
export function createPopulatedDevice() {
  const device = createRoomsDevice({ user: { ...PROFILE, role: 'moderator' }, rooms: [ROOM], reviews: [REVIEW] });
  const { server, account, library, clock } = device;

  for (const [path, item] of Object.entries(LIST_ITEMS_BY_PATH)) {
    server.addRoute(`GET ${path}`, () => ({ items: [item], nextCursor: null }));
  }
  server.addRoute('GET /questions/:id', () => ({ question: QUESTION, items: [ANSWER], nextCursor: null }));
  server.addRoute('GET /moderation/targets/:type/:id', () => REPORTED_POST);
  const addNotice = addNoticeRoutes(device);
  addNotice({ targetTitle: QUESTION.title });

  const now = clock.now();
  const [template] = library['checklist-templates'];
  const result = estimatePayments(PAYMENT_INPUTS, library['rule-sets']);
  account.snapshot = applyChanges(account.snapshot, [
    ...createChecklistFromTemplate(CHECKLIST_ID, template, { language: 'ru', now, newId: randomUUID }),
    saveCalculation(CALCULATION_ID, { inputs: PAYMENT_INPUTS, result }, now),
  ]);
  return device;
}
