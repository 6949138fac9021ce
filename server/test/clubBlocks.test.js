import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MAX_BLOCKS_PER_KIND } from '@botam/domain';
import sql from 'sql-template-tag';
import { findFeedItem, getThread, postAnswer, postQuestion, setBlock, setMembership } from '../../dev/club.js';
import { startTestSystem } from '../../dev/testSystem.js';
import { createMembers, joinThread, listNoticeKinds, waitForEvent } from './support/club.js';

const system = await startTestSystem();
after(() => system.stop());

async function createBlock() {
  const [viewer, blocked] = await createMembers(system, 'Айгерим', 'Дана');
  await setBlock(viewer, 'user', blocked.id);
  return { viewer, blocked };
}

test("hides a blocked user's question from the feed, search and the thread", async () => {
  const { viewer, blocked } = await createBlock();
  const id = await postQuestion(blocked, { title: 'Какой слинг выбрать?' });

  assert.equal(await findFeedItem(viewer, id), undefined);
  assert.equal(await findFeedItem(viewer, id, { search: 'слинг' }), undefined);
  assert.equal((await viewer.get(`/questions/${id}`)).status, 404);
});

test("omits a blocked user's question from the club preview", async () => {
  const { viewer, blocked } = await createBlock();
  await setMembership(viewer, 'astana-esil');
  await postQuestion(blocked, { clubId: 'astana-esil' });
  assert.deepEqual((await viewer.must.get('/me/clubs')).items, [{ id: 'astana-esil', latestTitle: null }]);
});

test('treats a question as unanswered when its only answerer is blocked', async () => {
  const { viewer, blocked } = await createBlock();
  const questionId = await postQuestion(viewer);
  await postAnswer(blocked, questionId);

  assert.deepEqual((await getThread(viewer, questionId)).items, []);
  assert.equal((await findFeedItem(viewer, questionId, { unanswered: true })).answerCount, 0);
});

test("creates no notice for a blocked user's answer", async () => {
  const { viewer, blocked } = await createBlock();
  await postAnswer(blocked, await postQuestion(viewer));
  assert.deepEqual(await listNoticeKinds(system, viewer), []);
});

test("does not emit a blocked user's answer to the blocker", async () => {
  const { viewer, blocked } = await createBlock();
  const questionId = await postQuestion(viewer);
  const viewerSocket = await joinThread(system, viewer, questionId);
  const blockedSocket = await joinThread(system, blocked, questionId);

  await postAnswer(blocked, questionId);
  await waitForEvent(blockedSocket, 'answer:new');
  const expectedId = await postAnswer(viewer, questionId);
  assert.equal((await waitForEvent(viewerSocket, 'answer:new')).answer.id, expectedId);
});

test('accepts a report that arrives after the block of its author', async () => {
  const { viewer, blocked } = await createBlock();
  const report = { targetType: 'question', targetId: await postQuestion(blocked), reason: 'abuse' };
  assert.equal((await viewer.post('/reports', report)).status, 200);
});

test('shows the posts again after unblocking', async () => {
  const { viewer, blocked } = await createBlock();
  const id = await postQuestion(blocked);
  await setBlock(viewer, 'user', blocked.id, false);
  assert.ok(await findFeedItem(viewer, id));
});

test('lists blocked users by name and blocked threads by title', async () => {
  const { viewer, blocked } = await createBlock();
  const questionId = await postQuestion(blocked, { title: 'Очень устала', anonymous: true });
  await setBlock(viewer, 'thread', questionId);

  assert.deepEqual((await viewer.must.get('/me/blocks')).items, [
    { kind: 'thread', id: questionId, label: 'Очень устала' },
    { kind: 'user', id: blocked.id, label: 'Дана' },
  ]);
});

test("rejects a block of the user's own account with 403", async () => {
  const { viewer } = await createBlock();
  assert.equal((await viewer.put(`/me/blocks/user/${viewer.id}`, { blocked: true })).status, 403);
});

test('rejects a block over the limit, so that the block list stays bounded', async () => {
  const [viewer, other] = await createMembers(system, 'Айгерим', 'Дана');
  await system.db.run(sql`
    with blocked as (
      insert into users (email, created_at)
      select gen_random_uuid(), now() from generate_series(1, ${MAX_BLOCKS_PER_KIND})
      returning id
    )
    insert into user_blocks (user_id, target_id, created_at) select ${viewer.id}, id, now() from blocked`);
  const { body } = await viewer.put(`/me/blocks/user/${other.id}`, { blocked: true });

  assert.equal(body.error?.code, 'too_many_records');
});
