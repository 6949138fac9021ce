import { hash } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { Refusal } from '@botam/domain';
import sql from 'sql-template-tag';
import { createMember } from '../../dev/club.js';
import { addApprovedRoom } from '../../dev/rooms.js';
import { startBackend } from './backend.js';
import { createSimulatedPhone } from './simulatedPhone.js';
import { readActualRows, WRITES } from './workload.js';

const APP_RESTART_RATE = 0.04;
const TOKEN_EXPIRY_RATE = 0.02;
const WRITES_PER_CONNECTION_CUT = 70;
const WRITES_PER_SERVER_KILL = 160;
const MAX_QUEUE_LENGTH = 8;
const RETRY_DELAY_MS = 50;

/** Returns a function that yields a repeatable sequence of numbers in [0, 1). */
function createRandom(seed) {
  let callCount = 0;
  return () => {
    callCount += 1;
    return hash('sha1', `${seed}:${callCount}`, 'buffer').readUInt32BE() / 2 ** 32;
  };
}

async function signIn(backend, { core }, { email }) {
  for (;;) {
    try {
      await backend.resetRateLimits();
      await core.session.requestCode({ email });
      return await core.session.signIn({ email }, backend.readCode(email));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      await delay(RETRY_DELAY_MS);
    }
  }
}

/** Waits until at most `maxLength` entries are queued, skipping the outbox's backoff. */
async function drainOutbox(backend, phone, user, maxLength) {
  const countQueued = () =>
    phone
      .getAccount()
      .outbox.getState()
      .entries.filter(({ state }) => state !== 'failed').length;
  while (countQueued() > maxLength) {
    if (!phone.getAccount().getToken()) await signIn(backend, phone, user);
    await Promise.all([phone.core.sync(), delay(RETRY_DELAY_MS)]);
  }
}

/** Two users share the phone. After a token expires either may sign in, while the other's writes are still queued. */
async function drivePhone({ backend, phone, users, random, writeCount, onWrite }) {
  const pickFrom = (list) => list[Math.floor(random() * list.length)];
  let [user] = users;
  await signIn(backend, phone, user);

  for (let index = 0; index < writeCount; index += 1) {
    await pickFrom(WRITES)(phone.getAccount(), user, `write ${index}`);
    user.writeCount += 1;
    await onWrite();

    if (random() < APP_RESTART_RATE) {
      await delay(random() * RETRY_DELAY_MS);
      await phone.restart();
    }
    if (random() < TOKEN_EXPIRY_RATE) {
      await backend.expireSessions(user.id);
      await phone.core.sync();
      user = pickFrom(users);
      await signIn(backend, phone, user);
    }
    await drainOutbox(backend, phone, user, MAX_QUEUE_LENGTH);
  }

  for (const remainingUser of users) {
    await signIn(backend, phone, remainingUser);
    await drainOutbox(backend, phone, remainingUser, 0);
  }
}

/** An account's revision counts its applied writes, one of which created its profile. */
async function isStoredExactlyOnce(db, { id, expected, writeCount }) {
  const { revision } = await db.one(sql`select revision from users where id = ${id}`);
  return revision === writeCount + 1 && isDeepStrictEqual(await readActualRows(db, id), expected);
}

/**
 * Sends `writeCount` writes from `phoneCount` phones through every kind of fault. `seed` fixes the writes and the
 * faults drawn, but not their timing. Returns `faultCounts`, `crashes`, and `mismatchedUserCount`: the number of
 * users with a write that was lost, doubled, reordered or stored under another user.
 */
export async function runFaults({ seed, writeCount, phoneCount }) {
  const faultCounts = {
    lostResponses: 0,
    serverErrors: 0,
    tokenExpiries: 0,
    appRestarts: 0,
    serverKills: 0,
    connectionCuts: 0,
  };
  const crashes = [];
  const crashReports = { record: (error) => crashes.push(error) };
  const backend = await startBackend(faultCounts);
  const { system } = backend;
  const room = await addApprovedRoom({ editor: await system.person({ role: 'editor' }) });
  let totalCount = 0;

  async function onWrite() {
    totalCount += 1;
    if (totalCount % WRITES_PER_SERVER_KILL === 0) backend.killServer();
    if (totalCount % WRITES_PER_CONNECTION_CUT === 0)
      await Promise.all([backend.cutConnections(), backend.resetRateLimits()]);
  }

  async function runPhone(phoneIndex) {
    const members = [await createMember(system), await createMember(system)];
    const users = members.map(({ id, email }) => ({ id, email, roomId: room.id, expected: {}, writeCount: 0 }));
    const networkRandom = createRandom(`${seed}:network:${phoneIndex}`);
    const phone = await createSimulatedPhone({ apiUrl: backend.url, random: networkRandom, faultCounts, crashReports });
    const random = createRandom(`${seed}:user:${phoneIndex}`);

    await drivePhone({ backend, phone, users, random, writeCount: writeCount / phoneCount, onWrite }).finally(
      phone.kill,
    );
    return Promise.all(users.map((user) => isStoredExactlyOnce(system.db, user)));
  }

  try {
    const matches = await Promise.all(Array.from({ length: phoneCount }, (_, phoneIndex) => runPhone(phoneIndex)));
    return { faultCounts, crashes, mismatchedUserCount: matches.flat().filter((isMatch) => !isMatch).length };
  } finally {
    await backend.stop();
  }
}
