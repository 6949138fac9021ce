import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { once } from 'node:events';
import { after, describe, test } from 'node:test';
import { CONSENT_VERSION, DAY_MS, HOUR_MS } from '@botam/domain';
import sql from 'sql-template-tag';
import { startTestSystem } from '../../dev/testSystem.js';
import { createLog } from '../src/log.js';
import { createEmail, signIn } from './support/signIn.js';

const system = await startTestSystem({ log: createLog('silent') });
const { guest, clock, db } = system;
after(system.stop);

const listSessions = (user) => db.all(sql`select token_hash, expires_at from sessions where user_id = ${user.id}`);
const getConsent = (email) =>
  db.one(sql`select consent_version as version, consented_at as "consentedAt" from users where email = ${email}`);

describe('sessions', () => {
  for (const authorization of [undefined, 'Bearer', 'Bearer unknown', 'Basic abc']) {
    test(`responds with 401 when Authorization is ${authorization}`, async () => {
      const { status, body } = await guest.get('/me', authorization ? { Authorization: authorization } : {});

      assert.deepEqual([status, body.error.code], [401, 'signed_out']);
    });
  }

  test('stores only the SHA-256 hash of the token', async () => {
    const { token, me } = await signIn(system, createEmail());
    const [session] = await listSessions(me.profile);

    assert.deepEqual(session.token_hash, hash('sha256', token, 'buffer'));
  });

  test('expires a session after 180 days without use', async () => {
    const user = await system.person();
    clock.advance(180 * DAY_MS);

    assert.equal((await user.get('/me')).status, 401);
  });

  test('extends a session when it is used', async () => {
    const user = await system.person();
    clock.advance(179 * DAY_MS);
    await user.must.get('/me');
    clock.advance(179 * DAY_MS);

    assert.equal((await user.get('/me')).status, 200);
  });

  test('extends a session at most once a day', async () => {
    const user = await system.person();
    const expected = await listSessions(user);
    clock.advance(23 * HOUR_MS);
    await user.must.get('/me');

    assert.deepEqual(await listSessions(user), expected);
  });

  test('revokes only the current session at sign-out', async () => {
    const firstDevice = await system.person();
    const secondDevice = await system.person({ email: firstDevice.email });
    await firstDevice.must.delete('/auth/session');

    assert.equal((await firstDevice.get('/me')).status, 401);
    assert.equal((await secondDevice.get('/me')).status, 200);
  });

  test('responds with 503, not 401, when the database is unreachable', async (context) => {
    const user = await system.person();
    context.mock.method(db, 'one', async () => {
      throw Object.assign(new Error('connect ECONNREFUSED'), { code: 'ECONNREFUSED' });
    });

    assert.equal((await user.get('/me')).status, 503);
  });

  test('deletes only expired sessions in the hourly clean-up', async () => {
    const inactiveUser = await system.person();
    clock.advance(181 * DAY_MS);
    const activeUser = await system.person();
    await system.server.cleanUp();

    assert.equal((await listSessions(inactiveUser)).length, 0);
    assert.equal((await listSessions(activeUser)).length, 1);
  });
});

describe('socket handshake', () => {
  test('accepts a valid token', async () => {
    assert.ok((await system.connect(await system.person())).connected);
  });

  test('accepts a guest', async () => {
    assert.ok((await system.connect()).connected);
  });

  test('rejects an unknown token', async () => {
    await assert.rejects(system.connect({ token: 'unknown' }), { message: 'signed_out' });
  });

  test('rejects an expired token', async () => {
    const user = await system.person();
    clock.advance(180 * DAY_MS);

    await assert.rejects(system.connect(user), { message: 'signed_out' });
  });

  test('disconnects the socket of a revoked session', async () => {
    const user = await system.person();
    const disconnection = once(await system.connect(user), 'disconnect');
    await user.must.delete('/auth/session');

    const [reason] = await disconnection;
    assert.equal(reason, 'io server disconnect');
  });
});

describe('sign-up and consent', () => {
  test('creates a mother in the language of the request, ignoring a requested role', async () => {
    const { me } = await signIn(system, createEmail(), { language: 'kk', role: 'editor' });

    assert.deepEqual([me.profile.language, me.profile.role], ['kk', 'mother']);
  });

  test('records the current consent version and its time', async () => {
    const email = createEmail();
    const startedAt = clock.now();
    await signIn(system, email);
    const { version, consentedAt } = await getConsent(email);

    assert.equal(version, CONSENT_VERSION);
    assert.ok(consentedAt >= startedAt && consentedAt <= clock.now());
  });

  test('records a newer consent version at a later sign-in', async () => {
    const email = createEmail();
    await signIn(system, email, { consentVersion: 1 });
    await signIn(system, email, { consentVersion: 2 });

    assert.equal((await getConsent(email)).version, 2);
  });

  test('keeps the recorded consent when an older app signs in', async () => {
    const email = createEmail();
    await signIn(system, email, { consentVersion: 2 });
    const expected = await getConsent(email);
    await signIn(system, email, { consentVersion: 1 });

    assert.deepEqual(await getConsent(email), expected);
  });

  test('records consent at the first sign-in of a staff account', async () => {
    const { email } = await system.person({ role: 'editor' });
    await signIn(system, email);

    assert.equal((await getConsent(email)).version, CONSENT_VERSION);
  });
});
