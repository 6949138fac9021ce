import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { after, describe, test } from 'node:test';
import { applyChanges, emptySnapshot, patchProfile, patchRecord, putRecord, removeRecord } from '@botam/domain';
import fc from 'fast-check';
import sql, { raw } from 'sql-template-tag';
import { TODAY } from '../../dev/standIns/testClock.js';
import { startTestSystem } from '../../dev/testSystem.js';
import { signIn } from './support/signIn.js';

// East of UTC, a date that is read as local midnight serializes as the previous day.
process.env.TZ = 'Asia/Almaty';

const system = await startTestSystem();
const { db } = system;
after(system.stop);

async function listTablesContaining(text) {
  const tables = await db.all(sql`select tablename as name from pg_tables where schemaname = 'public'`);
  const matches = [];
  for (const { name } of tables) {
    const rowCount = await db.run(sql`select from "${raw(name)}" as record where strpos(record::text, ${text}) > 0`);
    if (rowCount > 0) matches.push(name);
  }
  return matches;
}

function buildChangeArbitrary(collection, id, fields, parentFields) {
  const patchFields = fc.record(fields, { requiredKeys: [] }).filter((values) => Object.keys(values).length > 0);
  return fc.oneof(
    fc.tuple(id, fc.record({ ...fields, ...parentFields })).map((values) => putRecord(collection, ...values)),
    fc.tuple(id, patchFields).map((values) => patchRecord(collection, ...values)),
    id.map((value) => removeRecord(collection, value)),
  );
}

/** PostgreSQL keeps a timestamp's instant but not its spelling, so snapshots are compared with instants. */
const parseTimestamps = (snapshot) =>
  JSON.parse(JSON.stringify(snapshot), (key, value) => (key === 'createdAt' ? Date.parse(value) : value));

describe('GET /me', () => {
  test('returns the default profile and empty collections for a new account', async () => {
    const user = await system.person();
    const profile = { id: user.id, email: user.email, phone: null, role: 'mother', banned: false, banReason: null };

    assert.deepEqual(await user.must.get('/me'), emptySnapshot(profile));
  });

  test('forbids caching of the response', async () => {
    const { headers } = await (await system.person()).get('/me');

    assert.equal(headers.get('Cache-Control'), 'no-store');
  });

  test('returns a SQL date as the stored string under TZ=Asia/Almaty', async () => {
    const user = await system.person({ dueDate: '2027-02-26' });
    const [pregnancy] = Object.values((await user.must.get('/me')).pregnancies);
    const row = await db.one(sql`select due_date from pregnancies where user_id = ${user.id}`);

    assert.deepEqual([pregnancy.dueDate, row.due_date], ['2027-02-26', '2027-02-26']);
  });

  test('equals the result of applyChanges for any sequence of changes', async () => {
    const pregnancyId = fc.constantFrom(randomUUID(), randomUUID());
    const pregnancyChange = buildChangeArbitrary('pregnancies', pregnancyId, {
      dueDate: fc.constantFrom(null, '2027-02-26'),
      status: fc.constantFrom('active', 'born', 'ended'),
      createdAt: fc.constantFrom('2027-01-07T12:00:00+05:00', '2027-01-08T02:30:00.125+05:00'),
    });
    const babyFields = {
      name: fc.constantFrom('', 'Әсел 👶', `O'Neil "\\"`),
      sex: fc.constantFrom('f', 'm'),
      birthDate: fc.constantFrom('2026-12-31', TODAY),
      hidden: fc.boolean(),
    };
    const babyId = fc.constantFrom(randomUUID(), randomUUID());
    const babyChange = buildChangeArbitrary('babies', babyId, babyFields, { pregnancyId });
    const changeList = fc.array(fc.oneof(pregnancyChange, babyChange), { minLength: 8, maxLength: 20 });

    const property = fc.asyncProperty(changeList, async (changes) => {
      const user = await system.person();
      const expected = { ...applyChanges(await user.must.get('/me'), changes), revision: 1 };
      await user.change(changes);
      assert.deepEqual(parseTimestamps(await user.must.get('/me')), parseTimestamps(expected));
    });
    await fc.assert(property, { seed: 30, numRuns: 15, endOnFailure: true });
  });
});

describe('a banned user', () => {
  async function createBannedUser() {
    const user = await system.person();
    await db.run(sql`update users set banned = true where id = ${user.id}`);
    return user;
  }

  test('can change private data', async () => {
    const user = await createBannedUser();

    assert.deepEqual(await user.change(patchProfile({ theme: 'dark' })), { revision: 1 });
  });

  test('cannot change the display name', async () => {
    const user = await createBannedUser();
    const { body } = await user.post('/me/changes', { changes: [patchProfile({ displayName: 'Дана' })] });

    assert.equal(body.error.code, 'banned');
  });
});

describe('DELETE /me', () => {
  test("leaves the user's id and email in no table", async () => {
    const user = await system.person({ birthDate: TODAY, districtId: 'almaty-medeu' });
    await signIn(system, user.email);
    assert.ok((await listTablesContaining(user.id)).includes('babies'));
    await user.must.delete('/me');

    assert.deepEqual(await listTablesContaining(user.id), []);
    assert.deepEqual(await listTablesContaining(user.email), []);
  });

  test("ends the session and the socket of the user's other device", async () => {
    const user = await system.person();
    const otherDevice = await system.person({ email: user.email });
    const disconnection = once(await system.connect(otherDevice), 'disconnect');
    await user.must.delete('/me');
    await disconnection;

    assert.equal((await otherDevice.get('/me')).status, 401);
  });

  test('gives the same email an empty account afterwards', async () => {
    const user = await system.person({ dueDate: '2027-02-26' });
    await user.must.delete('/me');
    const { me } = await signIn(system, user.email);

    assert.notEqual(me.profile.id, user.id);
    assert.deepEqual(me.pregnancies, {});
  });
});
