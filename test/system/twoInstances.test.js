import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, test } from 'node:test';
import { CLEAN_UP_QUEUE, startJobs } from '@botam/server/src/jobs.js';
import { createLog } from '@botam/server/src/log.js';
import { createEmail, requestCode } from '@botam/server/test/support/signIn.js';
import { createApiClient } from '../../dev/apiClient.js';
import { createMember, postAnswer, postQuestion } from '../../dev/club.js';
import { addApprovedRoom, buildPhotoUpload } from '../../dev/rooms.js';
import { startSystem } from '../../dev/system.js';
import { startTestSystem } from '../../dev/testSystem.js';
import { waitUntil } from '../../mobile/test/support/waitUntil.js';
import { JPEG_BYTES } from './support/populatedDatabase.js';

const first = await startTestSystem();
const { databaseUrl, photoFolder, clock } = first;
const second = await startSystem({ databaseUrl, photoFolder, clock });
after(() => second.stop().then(first.stop));

const secondGuest = createApiClient(second.url);
const waitForEvent = (socket, event) => once(socket, event, { signal: AbortSignal.timeout(10_000) });

test('a code from one instance signs in on the other', async () => {
  const email = createEmail();
  const code = await requestCode(first, email);

  assert.equal((await secondGuest.must.post('/auth/session', { email, code })).me.profile.email, email);
});

test('a rate limit counts requests to both instances', async () => {
  const email = createEmail();
  const clients = [first.guest, secondGuest, first.guest, secondGuest, first.guest, secondGuest];

  const responses = await Promise.all(clients.map((client) => client.post('/auth/code', { email })));

  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 200, 200, 200, 200, 429]);
});

test('an answer reaches a thread that is open on the other instance', async () => {
  const asker = await createMember(first);
  const questionId = await postQuestion(asker);
  const socket = await first.connect(asker, second.url);
  await socket.emitWithAck('join', `thread:${questionId}`);
  const event = waitForEvent(socket, 'answer:new');

  const answerId = await postAnswer(await createMember(first), questionId);

  assert.match(JSON.stringify(await event), new RegExp(answerId));
});

test('a notice reaches a user who is connected to the other instance', async () => {
  const asker = await createMember(first);
  const event = waitForEvent(await first.connect(asker, second.url), 'notices:changed');

  await postAnswer(await createMember(first), await postQuestion(asker));
  await event;

  const { items } = await createApiClient(second.url, asker.token).must.get('/notices');
  assert.deepEqual(
    items.map(({ kind }) => kind),
    ['answer'],
  );
});

test("signing out closes the session's socket on the other instance", async () => {
  const user = await first.person();
  const disconnection = waitForEvent(await first.connect(user, second.url), 'disconnect');

  await user.must.delete('/auth/session');

  assert.equal((await disconnection)[0], 'io server disconnect');
});

test('a photo uploaded to one instance is served by the other', async () => {
  const editor = await first.person({ role: 'editor' });
  const { id } = await addApprovedRoom({ editor });
  await editor.must.post(`/rooms/${id}/photos`, buildPhotoUpload(JPEG_BYTES));
  const { room } = await secondGuest.must.get(`/rooms/${id}`);

  const { headers } = await secondGuest.get(`/photos/${room.photos[0].id}/full`);

  assert.equal(headers.get('Content-Type'), 'image/jpeg');
});

test('two instances share one clean-up schedule and run its job once', async (context) => {
  const cleanUp = context.mock.fn(first.server.cleanUp);
  const options = { databaseUrl, cleanUp, log: createLog('error') };
  const queues = await Promise.all([startJobs(options), startJobs(options)]);
  context.after(() => Promise.all(queues.map((queue) => queue.stop())));

  const jobId = await queues[0].send(CLEAN_UP_QUEUE);
  await waitUntil(async () => assert.equal((await queues[0].getJobById(CLEAN_UP_QUEUE, jobId)).state, 'completed'));

  assert.equal((await queues[0].getSchedules()).length, 1);
  assert.equal(cleanUp.mock.callCount(), 1);
  await assert.doesNotReject(cleanUp.mock.calls[0].result);
});
