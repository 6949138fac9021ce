import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import sql from 'sql-template-tag';
import { findFeedItem, getThread, postAnswer, postQuestion } from '../../dev/club.js';
import { startTestSystem } from '../../dev/testSystem.js';
import { createMembers, getIds, joinThread, listNoticeKinds, waitForEvent } from './support/club.js';
import { addReports } from './support/moderation.js';

const system = await startTestSystem();
after(() => system.stop());

async function createAnsweredThread() {
  const [asker, answerer] = await createMembers(system, 'Айгерим', 'Дана');
  const questionId = await postQuestion(asker, { body: 'Спит только на руках.' });
  return { asker, answerer, questionId, answerId: await postAnswer(answerer, questionId) };
}

test('removes a deleted question from the feed', async () => {
  const { asker, answerer, questionId } = await createAnsweredThread();
  await asker.must.delete(`/questions/${questionId}`);
  assert.equal(await findFeedItem(answerer, questionId), undefined);
});

test('erases the stored text of a deleted question', async () => {
  const { asker, questionId } = await createAnsweredThread();
  await asker.must.delete(`/questions/${questionId}`);

  const row = await system.db.one(sql`select title, body from questions where id = ${questionId}`);
  assert.deepEqual(Object.values(row), ['', '']);
});

test('erases the search words of a deleted question', async () => {
  const [asker] = await createMembers(system, 'Айгерим');
  const questionId = await postQuestion(asker, { title: 'Лактостаз' });
  const countEntries = () => system.db.run(sql`select from question_search_entries where 'лактостаз' = any (words)`);
  assert.equal(await countEntries(), 1);

  await asker.must.delete(`/questions/${questionId}`);
  assert.equal(await countEntries(), 0);
});

test("keeps only other users' answers under a deleted question", async () => {
  const { asker, answerer, questionId, answerId } = await createAnsweredThread();
  await postAnswer(asker, questionId);
  await asker.must.delete(`/questions/${questionId}`);
  assert.deepEqual(getIds(await getThread(answerer, questionId)), [answerId]);
});

test('rejects an answer to a deleted question', async () => {
  const { asker, answerer, questionId } = await createAnsweredThread();
  await asker.must.delete(`/questions/${questionId}`);

  const { body } = await answerer.post(`/questions/${questionId}/answers`, { id: randomUUID(), body: 'Ответ' });
  assert.equal(body.error.code, 'thread_closed');
});

test("does not delete another user's posts", async () => {
  const { asker, answerer, questionId, answerId } = await createAnsweredThread();
  const expected = await getThread(asker, questionId);
  await answerer.delete(`/questions/${questionId}`);
  await asker.delete(`/answers/${answerId}`);
  assert.deepEqual(await getThread(asker, questionId), expected);
});

test('lets a banned user delete an own question', async () => {
  const { asker, questionId } = await createAnsweredThread();
  await system.db.run(sql`update users set banned = true where id = ${asker.id}`);
  await asker.must.delete(`/questions/${questionId}`);
  assert.equal((await getThread(asker, questionId)).question.deleted, true);
});

const ANSWER_REMOVALS = {
  deleted: ({ answerer, answerId }) => answerer.must.delete(`/answers/${answerId}`),
  hidden: ({ answerId }) => addReports(system, { type: 'answer', id: answerId }, 3),
  'erased with its account': ({ answerer }) => answerer.must.delete('/me?erasePosts=true'),
};

for (const [state, removeAnswer] of Object.entries(ANSWER_REMOVALS)) {
  test(`removes an answer that is ${state} from the open thread, the count and the notices`, async () => {
    const thread = await createAnsweredThread();
    const { asker, questionId } = thread;
    const socket = await joinThread(system, asker, questionId);
    await removeAnswer(thread);

    assert.deepEqual(await waitForEvent(socket, 'thread:changed'), { questionId });
    assert.deepEqual((await getThread(asker, questionId)).items, []);
    assert.equal((await findFeedItem(asker, questionId)).answerCount, 0);
    assert.deepEqual(await listNoticeKinds(system, asker), []);
  });
}

test('serves a hidden question through neither the feed, the thread nor the socket', async () => {
  const { answerer, questionId } = await createAnsweredThread();
  await addReports(system, { type: 'question', id: questionId }, 3);
  const socket = await system.connect(answerer);

  assert.equal(await findFeedItem(answerer, questionId), undefined);
  assert.equal((await answerer.get(`/questions/${questionId}`)).status, 404);
  assert.equal(await socket.emitWithAck('join', `thread:${questionId}`), false);
});

test("omits a hidden question's title from the answerer's own answers", async () => {
  const { answerer, questionId } = await createAnsweredThread();
  await addReports(system, { type: 'question', id: questionId }, 3);
  assert.equal((await answerer.must.get('/me/answers')).items[0].questionTitle, null);
});

test("marks a hidden question in its author's list", async () => {
  const { asker, questionId } = await createAnsweredThread();
  await addReports(system, { type: 'question', id: questionId }, 3);
  assert.equal((await asker.must.get('/me/questions')).items[0].hidden, true);
});

test('keeps the posts of a deleted account without an author', async () => {
  const { asker, answerer, questionId } = await createAnsweredThread();
  await asker.must.delete('/me');

  const { body, authorId, authorName } = (await getThread(answerer, questionId)).question;
  assert.deepEqual([body, authorId, authorName], ['Спит только на руках.', null, null]);
});

test("erases a question with its account and keeps other users' answers", async () => {
  const { asker, answerer, questionId, answerId } = await createAnsweredThread();
  await asker.must.delete('/me?erasePosts=true');

  const thread = await getThread(answerer, questionId);
  assert.deepEqual([thread.question.title, thread.question.body, getIds(thread)], ['', '', [answerId]]);
});
