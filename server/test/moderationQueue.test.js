import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { URGENT_REASONS } from '@botam/domain';
import sharp from 'sharp';
import sql from 'sql-template-tag';
import { getReportedTarget, postDecision, postReport } from '../../dev/moderation.js';
import { inDays } from '../../dev/standIns/testClock.js';
import { startTestSystem } from '../../dev/testSystem.js';
import { getIds, listNoticeKinds } from './support/club.js';
import { addReports, createPhotoTarget, createQuestionTarget, createReviewTarget } from './support/moderation.js';
import { createRoom, fetchRoom } from './support/rooms.js';

const system = await startTestSystem();
after(() => system.stop());
beforeEach(() => system.db.run(sql`delete from reports`));
const moderator = await system.person({ role: 'moderator', displayName: 'Сәуле' });

const getQueue = () => moderator.must.get('/moderation/queue');
const tryDecision = ({ type, id, textHash }, action) =>
  moderator.post(`/moderation/targets/${type}/${id}/decisions`, { action, textHash });

async function createReportedQuestion(reportCount, reason) {
  const target = await createQuestionTarget(system);
  await addReports(system, target, reportCount, reason);
  return target;
}

test('orders the queue by risk, then dangerous advice, then the longest wait', async () => {
  const olderSpam = await createReportedQuestion(1, 'spam');
  const newerSpam = await createReportedQuestion(3, 'spam');
  const advice = await createReportedQuestion(1, 'dangerous_advice');
  const risk = await createReportedQuestion(1, 'at_risk');
  assert.deepEqual(getIds(await getQueue()), [risk.id, advice.id, olderSpam.id, newerSpam.id]);
});

test("ranks reasons in the order of the domain's URGENT_REASONS", async () => {
  const expected = [...URGENT_REASONS, 'spam'];
  for (const reason of expected.toReversed()) await createReportedQuestion(1, reason);

  const actual = (await getQueue()).items.map(({ reasons }) => reasons[0].reason);
  assert.deepEqual(actual, expected);
});

test('counts the wait of an urgent post from its first report of any reason', async () => {
  const older = await createReportedQuestion(1, 'spam');
  const newer = await createReportedQuestion(1, 'at_risk');
  await addReports(system, older, 1, 'at_risk');
  assert.deepEqual(getIds(await getQueue()), [older.id, newer.id]);
});

test('moves a post down when its reporter replaces an urgent reason', async () => {
  const older = await createReportedQuestion(1, 'spam');
  const newer = await createQuestionTarget(system);
  const [reporter] = await addReports(system, newer, 1, 'at_risk');
  await postReport(reporter, newer, 'spam');
  assert.deepEqual(getIds(await getQueue()), [older.id, newer.id]);
});

test('queues a post last when it is reported again after a dismissal', async () => {
  const dismissed = await createReportedQuestion(1, 'at_risk');
  const waiting = await createReportedQuestion(1, 'spam');
  await postDecision(moderator, dismissed, 'dismiss');
  await addReports(system, dismissed, 1, 'spam');
  assert.deepEqual(getIds(await getQueue()), [waiting.id, dismissed.id]);
});

test('groups the reports on one post and counts each reason', async () => {
  const target = await createReportedQuestion(2, 'who_code');
  await addReports(system, target, 1, 'at_risk');

  const { items } = await getQueue();
  const expected = [
    { reason: 'at_risk', count: 1 },
    { reason: 'who_code', count: 2 },
  ];
  assert.deepEqual(
    items.map(({ reasons }) => reasons),
    [expected],
  );
});

test("shows an anonymous asker's name, and no contact or stage", async () => {
  const target = await createQuestionTarget(
    system,
    { anonymous: true },
    { displayName: 'Айгерим', dueDate: inDays(50) },
  );
  await addReports(system, target, 1);

  const { author } = (await getQueue()).items[0];
  assert.deepEqual(author, { id: target.author.id, displayName: 'Айгерим', role: 'mother', banned: false });
});

test('does not reveal who reported', async () => {
  const [reporter] = await addReports(system, await createQuestionTarget(system), 1);
  assert.doesNotMatch(JSON.stringify(await getQueue()), new RegExp(reporter.id));
});

test('does not describe an anonymous question that nobody has reported', async () => {
  const { id } = await createQuestionTarget(system, { anonymous: true });
  assert.equal((await moderator.get(`/moderation/targets/question/${id}`)).status, 404);
});

