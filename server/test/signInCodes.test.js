import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { MINUTE_MS } from '@botam/domain';
import sql from 'sql-template-tag';
import { startTestSystem } from '../../dev/testSystem.js';
import { createEmail, requestCode, signIn } from './support/signIn.js';

const system = await startTestSystem();
const { guest, inbox, clock, db } = system;
after(system.stop);

const submitCode = (email, code) => guest.post('/auth/session', { email, code });
const getWrongCode = (code) => (code === '000000' ? '000001' : '000000');
const submitConcurrently = (count, email, code) =>
  Promise.all(Array.from({ length: count }, () => submitCode(email, code)));

describe('redeeming a code', () => {
  test('returns a working token for { email } and then { email, code }, with no other field or header', async () => {
    const email = createEmail();
    const postJson = (path, body) =>
      fetch(`${system.url}/api${path}`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(body),
      }).then((response) => response.json());

    await postJson('/auth/code', { email });
    const { token } = await postJson('/auth/session', { email, code: inbox.codeFor(email) });

    const { profile } = await guest.must.get('/me', { Authorization: `Bearer ${token}` });
    assert.equal(profile.email, email);
  });

  test('stores neither the code nor the contact in plain text', async () => {
    const email = createEmail();
    const code = await requestCode(system, email);

    const codes = await db.all(sql`select contact_hash, code_hash from sign_in_codes`);
    const limits = await db.all(sql`select key from rate_limits`);
    assert.ok(codes.length > 0);
    assert.doesNotMatch(JSON.stringify([codes, limits]), new RegExp(`${code}|${email}|127\\.0\\.0\\.1`));
  });

  test('rejects a code that was already used', async () => {
    const email = createEmail();
    await signIn(system, email);

    assert.equal((await submitCode(email, inbox.codeFor(email))).body.error.code, 'code_expired');
  });

  test('opens one session when the same code is submitted concurrently', async () => {
    const email = createEmail();
    const responses = await submitConcurrently(8, email, await requestCode(system, email));

    assert.equal(responses.filter(({ status }) => status === 200).length, 1);
  });

  test('accepts a code after 9 minutes', async () => {
    const email = createEmail();
    const code = await requestCode(system, email);
    clock.advance(9 * MINUTE_MS);

    assert.equal((await submitCode(email, code)).status, 200);
  });

  test('rejects a code after 10 minutes', async () => {
    const email = createEmail();
    const code = await requestCode(system, email);
    clock.advance(10 * MINUTE_MS);

    assert.equal((await submitCode(email, code)).body.error.code, 'code_expired');
  });

  test('accepts the correct code after 4 wrong attempts', async () => {
    const email = createEmail();
    const code = await requestCode(system, email);
    await submitConcurrently(4, email, getWrongCode(code));

    assert.equal((await submitCode(email, code)).status, 200);
  });

  test('rejects the correct code after 5 wrong attempts', async () => {
    const email = createEmail();
    const code = await requestCode(system, email);
    await submitConcurrently(5, email, getWrongCode(code));

    assert.equal((await submitCode(email, code)).body.error.code, 'code_expired');
  });

  test('compares only 5 of 20 concurrent attempts', async () => {
    const email = createEmail();
    const responses = await submitConcurrently(20, email, getWrongCode(await requestCode(system, email)));

    assert.equal(responses.filter(({ body }) => body.error.code === 'code_wrong').length, 5);
  });

  test('accepts a new code after the attempts of the previous one ran out', async () => {
    const email = createEmail();
    await submitConcurrently(5, email, getWrongCode(await requestCode(system, email)));

    assert.equal((await submitCode(email, await requestCode(system, email))).status, 200);
  });

  test('rejects a code that was sent to another contact', async () => {
    const code = await requestCode(system, createEmail());

    assert.equal((await submitCode(createEmail(), code)).status, 400);
  });

  test('accepts a code typed with spaces', async () => {
    const email = createEmail();
    const code = await requestCode(system, email);

    assert.equal((await submitCode(email, ` ${code.slice(0, 3)} ${code.slice(3)} `)).status, 200);
  });
});

describe('contacts', () => {
  const PHONE_SPELLINGS = [
    ['8 (701) 123-45-67', '+77011234567'],
    ['+7 705 123 45 67', '+77051234567'],
    ['77471234567', '+77471234567'],
    ['777 123 45 67', '+77771234567'],
    ['\u202a+7\u00a0708\u00a0123\u201145\u201167\u202c', '+77081234567'],
  ];
  for (const [typed, expected] of PHONE_SPELLINGS) {
    test(`signs in ${JSON.stringify(typed)} as ${expected}`, async () => {
      await guest.must.post('/auth/code', { phone: typed });
      const { me } = await guest.must.post('/auth/session', { phone: typed, code: inbox.codeFor(expected) });

      assert.equal(me.profile.phone, expected);
    });
  }

  test('opens the same account for an email typed in another case and with spaces', async () => {
    const { me } = await signIn(system, 'aigerim@botam.test');
    const code = await requestCode(system, 'aigerim@botam.test');

    assert.equal((await submitCode(' Aigerim@Botam.TEST ', code)).body.me.profile.id, me.profile.id);
  });

  const INVALID_CONTACTS = [
    ['a Russian mobile number', { phone: '+7 916 123 45 67' }, { phone: 'phone_unreadable' }],
    ['an Almaty landline number', { phone: '+7 727 123 45 67' }, { phone: 'phone_unreadable' }],
    ['a Kyrgyz mobile number', { phone: '+996 701 123 456' }, { phone: 'phone_unreadable' }],
    ['a number with a missing digit', { phone: '+7 701 123 45 6' }, { phone: 'phone_unreadable' }],
    ['an email without a domain', { email: 'aigerim@' }, { email: 'email_unreadable' }],
    ['two emails', { email: 'a@botam.test, b@botam.test' }, { email: 'email_unreadable' }],
    ['both contacts', { email: 'a@botam.test', phone: '+77011234567' }, { contact: 'required' }],
    ['no contact', {}, { contact: 'required' }],
  ];
  for (const [description, contact, fields] of INVALID_CONTACTS) {
    test(`rejects ${description} and names the field`, async () => {
      assert.deepEqual((await guest.post('/auth/code', contact)).body.error, { code: 'invalid', fields });
    });
  }

  test('responds identically for a known and an unknown contact', async () => {
    async function recordResponses(email) {
      const beforeRequest = await submitCode(email, '123456');
      const request = await guest.post('/auth/code', { email });
      const wrongAttempt = await submitCode(email, getWrongCode(inbox.codeFor(email)));
      return [beforeRequest, request, wrongAttempt].map(({ status, body }) => ({ status, body }));
    }
    const knownUser = await system.person();

    assert.deepEqual(await recordResponses(knownUser.email), await recordResponses(createEmail()));
  });

  for (const [language, expected] of [
    ['kk', /кіру коды/],
    ['ru', /код для входа/],
  ]) {
    test(`writes the ${language} SMS within one 70-character segment`, async () => {
      await guest.must.post('/auth/code', { phone: '+77021234567', language });

      assert.match(inbox.messages[0].text, expected);
      assert.ok(inbox.messages[0].text.length <= 70);
    });
  }
});
