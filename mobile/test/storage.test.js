import { randomUUID } from 'node:crypto';
import * as z from 'zod';
import { seal, unseal } from '../src/store/formats.js';
import { createStorage } from '../src/store/storage.js';
import { createMemoryStorage } from './support/memoryStorage.js';
import { createTestDevice, inDays, startCore, USER_EMAIL } from './support/testDevice.js';
import { waitUntil } from './support/waitUntil.js';

const getAccount = (core) => core.session.getState().account;
const addAnswer = (core, body) => getAccount(core).outbox.add('answer', { questionId: randomUUID(), body });
const listQueuedBodies = (core) =>
  getAccount(core)
    .outbox.getState()
    .entries.map(({ payload }) => payload.body);

/** Starts the app with the whole library stored, then goes offline with one queued write. */
async function startWithQueuedWrite() {
  const device = createTestDevice({ user: { dueDate: inDays(50) } });
  const core = await startCore(device);
  await core.sync();
  device.setOnline(false);
  await addAnswer(core, 'first');

  function restart() {
    core.close();
    return startCore(device);
  }
  return { device, core, storage: device.services.storage, restart };
}

function corruptValues({ values }, keyPattern) {
  for (const [key, value] of values) {
    if (keyPattern.test(key)) values.set(key, value.slice(0, 20));
  }
}

describe('corrupt storage', () => {
  test.each([/:cache:/, /:snapshot$/])('in %s leaves the outbox intact', async (keyPattern) => {
    const { storage, restart } = await startWithQueuedWrite();

    corruptValues(storage, keyPattern);

    expect(listQueuedBodies(await restart())).toEqual(['first']);
  });

  test('in the session leaves the outbox for the next sign-in', async () => {
    const { device, storage, restart } = await startWithQueuedWrite();
    corruptValues(storage, /:device:/);
    device.setOnline(true);
    const core = await restart();

    await core.session.signIn({ email: USER_EMAIL }, '123456');

    await waitUntil(() => expect(device.server.getRequests('POST /questions/:id/answers')).toHaveLength(1));
  });

  test('in one outbox entry leaves the other entries', async () => {
    const { core, storage, restart } = await startWithQueuedWrite();

    corruptValues(storage, new RegExp(await addAnswer(core, 'second')));

    expect(listQueuedBodies(await restart())).toEqual(['first']);
  });

  test('in the library is repaired by the next sync', async () => {
    const { device, storage, restart } = await startWithQueuedWrite();
    corruptValues(storage, /:library:cards/);
    device.setOnline(true);
    const core = await restart();

    await core.sync();

    expect(core.library.shelves.getState().cards).toHaveLength(66);
  });
});

describe('full storage', () => {
  test('evicts the cache to store a write', async () => {
    const { core, storage, restart } = await startWithQueuedWrite();
    storage.limits.maxTotalBytes = storage.countBytes();

    await addAnswer(core, 'second');

    expect(listQueuedBodies(await restart())).toEqual(['first', 'second']);
  });

  test('refuses a write that cannot fit, and keeps the earlier ones', async () => {
    const { core, storage, restart } = await startWithQueuedWrite();
    storage.limits.maxTotalBytes = 0;

    await expect(addAnswer(core, 'second')).rejects.toMatchObject({ code: 'storage_full' });

    expect(listQueuedBodies(await restart())).toEqual(['first']);
  });
});

test("2,000 cached posts stay within Android's limits beside the library and the outbox", async () => {
  const { core, storage, restart } = await startWithQueuedWrite();
  const posts = Array.from({ length: 20 }, () => ({ body: 'ә'.repeat(3000) }));
  for (let index = 0; index < 100; index += 1)
    core.queryClient.setQueryData([getAccount(core).id, 'posts', index], posts);
  await waitUntil(async () => expect((await storage.getAllKeys()).join()).toContain(':queries'));

  const restarted = await restart();

  expect(getAccount(restarted).cache.peek(['posts']).length).toBeLessThan(10);
  expect(restarted.library.shelves.getState().cards).toHaveLength(66);
  expect(listQueuedBodies(restarted)).toEqual(['first']);
});

test('a value over the 2 MB read limit round-trips', async () => {
  const area = createStorage(createMemoryStorage(), jest.fn()).area('test');
  const expected = 'ә🙂'.repeat(500_000);

  await area.write('value', expected);

  expect((await area.read('value', z.string())) === expected).toBe(true);
});

test('a stored value goes through only the upgrades added after it was written', () => {
  const upgrades = [(key, data) => `${data} 2`, (key, data) => `${data} 3`];

  expect(unseal('key', seal('value', upgrades.slice(0, 1)), upgrades)).toBe('value 3');
});
