import assert from 'node:assert/strict';
import { after, beforeEach, describe, test } from 'node:test';
import sql from 'sql-template-tag';
import { startTestSystem } from '../../dev/testSystem.js';
import { createLog } from '../src/log.js';
import { createEmail, requestCode } from './support/signIn.js';

const logLines = [];
const system = await startTestSystem({
  sms: null,
  trustedProxies: ['loopback'],
  log: createLog('debug', { write: (line) => logLines.push(line) }),
});
const { guest, inbox, db } = system;
after(system.stop);

const postCodeRequest = (email, headers) => guest.post('/auth/code', { email }, headers);
const requestConcurrently = (count, email) => Promise.all(Array.from({ length: count }, () => postCodeRequest(email)));

// The limiter reads the system clock, so a window is ended in its table.
const expireHourlyLimits = () => db.run(sql`update rate_limits set expire = 0 where key like 'codes-hourly:%'`);

describe('rate limits', () => {
  beforeEach(() => db.run(sql`delete from rate_limits`));

  test('sends 5 of 8 concurrent codes to one contact', async () => {
    const email = createEmail();
    await requestConcurrently(8, email);

    assert.equal(inbox.messages.filter(({ to }) => to === email).length, 5);
  });

  test('rejects the sixth request in an hour with 429 and Retry-After, however the contact is typed', async () => {
    const email = createEmail();
    await requestConcurrently(5, email);
    const { status, headers, body } = await postCodeRequest(email.toUpperCase());

    assert.equal(status, 429);
    assert.ok(body.error.retryAfter > 3000 && body.error.retryAfter <= 3600);
    assert.equal(headers.get('Retry-After'), String(body.error.retryAfter));
  });

  test('keeps the last code valid after a rate-limited request', async () => {
    const email = createEmail();
    await requestConcurrently(4, email);
    const code = await requestCode(system, email);
    await postCodeRequest(email);

    assert.equal((await guest.post('/auth/session', { email, code })).status, 200);
  });

  test('sends at most 15 codes a day to one contact', async () => {
    const email = createEmail();
    for (let hour = 0; hour < 4; hour += 1) {
      await requestConcurrently(5, email);
      await expireHourlyLimits();
    }

    assert.equal(inbox.messages.filter(({ to }) => to === email).length, 15);
  });

  test('limits each client address to 300 codes an hour', async () => {
    const requestFrom = async (address) =>
      (await postCodeRequest(createEmail(), { 'X-Forwarded-For': address })).status;
    await requestFrom('192.0.2.1');
    await db.run(sql`update rate_limits set points = 299 where key like 'codes-by-address:%'`);

    assert.equal(await requestFrom('192.0.2.1'), 200);
    assert.equal(await requestFrom('192.0.2.1'), 429);
    assert.equal(await requestFrom('192.0.2.2'), 200);
  });
});

describe('without SMS settings', () => {
  test('lists email as the only sign-in method', async () => {
    assert.deepEqual(await guest.must.get('/auth/methods'), { methods: ['email'] });
  });

  test('rejects a phone number with sms_unavailable', async () => {
    assert.equal((await guest.post('/auth/code', { phone: '+77011234567' })).body.error.code, 'sms_unavailable');
  });
});

describe('when the mail server fails', () => {
  function mockMailFailure(context) {
    context.mock.method(inbox.mail, 'send', async ({ to, text }) => {
      throw new Error(`550 ${to} rejected: ${text}`);
    });
  }

  test('responds with 503 code_not_sent', async (context) => {
    mockMailFailure(context);
    const { status, body } = await postCodeRequest(createEmail());

    assert.deepEqual([status, body.error.code], [503, 'code_not_sent']);
  });

  test('logs the failure without the contact or the message', async (context) => {
    mockMailFailure(context);
    await postCodeRequest(createEmail());

    assert.match(logLines.join(''), /an email was not sent/);
    assert.doesNotMatch(logLines.join(''), /botam\.test|Код для входа/);
  });
});