test('shows the reported text of a review that was edited afterwards', async () => {
  const target = await createReviewTarget(system, 'Купите у меня смесь.');
  await addReports(system, target, 1);
  await target.saveReview({ text: 'Чисто.' });
  assert.deepEqual((await getQueue()).items[0].earlierTexts, ['Купите у меня смесь.']);
});

test('serves a hidden photo to a moderator with no-store', async () => {
  const target = await createPhotoTarget(system);
  await addReports(system, target, 3);

  const { headers, body } = await moderator.get(`/moderation/photos/${target.id}`);
  assert.equal((await sharp(body).metadata()).format, 'jpeg');
  assert.equal(headers.get('Cache-Control'), 'no-store');
});

test('omits room problems', async () => {
  await addReports(system, { type: 'room', id: (await createRoom(system)).id }, 1);
  assert.deepEqual(await getQueue(), { items: [], hasMore: false });
});

test('lists a post that is queued behind 120 deleted ones', async () => {
  await system.db.run(sql`
    insert into reports (target_type, target_id, reason, created_at)
    select 'answer', gen_random_uuid(), 'at_risk', ${system.clock.now()} from generate_series(1, 120)`);
  const target = await createReportedQuestion(1);
  assert.deepEqual(getIds(await getQueue()), [target.id]);
});

test('keeps a hidden post queued after its reporters delete their accounts', async () => {
  const target = await createQuestionTarget(system);
  for (const reporter of await addReports(system, target, 3)) await reporter.must.delete('/me');
  assert.deepEqual(getIds(await getQueue()), [target.id]);
});

const DECISION_CASES = [
  { action: 'hide', reportCount: 1, expectedStatus: 404 },
  { action: 'hide', reportCount: 3, expectedStatus: 404 },
  { action: 'restore', reportCount: 3, expectedStatus: 200 },
  { action: 'dismiss', reportCount: 1, expectedStatus: 200 },
];

for (const { action, reportCount, expectedStatus } of DECISION_CASES) {
  test(`'${action}' after ${reportCount} reports dequeues the post and serves it with ${expectedStatus}`, async () => {
    const target = await createReportedQuestion(reportCount);
    await postDecision(moderator, target, action);

    assert.deepEqual(getIds(await getQueue()), []);
    assert.equal((await target.author.get(`/questions/${target.id}`)).status, expectedStatus);
  });
}

test('returns a review to the rating when a hide decision is reversed', async () => {
  const target = await createReviewTarget(system);
  await addReports(system, target, 1);
  await postDecision(moderator, target, 'hide');
  await postDecision(moderator, target, 'restore');
  assert.equal((await fetchRoom(system.guest, target.room.id)).reviewCount, 1);
});

test('notifies the author once when a moderator confirms an automatic hiding', async () => {
  const target = await createReportedQuestion(3);
  await postDecision(moderator, target, 'hide');
  assert.deepEqual(await listNoticeKinds(system, target.author), ['post_hidden']);
});

test("withdraws the author's notice on restore", async () => {
  const target = await createReportedQuestion(3);
  await postDecision(moderator, target, 'restore');
  assert.deepEqual(await listNoticeKinds(system, target.author), []);
});

test('rejects a decision on text that was edited after the moderator read it', async () => {
  const target = await createReviewTarget(system);
  await addReports(system, target, 1);
  const staleItem = await getReportedTarget(moderator, target);
  await target.saveReview({ text: 'Купите у меня смесь.' });
  assert.equal((await tryDecision(staleItem, 'dismiss')).body.error.code, 'target_changed');
});

test('applies only one of two concurrent identical decisions', async () => {
  const item = await getReportedTarget(moderator, await createReportedQuestion(1));
  const replies = await Promise.all([tryDecision(item, 'hide'), tryDecision(item, 'hide')]);
  assert.deepEqual(replies.map(({ status }) => status).sort(), [204, 409]);
});

test('logs an automatic hiding and a decision, newest first', async () => {
  const target = await createReportedQuestion(3);
  await postDecision(moderator, target, 'restore');

  const { items } = await moderator.must.get('/moderation/log');
  const entries = items
    .filter(({ targetId }) => targetId === target.id)
    .map((entry) => [entry.action, entry.moderator]);
  assert.deepEqual(entries, [
    ['restore', { displayName: 'Сәуле' }],
    ['auto_hide', null],
  ]);
});
