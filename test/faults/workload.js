import { randomUUID } from 'node:crypto';
import { patchRecord, removeRecord } from '@botam/domain';
import sql from 'sql-template-tag';
import { buildRoom } from '../../dev/rooms.js';
import { buildChecklist, buildChecklistItem } from '../system/support/privateRecords.js';

// Each write adds exactly one outbox entry, and updates `user.expected`: the user's rows as { '<table> <id>': text }.

const findLastId = (user, table) =>
  Object.keys(user.expected)
    .findLast((key) => key.startsWith(`${table} `))
    ?.split(' ')[1];

function addItem({ records }, user, text) {
  const changes = [];
  if (!user.checklistId) {
    user.checklistId = randomUUID();
    changes.push(buildChecklist(user.checklistId, text, new Date(0)));
  }
  const id = randomUUID();
  user.expected[`checklist_items ${id}`] = text;
  return records.change([...changes, buildChecklistItem(id, user.checklistId, text)]);
}

function renameItem(account, user, text) {
  const id = findLastId(user, 'checklist_items');
  if (!id) return addItem(account, user, text);
  user.expected[`checklist_items ${id}`] = text;
  return account.records.change([patchRecord('checklistItems', id, { text })]);
}

function removeItem(account, user, text) {
  const id = findLastId(user, 'checklist_items');
  if (!id) return addItem(account, user, text);
  delete user.expected[`checklist_items ${id}`];
  return account.records.change([removeRecord('checklistItems', id)]);
}

function addQuestion({ outbox }, user, title) {
  const id = randomUUID();
  user.expected[`questions ${id}`] = title;
  return outbox.add('question', { id, title, body: '', topic: 'sleep', clubId: null, anonymous: false });
}

function addAnswer(account, user, body) {
  const questionId = findLastId(user, 'questions');
  if (!questionId) return addQuestion(account, user, body);
  const id = randomUUID();
  user.expected[`answers ${id}`] = body;
  return account.outbox.add('answer', { id, questionId, body, replyToId: null });
}

function saveReview({ outbox }, user, text) {
  user.expected[`reviews ${user.roomId}`] = text;
  return outbox.add('review', { roomId: user.roomId, stars: 4, text });
}

async function addRoom({ outbox }, user, name) {
  const { id: roomId, ...fields } = buildRoom({ name, confirmedNotDuplicate: true });
  user.expected[`rooms ${roomId}`] = name;
  user.roomEntryId = await outbox.add('room', { roomId, ...fields });
}

function addPhoto(account, user, text) {
  const roomId = findLastId(user, 'rooms');
  if (!roomId || `photos ${roomId}` in user.expected) return addRoom(account, user, text);
  user.expected[`photos ${roomId}`] = '1';
  return account.outbox.add('photo', { roomId, photoKey: text }, { dependsOn: user.roomEntryId });
}

/** A write is listed more than once to make it more frequent. */
export const WRITES = [
  ...[addItem, addItem, addItem, renameItem, renameItem, removeItem],
  ...[addQuestion, addAnswer, addAnswer, addAnswer, saveReview, addPhoto],
];

/** Returns the user's rows in the shape of `user.expected`. */
export async function readActualRows(db, userId) {
  const rows = await db.all(sql`
    select 'checklist_items ' || id as key, text from checklist_items where user_id = ${userId}
    union all select 'questions ' || id, title from questions where user_id = ${userId}
    union all select 'answers ' || id, body from answers where user_id = ${userId}
    union all select 'reviews ' || room_id, text from reviews where user_id = ${userId}
    union all select 'rooms ' || id, name from rooms where created_by = ${userId}
    union all select 'photos ' || room_id, count(*)::text from photos where user_id = ${userId} group by room_id`);
  return Object.fromEntries(rows.map(({ key, text }) => [key, text]));
}
