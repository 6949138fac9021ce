import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { MAX_REPORTS_PER_DAY } from '@botam/domain';
import sql from 'sql-template-tag';
import { setBlock } from '../../dev/club.js';
import { banUser, getReportedTarget, postDecision, postReport } from '../../dev/moderation.js';
import { addPendingRoom } from '../../dev/rooms.js';
import { startTestSystem } from '../../dev/testSystem.js';
import {
  addReports,
  createAnswerTarget,
  createPhotoTarget,
  createQuestionTarget,
  createReviewTarget,
} from './support/moderation.js';
import { createRoom } from './support/rooms.js';

const system = await startTestSystem();
after(() => system.stop());
const moderator = await system.person({ role: 'moderator' });

const isHidden = async (target) => (await getReportedTarget(moderator, target)).hidden;
const getReportCount = async (target) => (await getReportedTarget(moderator, target)).reportCount;
const tryReport = (client, { type, id }, reason = 'other') =>
  client.post('/reports', { targetType: type, targetId: id, reason });
const createRoomTarget = async () => ({ type: 'room', id: (await createRoom(system)).id });
const listStoredReports = ({ id }) =>
  system.db.all(sql`select reason, note from reports where target_id = ${id} order by reason`);

async function createRestoredReview() {
  const target = await createReviewTarget(system);
  await addReports(system, target, 3);
  await postDecision(moderator, target, 'restore');
  return target;
}

const TARGET_FACTORIES = {
  question: createQuestionTarget,
  answer: createAnswerTarget,
  review: createReviewTarget,
  photo: createPhotoTarget,
};

for (const [type, createTarget] of Object.entries(TARGET_FACTORIES)) {
  test(`hides the ${type} after concurrent reports by three users`, async () => {
    const target = await createTarget(system);
    await addReports(system, target, 3);
    assert.equal(await isHidden(target), true);
  });
}

test('keeps a post visible after reports by two users', async () => {
  const target = await createQuestionTarget(system);
  await addReports(system, target, 2);
  assert.equal(await isHidden(target), false);
});

test('counts three reports by one user as one', async () => {
  const [target, reporter] = await Promise.all([createQuestionTarget(system), system.person()]);
  await Promise.all(['spam', 'abuse', 'who_code'].map((reason) => postReport(reporter, target, reason)));

  const { reportCount, hidden } = await getReportedTarget(moderator, target);
  assert.deepEqual({ reportCount, hidden }, { reportCount: 1, hidden: false });
});

test('does not count the report of a user who was banned afterwards', async () => {
  const target = await createQuestionTarget(system);
  const [reporter] = await addReports(system, target, 2);
  await banUser(moderator, reporter);
  await addReports(system, target, 1);
  assert.equal(await isHidden(target), false);
});

test('does not count the report of a deleted account', async () => {
  const target = await createQuestionTarget(system);
  const [reporter] = await addReports(system, target, 2);
  await reporter.must.delete('/me');
  await addReports(system, target, 1);
  assert.equal(await isHidden(target), false);
});

test('accepts 10 reports a day and rejects the 11th with 429', async () => {
  const [target, reporter] = await Promise.all([createQuestionTarget(system), system.person()]);
  for (let index = 0; index < MAX_REPORTS_PER_DAY; index += 1) await postReport(reporter, target);
  assert.equal((await tryReport(reporter, target)).status, 429);
});

test('does not hide restored text again', async () => {
  const target = await createRestoredReview();
  await addReports(system, target, 3);
  assert.equal(await isHidden(target), false);
});

test('hides a restored review again after its text is edited', async () => {
  const target = await createRestoredReview();
  await target.saveReview({ text: 'Купите у меня коляску.' });
  await addReports(system, target, 3);
  assert.equal(await isHidden(target), true);
});

test('does not treat an edit of the stars as new text', async () => {
  const target = await createRestoredReview();
  await target.saveReview({ stars: 2 });
  await addReports(system, target, 3);
  assert.equal(await isHidden(target), false);
});

