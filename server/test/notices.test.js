import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { DAY_MS, patchProfile } from '@botam/domain';
import sql from 'sql-template-tag';
import { createMember, postAnswer, setBlock } from '../../dev/club.js';
import { addApprovedRoom } from '../../dev/rooms.js';
import { startTestSystem } from '../../dev/testSystem.js';
import { waitForEvent } from './support/club.js';
import { addReports, createAnswerTarget, createQuestionTarget, createReviewTarget } from './support/moderation.js';

const system = await startTestSystem();
after(() => system.stop());

const listNotices = async (client) => (await client.must.get('/notices')).items;
const listNoticeIds = async (client) => (await listNotices(client)).map(({ id }) => id);

async function registerInstall(client, token = randomUUID()) {
  const path = `/push-tokens/${token}`;
  await client.must.put(path, { platform: 'android' });
  return {
    token,
    countUndelivered: async () => (await client.must.get(`${path}/notices`)).items.length,
    acknowledge: (ids) => client.must.post(`${path}/deliveries`, { ids }),
  };
}

/** Returns the client of a user who has one unread 'answer' notice. */
const createNotifiedUser = async () => (await createAnswerTarget(system)).question.author;

test("lists an answer with its question's title and nothing about the answerer", async () => {
  const { question } = await createAnswerTarget(system);
  const [{ id, createdAt, ...notice }] = await listNotices(question.author);
  assert.deepEqual(notice, {
    kind: 'answer',
    targetId: question.id,
    targetTitle: 'Как вы укладываете днём?',
    sourceType: null,
    isRead: false,
  });
});

test("lists an approval with the room's name", async () => {
  const [author, editor] = await Promise.all([system.person(), system.person({ role: 'editor' })]);
  await addApprovedRoom({ author, editor }, { name: 'Вокзал' });

  const [{ kind, targetTitle }] = await listNotices(author);
  assert.deepEqual([kind, targetTitle], ['room_approved', 'Вокзал']);
});

test('lists a hidden post with its type', async () => {
  const target = await createAnswerTarget(system);
  await addReports(system, target, 3);

  const [{ kind, sourceType }] = await listNotices(target.author);
  assert.deepEqual([kind, sourceType], ['post_hidden', 'answer']);
});

const QUESTION_REMOVALS = {
  hidden: (question) => addReports(system, question, 3),
  deleted: (question) => question.author.must.delete(`/questions/${question.id}`),
};
for (const [state, removeQuestion] of Object.entries(QUESTION_REMOVALS)) {
  test(`keeps the notice of a hidden answer when its question is ${state}`, async () => {
    const answer = await createAnswerTarget(system);
    await addReports(system, answer, 3);
    await removeQuestion(answer.question);
    assert.deepEqual(
      (await listNotices(answer.author)).map(({ kind, targetTitle }) => ({ kind, targetTitle })),
      [{ kind: 'post_hidden', targetTitle: null }],
    );
  });
}

test('deletes the notice of a hidden review with the review', async () => {
  const review = await createReviewTarget(system);
  await addReports(system, review, 3);
  await review.author.must.delete(`/rooms/${review.room.id}/reviews/mine`);
  assert.deepEqual(await listNotices(review.author), []);
});

test('omits a notice about an answer whose author was blocked afterwards', async () => {
  const { question, author } = await createAnswerTarget(system);
  await setBlock(question.author, 'user', author.id);
  assert.deepEqual(await listNotices(question.author), []);
});

test("keeps an anonymous asker's reply listed when the asker is blocked by name", async () => {
  const question = await createQuestionTarget(system, { anonymous: true });
  const answerer = await createMember(system);
  await postAnswer(question.author, question.id, { replyToId: await postAnswer(answerer, question.id) });

  await setBlock(answerer, 'user', question.author.id);

  assert.equal((await listNotices(answerer))[0].kind, 'reply');
});

