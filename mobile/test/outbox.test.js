import { randomUUID } from 'node:crypto';
import { DAY_MS, patchProfile } from '@botam/domain';
import { createTestDevice, inDays, startCore } from './support/testDevice.js';
import { waitUntil } from './support/waitUntil.js';

const ANSWER_ROUTE = 'POST /questions/:id/answers';
const QUESTION_ID = randomUUID();

async function startApp(device) {
  const core = await startCore(device);
  const { outbox, records } = core.session.getState().account;
  return {
    device,
    core,
    outbox,
    records,
    getEntries: () => outbox.getState().entries,
    addAnswer: (body, questionId = QUESTION_ID, options = {}) =>
      outbox.add('answer', { id: randomUUID(), questionId, body }, options),
    listSentBodies: () => device.server.getRequests(ANSWER_ROUTE).map(({ body }) => body.body),
  };
}

function startSignedIn(options) {
  const device = createTestDevice({ user: { dueDate: inDays(50) }, ...options });
  device.server.addRoute(ANSWER_ROUTE, () => ({ revision: 0 }));
  return startApp(device);
}

test('a retry after a lost response reuses the idempotency key', async () => {
  const { device, outbox, addAnswer, getEntries } = await startSignedIn();
  device.server.timeOutNext(ANSWER_ROUTE);
  const entryId = await addAnswer('Да');

  await waitUntil(() => {
    outbox.flush();
    expect(getEntries()).toEqual([]);
  });

  expect(device.server.getRequests(ANSWER_ROUTE).map(({ writeId }) => writeId)).toEqual([entryId, entryId]);
});

test('a write queued offline is sent after a restart', async () => {
  const { device, core, addAnswer, listSentBodies } = await startSignedIn({ online: false });
  await addAnswer('Да');
  core.close();
  device.setOnline(true);

  await startApp(device);

  await waitUntil(() => expect(listSentBodies()).toEqual(['Да']));
});

test('a private write carries its age and the install id', async () => {
  const { device, core, records, getEntries } = await startSignedIn({ online: false });
  await records.change([patchProfile({ theme: 'dark' })]);
  await waitUntil(() => expect(getEntries()[0].attempts).toBe(1));
  device.clock.advance(DAY_MS);

  device.setOnline(true);
  await waitUntil(() => expect(getEntries()).toEqual([]));

  const [{ body }] = device.server.getRequests('POST /me/changes');
  expect(body.ageMs).toBeGreaterThanOrEqual(DAY_MS);
  expect(body.installId).toBe(core.device.getState().installId);
});

test('a write added right after a restart joins the stored entries', async () => {
  const { device, core, addAnswer } = await startSignedIn({ online: false });
  await Promise.all([addAnswer('1'), addAnswer('2')]);
  core.close();

  const restarted = await startApp(device);
  await restarted.addAnswer('3');

  expect(restarted.getEntries().map(({ payload }) => payload.body)).toEqual(['1', '2', '3']);
});

test.each([
  [500, undefined, 750],
  [429, { retryAfter: 120 }, 120_000],
])('a %i keeps the entry waiting for a later attempt', async (status, details, minDelayMs) => {
  const { device, core, addAnswer, getEntries } = await startSignedIn();
  await core.sync();
  const earliestRetry = device.clock.now().getTime() + minDelayMs;
  device.server.failNext(ANSWER_ROUTE, status, details);

  await addAnswer('Да');

  await waitUntil(() => expect(getEntries()[0].retryAt).toBeGreaterThanOrEqual(earliestRetry));
  expect(getEntries()[0].state).toBe('waiting');
});

test('another 4xx fails the entry with its code and keeps its text', async () => {
  const { device, addAnswer, getEntries } = await startSignedIn();
  device.server.failNext(ANSWER_ROUTE, 'banned');

  await addAnswer('Да');

  const expected = { state: 'failed', error: { code: 'banned' }, payload: { body: 'Да' } };
  await waitUntil(() => expect(getEntries()).toMatchObject([expected]));
});

test('a stalled write holds back only later writes to the same subject', async () => {
  const { device, addAnswer, listSentBodies } = await startSignedIn();
  device.server.delayNext(ANSWER_ROUTE);

  await addAnswer('stalled');
  await addAnswer('same thread');
  await addAnswer('other thread', randomUUID());

  await waitUntil(() => expect(listSentBodies()).toEqual(['stalled', 'other thread']));
});

test('discarding an entry discards the entries that depend on it', async () => {
  const { outbox, addAnswer, getEntries } = await startSignedIn({ online: false });
  const parentId = await addAnswer('parent');
  await addAnswer('child', randomUUID(), { dependsOn: parentId });

  await outbox.discard(parentId);

  expect(getEntries()).toEqual([]);
});

describe('after 24 hours offline', () => {
  async function queueForOneDay() {
    const app = await startSignedIn({ online: false });
    const answerEntryId = await app.addAnswer('Да');
    await app.records.change([patchProfile({ theme: 'dark' })]);
    await waitUntil(() => expect(app.getEntries().map(({ state }) => state)).toEqual(['waiting', 'waiting']));
    app.device.clock.advance(DAY_MS);
    app.device.setOnline(true);
    return { ...app, answerEntryId };
  }

  test('a public write fails without being sent', async () => {
    const { getEntries, listSentBodies } = await queueForOneDay();

    await waitUntil(() => expect(getEntries()).toMatchObject([{ state: 'failed', error: { code: 'expired' } }]));
    expect(listSentBodies()).toEqual([]);
  });

  test('a retry sends the failed write', async () => {
    const { outbox, answerEntryId, listSentBodies } = await queueForOneDay();

    await outbox.retry(answerEntryId);

    await waitUntil(() => expect(listSentBodies()).toEqual(['Да']));
  });

  test('a private write is still sent', async () => {
    const { device } = await queueForOneDay();

    await waitUntil(() => expect(device.account.snapshot.profile.theme).toBe('dark'));
  });
});

test('a Wi-Fi login page that responds with 200 does not count as a delivery', async () => {
  const httpAdapter = async (config) => ({ status: 200, headers: {}, data: '<html>Wi-Fi</html>', config });
  const { addAnswer, getEntries } = await startSignedIn({ services: { httpAdapter } });

  await addAnswer('Да');

  await waitUntil(() => expect(getEntries()).toMatchObject([{ state: 'waiting', attempts: expect.any(Number) }]));
});
