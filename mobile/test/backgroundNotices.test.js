import { patchProfile, patchRecord } from '@botam/domain';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { checkNoticesInBackground } from '../platform/backgroundNotices.js';
import { addNoticeRoutes, getShownNotifications, QUESTION_ID } from './support/noticeRoutes.js';
import { createTestDevice, inDays, startCore } from './support/testDevice.js';
import { waitUntil } from './support/waitUntil.js';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {}),
}));

const FETCH_ROUTE = 'GET /push-tokens/:token/notices';

/** Returns a device with one undelivered notice, and `runTask`, which calls the executor as the OS would. */
async function setUpTask(options) {
  const device = createTestDevice({ user: {}, ...options });
  await device.services.push.register();
  addNoticeRoutes(device)();
  checkNoticesInBackground(device.services);
  return { device, runTask: defineTask.mock.lastCall[1] };
}

/** Leaves `change` in the stored outbox, as if made offline before the app was closed. */
async function queueChange(device, change) {
  device.setOnline(false);
  const core = await startCore(device);
  const { records, outbox } = core.session.getState().account;
  await records.change([change]);
  await waitUntil(() => expect(outbox.getState().entries[0].attempts).toBe(1));
  core.close();
  device.setOnline(true);
}

test('defines the task before registering it with a 15-minute interval', async () => {
  await setUpTask();

  expect(registerTaskAsync).toHaveBeenLastCalledWith(defineTask.mock.lastCall[0], { minimumInterval: 15 });
  expect(defineTask.mock.invocationCallOrder.at(-1)).toBeLessThan(registerTaskAsync.mock.invocationCallOrder.at(-1));
});

test("shows generic text in the profile's language, with a link to the thread", async () => {
  const { device, runTask } = await setUpTask({ language: 'kk', services: { language: 'ru' } });

  expect(await runTask()).toBe(BackgroundTaskResult.Success);

  expect(getShownNotifications(device)).toEqual([
    { id: expect.any(String), title: 'Ботам', body: 'Клубта жаңа жауап бар', link: `questions/${QUESTION_ID}` },
  ]);
});

test('registers the install once, with its platform', async () => {
  const { device, runTask } = await setUpTask();

  await runTask();
  await runTask();

  expect(device.server.getRequests('PUT /push-tokens/:token')).toMatchObject([{ body: { platform: Platform.OS } }]);
});

test('does not show an acknowledged notice again', async () => {
  const { device, runTask } = await setUpTask();
  await runTask();
  await device.services.push.dismissAll();

  await runTask();

  expect(getShownNotifications(device)).toEqual([]);
});

test('replaces the notification when the acknowledgement had failed', async () => {
  const { device, runTask } = await setUpTask();
  device.server.failNext('POST /push-tokens/:token/deliveries', 500);

  await runTask();
  await runTask();

  expect(getShownNotifications(device)).toHaveLength(1);
});

test('neither sends the outbox nor writes to storage', async () => {
  const { device, runTask } = await setUpTask();
  await queueChange(device, patchProfile({ theme: 'dark' }));
  const expectedValues = new Map(device.services.storage.values);

  await runTask();

  expect(device.server.getRequests('POST /me/changes')).toEqual([]);
  expect(device.services.storage.values).toEqual(expectedValues);
});

test('respects a notifyClub change that is still in the outbox', async () => {
  const { device, runTask } = await setUpTask();
  await queueChange(device, patchProfile({ notifyClub: false }));

  await runTask();

  expect(getShownNotifications(device)).toEqual([]);
});

test('shows no answer after a pregnancy has ended offline', async () => {
  const { device, runTask } = await setUpTask({ user: { dueDate: inDays(50) } });
  const [pregnancyId] = Object.keys(device.account.snapshot.pregnancies);
  await queueChange(device, patchRecord('pregnancies', pregnancyId, { status: 'ended' }));

  await runTask();

  expect(getShownNotifications(device)).toEqual([]);
});

test('shows nothing when the user signs out during the check', async () => {
  const { device, runTask } = await setUpTask();
  const core = await startCore(device);
  const releaseResponse = device.server.delayNext(FETCH_ROUTE);
  const result = runTask();
  await waitUntil(() => expect(device.server.getRequests(FETCH_ROUTE)).toHaveLength(1));

  await core.session.signOut();
  releaseResponse();
  await result;

  expect(getShownNotifications(device)).toEqual([]);
});

test('makes no request for a guest', async () => {
  const { device, runTask } = await setUpTask({ user: undefined, guest: {} });

  await runTask();

  expect(device.server.getRequests(FETCH_ROUTE)).toEqual([]);
});

test('returns Failed without a crash report when offline', async () => {
  const { device, runTask } = await setUpTask({ online: false });

  expect(await runTask()).toBe(BackgroundTaskResult.Failed);
  expect(device.services.crashReports.record).not.toHaveBeenCalled();
});
