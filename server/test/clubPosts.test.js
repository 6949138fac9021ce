import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { MAX_ANSWERS_PER_QUESTION } from '@botam/domain';
import sql from 'sql-template-tag';
import { createMember, findFeedItem, getThread, postAnswer, postQuestion, setThanks } from '../../dev/club.js';
import { startTestSystem } from '../../dev/testSystem.js';
import { createMembers, getIds, joinThread, listNoticeKinds, waitForEvent } from './support/club.js';

const system = await startTestSystem();
after(() => system.stop());

const requestQuestion = (client, fields) =>
  client.post('/questions', { id: randomUUID(), title: 'Вопрос', topic: 'other', ...fields });
const requestAnswer = (client, questionId) =>
  client.post(`/questions/${questionId}/answers`, { id: randomUUID(), body: 'Ответ' });

async function createThread() {
  const [asker, answerer] = await createMembers(system, 'Айгерим', 'Дана');
  return { asker, answerer, questionId: await postQuestion(asker) };
}

test('rejects a question before the rules are accepted', async () => {
  const { body } = await requestQuestion(await system.person({ displayName: 'Дана' }));
  assert.equal(body.error.code, 'club_rules_required');
});

test('rejects an answer from a user without a display name', async () => {
  const { questionId } = await createThread();
  const { body } = await requestAnswer(await system.person({ clubRulesAccepted: true }), questionId);
  assert.equal(body.error.code, 'display_name_required');
});

test('rejects an anonymous question from a banned user with 403', async () => {
  const user = await createMember(system);
  await system.db.run(sql`update users set banned = true where id = ${user.id}`);
  assert.equal((await requestQuestion(user, { anonymous: true })).status, 403);
});

test('names each invalid field of a question', async () => {
  const { body } = await requestQuestion(await createMember(system), { title: ' \n', body: 'а'.repeat(3001) });
  assert.deepEqual(body.error.fields, { title: 'required', body: 'too_long' });
});

test('rejects the 31st question of a day with 429', async () => {
  const user = await createMember(system);
  for (let count = 0; count < 30; count += 1) await postQuestion(user);
  assert.equal((await requestQuestion(user)).status, 429);
});

test('does not overwrite a question when another user reuses its id', async () => {
  const { answerer, questionId } = await createThread();
  const expected = await getThread(answerer, questionId);
  await requestQuestion(answerer, { id: questionId });
  assert.deepEqual(await getThread(answerer, questionId), expected);
});

test('stores and counts a repeated answer once', async () => {
  const { answerer, questionId } = await createThread();
  const id = await postAnswer(answerer, questionId);
  await postAnswer(answerer, questionId, { id });

  assert.deepEqual(getIds(await getThread(answerer, questionId)), [id]);
  assert.equal((await findFeedItem(answerer, questionId)).answerCount, 1);
});

test('counts concurrent answers exactly', async () => {
  const { asker, questionId } = await createThread();
  const answerers = await createMembers(system, 'Аружан', 'Жанар', 'Ольга', 'Инна');
  await Promise.all(answerers.map((answerer) => postAnswer(answerer, questionId)));
  assert.equal((await findFeedItem(asker, questionId)).answerCount, 4);
});

test('rejects an answer to an unknown question with 404', async () => {
  assert.equal((await requestAnswer(await createMember(system), randomUUID())).status, 404);
});

test('rejects an answer once the thread is full', async () => {
  const { answerer, questionId } = await createThread();
  await system.db.run(sql`update questions set answer_count = ${MAX_ANSWERS_PER_QUESTION} where id = ${questionId}`);
  assert.equal((await requestAnswer(answerer, questionId)).body.error.code, 'thread_closed');
});

test('pages a long thread oldest first', async () => {
  const { asker, answerer, questionId } = await createThread();
  const items = await system.db.all(sql`
    insert into answers (id, question_id, user_id, by_asker, anonymous, body, created_at)
    select gen_random_uuid(), ${questionId}, ${answerer.id}, false, false, 'Ответ', ${system.clock.now()}
    from generate_series(1, 130)
    returning id`);

  const firstPage = await getThread(asker, questionId);
  const secondPage = await asker.must.get(`/questions/${questionId}?cursor=${firstPage.nextCursor}`);
  assert.deepEqual([...getIds(firstPage), ...getIds(secondPage)], getIds({ items }));
});

test('emits answer:new with the same fields that the thread returns', async () => {
  const { asker, answerer, questionId } = await createThread();
  const socket = await joinThread(system, asker, questionId);
  await postAnswer(answerer, questionId);

  const { answer } = await waitForEvent(socket, 'answer:new');
  assert.deepEqual((await getThread(asker, questionId)).items, [{ ...answer, thanked: false }]);
});

test('does not let a guest join a thread channel', async () => {
  const { questionId } = await createThread();
  const socket = await system.connect();
  assert.equal(await socket.emitWithAck('join', `thread:${questionId}`), false);
});

test("notifies both the asker and the parent's author of a reply", async () => {
  const { asker, answerer, questionId } = await createThread();
  const replyToId = await postAnswer(answerer, questionId);
  await postAnswer(await createMember(system), questionId, { replyToId });

  assert.deepEqual(await listNoticeKinds(system, asker), ['answer', 'answer']);
  assert.deepEqual(await listNoticeKinds(system, answerer), ['reply']);
});

test('sends one notice for a reply to the asker', async () => {
  const { asker, answerer, questionId } = await createThread();
  await postAnswer(answerer, questionId, { replyToId: await postAnswer(asker, questionId) });
  assert.deepEqual(await listNoticeKinds(system, asker), ['reply']);
});

test('stores a reply to an answer of another thread as a plain answer', async () => {
  const { asker, answerer, questionId } = await createThread();
  const replyToId = await postAnswer(answerer, await postQuestion(asker));
  await postAnswer(asker, questionId, { replyToId });
  assert.equal((await getThread(asker, questionId)).items[0].replyToId, null);
});

test('counts repeated thanks from one user once', async () => {
  const { asker, answerer, questionId } = await createThread();
  const answerId = await postAnswer(answerer, questionId);
  await Promise.all([setThanks(asker, answerId), setThanks(asker, answerId)]);

  const [{ thankCount, thanked }] = (await getThread(asker, questionId)).items;
  assert.deepEqual({ thankCount, thanked }, { thankCount: 1, thanked: true });
});

test('emits the lower count when thanks are withdrawn', async () => {
  const { asker, answerer, questionId } = await createThread();
  const answerId = await postAnswer(answerer, questionId);
  await setThanks(asker, answerId);
  const socket = await joinThread(system, answerer, questionId);
  await setThanks(asker, answerId, false);

  const event = await waitForEvent(socket, 'answer:thanks', ({ thankCount }) => thankCount !== 1);
  assert.deepEqual(event, { questionId, answerId, thankCount: 0 });
});

test("rejects thanks for the user's own answer with 403", async () => {
  const { answerer, questionId } = await createThread();
  const answerId = await postAnswer(answerer, questionId);
  assert.equal((await answerer.put(`/answers/${answerId}/thanks`, { thanked: true })).status, 403);
});

test("lists only the user's own questions and answers", async () => {
  const { asker, answerer, questionId } = await createThread();
  const anonymousId = await postQuestion(answerer, { anonymous: true });
  const answerId = await postAnswer(answerer, questionId);
  await postAnswer(asker, anonymousId);

  assert.deepEqual(getIds(await answerer.must.get('/me/questions')), [anonymousId]);
  assert.deepEqual(getIds(await answerer.must.get('/me/answers')), [answerId]);
});