test('ignores a repeat of a dismissed report', async () => {
  const target = await createQuestionTarget(system);
  const [reporter] = await addReports(system, target, 1, 'spam');
  await postDecision(moderator, target, 'dismiss');
  await postReport(reporter, target, 'spam');
  assert.equal(await getReportCount(target), 0);
});

test('queues a new reason from a reporter whose report was dismissed', async () => {
  const target = await createQuestionTarget(system);
  const [reporter] = await addReports(system, target, 1, 'spam');
  await postDecision(moderator, target, 'dismiss');
  await postReport(reporter, target, 'at_risk');
  assert.equal(await getReportCount(target), 1);
});

test('replies to a report on an anonymous question with the revision only', async () => {
  const [target, reporter] = await Promise.all([createQuestionTarget(system, { anonymous: true }), system.person()]);
  assert.deepEqual(await postReport(reporter, target), { revision: 1 });
});

test('accepts a report on an anonymous question by a user whom the reporter has blocked', async () => {
  const [target, reporter] = await Promise.all([createQuestionTarget(system, { anonymous: true }), system.person()]);
  await setBlock(reporter, 'user', target.author.id);
  assert.equal((await tryReport(reporter, target)).status, 200);
});

test('answers 404 for an unknown post', async () => {
  assert.equal((await tryReport(await system.person(), { type: 'answer', id: randomUUID() })).status, 404);
});

test('answers 404 for a hidden post', async () => {
  const target = await createQuestionTarget(system);
  await addReports(system, target, 3);
  assert.equal((await tryReport(await system.person(), target)).status, 404);
});

test("answers 404 for another user's pending room", async () => {
  const { id } = await addPendingRoom(await system.person());
  assert.equal((await tryReport(await system.person(), { type: 'room', id })).status, 404);
});

test("rejects a report on the user's own post", async () => {
  const target = await createQuestionTarget(system);
  assert.equal((await tryReport(target.author, target)).body.error.code, 'own_post_report');
});

test('keeps a room visible after reports by three users', async () => {
  const target = await createRoomTarget();
  await addReports(system, target, 3, 'room_closed');
  assert.equal((await system.guest.get(`/rooms/${target.id}`)).status, 200);
});

test('stores one room problem per reason, and keeps its note on a repeat without one', async () => {
  const [target, reporter] = await Promise.all([createRoomTarget(), system.person()]);
  await postReport(reporter, target, 'wrong_hours', 'До 20:00');
  await postReport(reporter, target, 'wrong_hours');
  await postReport(reporter, target, 'duplicate');

  assert.deepEqual(await listStoredReports(target), [
    { reason: 'duplicate', note: '' },
    { reason: 'wrong_hours', note: 'До 20:00' },
  ]);
});

test("erases a room problem's note with the reporter's account", async () => {
  const [target, reporter] = await Promise.all([createRoomTarget(), system.person()]);
  await postReport(reporter, target, 'other', 'Была здесь с дочкой');
  await reporter.must.delete('/me');
  assert.deepEqual(await listStoredReports(target), [{ reason: 'other', note: '' }]);
});

test("erases the copy of the reported text with the author's account", async () => {
  const target = await createReviewTarget(system);
  await addReports(system, target, 1);
  await target.author.must.delete('/me?erasePosts=true');

  const row = await system.db.one(sql`select reported_text, author_id from reports where target_id = ${target.id}`);
  assert.deepEqual(row, { reported_text: null, author_id: null });
});

test('deletes only the reports on deleted posts during clean-up', async () => {
  const [deleted, kept] = await Promise.all([createQuestionTarget(system), createQuestionTarget(system)]);
  await Promise.all([addReports(system, deleted, 1), addReports(system, kept, 1)]);
  await deleted.author.must.delete(`/questions/${deleted.id}`);

  await system.server.cleanUp();

  assert.equal((await listStoredReports(deleted)).length, 0);
  assert.equal((await listStoredReports(kept)).length, 1);
});
