import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import {
  createMember,
  findFeedItem,
  getThread,
  postAnswer,
  postQuestion,
  setBlock,
  setMembership,
  setThanks,
} from '../../dev/club.js';
import { startTestSystem } from '../../dev/testSystem.js';
import { createMembers, joinThread, listNoticeKinds, waitForEvent } from './support/club.js';

const system = await startTestSystem();
after(() => system.stop());

const ASKER_NAME = 'Гүлмира';

/** An anonymous question with the reader's answer and the asker's reply. */
async function createAnonymousThread() {
  const [asker, reader] = await createMembers(system, ASKER_NAME, 'Дана');
  const questionId = await postQuestion(asker, { anonymous: true });
  const answerId = await postAnswer(reader, questionId);
  const replyId = await postAnswer(asker, questionId, { replyToId: answerId });
  await setThanks(asker, answerId);
  return { asker, reader, questionId, answerId, replyId };
}

const getReaderView = async ({ reader, questionId }) => ({
  feedItem: await findFeedItem(reader, questionId),
  searchItem: await findFeedItem(reader, questionId, { search: 'укладываете' }),
  thread: await getThread(reader, questionId),
  ownAnswers: await reader.must.get('/me/answers'),
  notices: await reader.must.get('/notices'),
});

test('sends another user no trace of an anonymous asker in any response, socket event or notice', async () => {
  const [asker, reader] = await createMembers(system, ASKER_NAME, 'Дана');
  const clubId = 'almaty-almaly';
  const pushPath = `/push-tokens/${randomUUID()}`;
  const responses = [];
  async function recordResponse(method, path, requestBody) {
    const { status, headers, body } = await reader[method](path, requestBody);
    assert.ok(status < 300, `${method} ${path} returned ${status}`);
    responses.push({ headers: [...headers], body });
  }

  await recordResponse('put', pushPath, { platform: 'android' });
  await recordResponse('put', `/me/clubs/${clubId}`, { joined: true });
  await setMembership(asker, clubId);
  const questionId = await postQuestion(asker, { anonymous: true, clubId });
  const socket = await joinThread(system, reader, questionId);
  await recordResponse('get', '/questions?unanswered=true');

  const answerId = randomUUID();
  await recordResponse('post', `/questions/${questionId}/answers`, { id: answerId, body: 'Держитесь' });
  await setThanks(asker, answerId);
  const replyId = await postAnswer(asker, questionId, { replyToId: answerId });
  const moderator = await createMember(system, { role: 'moderator' });
  const lastId = await postAnswer(moderator, questionId, { replyToId: replyId });
  await recordResponse('put', `/answers/${replyId}/thanks`, { thanked: true });
  await recordResponse('post', '/reports', { targetType: 'answer', targetId: replyId, reason: 'spam' });
  await waitForEvent(socket, 'answer:new', ({ answer }) => answer.id === replyId);
  await waitForEvent(socket, 'answer:new', ({ answer }) => answer.id === lastId);

  const feedPaths = ['', `?clubId=${clubId}`, '?topic=sleep', '?search=днём', `/${questionId}`];
  for (const path of feedPaths) await recordResponse('get', `/questions${path}`);
  for (const path of ['', '/clubs', '/questions', '/answers']) await recordResponse('get', `/me${path}`);
  for (const path of ['/notices', `${pushPath}/notices`]) await recordResponse('get', path);
  await recordResponse('put', `/me/blocks/thread/${questionId}`, { blocked: true });
  await recordResponse('get', '/me/blocks');
  await recordResponse('delete', `/answers/${replyId}`);

  const recording = JSON.stringify([responses, socket.heard]);
  assert.ok(recording.includes('"kind":"reply"'), 'the recording has no reply notice');
  const traces = [asker.id, asker.email, ASKER_NAME].filter((value) => recording.includes(value));
  assert.deepEqual(traces, []);
});

test("shows the asker's reply as anonymous to a moderator who opens the thread", async () => {
  const { questionId } = await createAnonymousThread();
  const { question, items } = await getThread(await createMember(system, { role: 'moderator' }), questionId);

  for (const { anonymous, authorId, authorName } of [question, items.at(-1)]) {
    assert.deepEqual([anonymous, authorId, authorName], [true, null, null]);
  }
});

const UNOBSERVABLE_ACTIONS = {
  'the reader blocks the asker by name': ({ asker, reader }) => setBlock(reader, 'user', asker.id),
  'the asker blocks the reader': ({ asker, reader }) => setBlock(asker, 'user', reader.id),
  'the asker deletes the account': ({ asker }) => asker.must.delete('/me'),
};

for (const [description, runAction] of Object.entries(UNOBSERVABLE_ACTIONS)) {
  test(`returns an anonymous thread unchanged after ${description}`, async () => {
    const thread = await createAnonymousThread();
    const expected = await getReaderView(thread);
    await runAction(thread);
    assert.deepEqual(await getReaderView(thread), expected);
  });
}

test("delivers the asker's reply to a reader who has blocked the asker by name", async () => {
  const { asker, reader, questionId, answerId } = await createAnonymousThread();
  await setBlock(reader, 'user', asker.id);
  const socket = await joinThread(system, reader, questionId);
  const replyId = await postAnswer(asker, questionId, { replyToId: answerId });

  await waitForEvent(socket, 'answer:new', ({ answer }) => answer.id === replyId);
  assert.deepEqual(await listNoticeKinds(system, reader), ['reply', 'reply']);
});

test('accepts thanks for the asker from a reader who has blocked the asker by name', async () => {
  const { asker, reader, replyId } = await createAnonymousThread();
  await setBlock(reader, 'user', asker.id);
  assert.equal((await reader.put(`/answers/${replyId}/thanks`, { thanked: true })).status, 200);
});

test('accepts an answer from a reader whom the asker has blocked', async () => {
  const { asker, reader, questionId } = await createAnonymousThread();
  await setBlock(asker, 'user', reader.id);
  const { status } = await reader.post(`/questions/${questionId}/answers`, { id: randomUUID(), body: 'Ответ' });
  assert.equal(status, 200);
});

test("hides only the blocked thread and none of the asker's other questions", async () => {
  const { asker, reader, questionId } = await createAnonymousThread();
  const otherIds = [await postQuestion(asker), await postQuestion(asker, { anonymous: true })];
  await setBlock(reader, 'thread', questionId);

  assert.equal(await findFeedItem(reader, questionId), undefined);
  for (const id of otherIds) assert.ok(await findFeedItem(reader, id));
});