test('emits an event without data to the recipient', async () => {
  const question = await createQuestionTarget(system);
  const socket = await system.connect(question.author);
  await postAnswer(await createMember(system), question.id);
  assert.deepEqual(await waitForEvent(socket, 'notices:changed'), {});
});

test('marks only the given notices as read', async () => {
  const { question, author } = await createAnswerTarget(system);
  const ids = await listNoticeIds(question.author);
  await postAnswer(author, question.id);

  await question.author.must.post('/notices/read', { ids });

  assert.deepEqual(
    (await listNotices(question.author)).map(({ isRead }) => isRead),
    [false, true],
  );
});

test("does not mark another user's notice as read", async () => {
  const [user, otherUser] = await Promise.all([createNotifiedUser(), system.person()]);
  await otherUser.must.post('/notices/read', { ids: await listNoticeIds(user) });
  assert.equal((await listNotices(user))[0].isRead, false);
});

test('offers a notice again until the install acknowledges it', async () => {
  const install = await registerInstall(await createNotifiedUser());
  await install.countUndelivered();
  assert.equal(await install.countUndelivered(), 1);
});

test('tracks delivery per install', async () => {
  const user = await createNotifiedUser();
  const firstInstall = await registerInstall(user);
  const secondInstall = await registerInstall(await system.person({ email: user.email }));

  await firstInstall.acknowledge(await listNoticeIds(user));

  assert.deepEqual([await firstInstall.countUndelivered(), await secondInstall.countUndelivered()], [0, 1]);
});

test('keeps acknowledgements when a session registers its token again', async () => {
  const user = await createNotifiedUser();
  const install = await registerInstall(user);
  await install.acknowledge(await listNoticeIds(user));
  await registerInstall(user, install.token);
  assert.equal(await install.countUndelivered(), 0);
});

test('does not deliver a notice that has been read', async () => {
  const user = await createNotifiedUser();
  const install = await registerInstall(user);
  await user.must.post('/notices/read', { ids: await listNoticeIds(user) });
  assert.equal(await install.countUndelivered(), 0);
});

test('does not deliver after notifyClub is turned off', async () => {
  const user = await createNotifiedUser();
  const install = await registerInstall(user);
  await user.change(patchProfile({ notifyClub: false }));
  assert.equal(await install.countUndelivered(), 0);
});

test('lists but never delivers a notice created while notifyClub was off', async () => {
  const { id, author } = await createQuestionTarget(system, {}, { notifyClub: false });
  const install = await registerInstall(author);
  await postAnswer(await createMember(system), id);
  await author.change(patchProfile({ notifyClub: true }));

  assert.equal((await listNotices(author)).length, 1);
  assert.equal(await install.countUndelivered(), 0);
});

test('deletes the push token on sign-out', async () => {
  const user = await system.person();
  const { token } = await registerInstall(user);
  await user.must.delete('/auth/session');
  assert.equal(await system.db.one(sql`select token from push_tokens where token = ${token}`), undefined);
});

test("ends a user's delivery when another account registers the same token", async () => {
  const question = await createQuestionTarget(system);
  const { token } = await registerInstall(question.author);
  const nextInstall = await registerInstall(await system.person(), token);

  await postAnswer(await createMember(system), question.id);

  assert.equal(await nextInstall.countUndelivered(), 0);
  assert.equal((await question.author.get(`/push-tokens/${token}/notices`)).status, 404);
});

test('keeps one token per session under concurrent registrations', async () => {
  const user = await system.person();
  const installs = await Promise.all([registerInstall(user), registerInstall(user)]);
  const replies = await Promise.all(installs.map(({ token }) => user.get(`/push-tokens/${token}/notices`)));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 404]);
});

test('deletes only the notices older than 90 days during clean-up', async () => {
  const { question, author } = await createAnswerTarget(system);
  system.clock.advance(2 * DAY_MS);
  await postAnswer(author, question.id);
  const [newerId] = await listNoticeIds(question.author);
  system.clock.advance(89 * DAY_MS);

  await system.server.cleanUp();

  assert.deepEqual(await listNoticeIds(question.author), [newerId]);
});
