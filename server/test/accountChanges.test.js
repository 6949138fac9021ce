import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { after, describe, test } from 'node:test';
import { COLLECTIONS, patchProfile, patchRecord, putRecord, removeRecord, setActionDone } from '@botam/domain';
import sql from 'sql-template-tag';
import { TODAY } from '../../dev/standIns/testClock.js';
import { startTestSystem } from '../../dev/testSystem.js';

const system = await startTestSystem();
after(system.stop);

// Records are keyed by account, so every user in this file has the same ids.
const PREGNANCY_ID = randomUUID();
const BABY_ID = randomUUID();
const PREGNANCY = { dueDate: '2027-02-26', status: 'born', createdAt: '2027-01-07T07:00:00.000Z' };
const BABY = { pregnancyId: PREGNANCY_ID, name: 'Айсұлу', sex: 'f', birthDate: TODAY, hidden: false };
const BIRTH = [putRecord('pregnancies', PREGNANCY_ID, PREGNANCY), putRecord('babies', BABY_ID, BABY)];

const postChanges = (user, changes, writeId = randomUUID()) =>
  user.post('/me/changes', { changes }, { 'Idempotency-Key': writeId });
const getSnapshot = (user) => user.must.get('/me');
const buildPregnancies = (count) =>
  Array.from({ length: count }, () => putRecord('pregnancies', randomUUID(), PREGNANCY));

async function createUserWithBaby() {
  const user = await system.person();
  await user.change(BIRTH);
  return user;
}

describe('revisions and replays', () => {
  test('gives concurrent writes consecutive revisions', async () => {
    const user = await system.person();
    const replies = await Promise.all(buildPregnancies(4).map((change) => user.change(change)));

    assert.deepEqual(replies.map(({ revision }) => revision).sort(), [1, 2, 3, 4]);
  });

  test('applies concurrent requests with one Idempotency-Key once', async () => {
    const user = await system.person();
    const writeId = randomUUID();
    const responses = await Promise.all([1, 2, 3].map(() => postChanges(user, BIRTH, writeId)));

    for (const { body } of responses) assert.deepEqual(body, { revision: 1 });
  });

  test('does not restore a deleted record when its creation is replayed', async () => {
    const user = await system.person();
    const writeId = randomUUID();
    await postChanges(user, BIRTH, writeId);
    await user.change(removeRecord('babies', BABY_ID));

    assert.deepEqual((await postChanges(user, BIRTH, writeId)).body, { revision: 2 });
    assert.deepEqual((await getSnapshot(user)).babies, {});
  });

  test('rejects a write without an Idempotency-Key', async () => {
    const { body } = await postChanges(await system.person(), BIRTH, '');

    assert.deepEqual(body.error.fields, { 'idempotency-key': 'required' });
  });

  test("emits me:changed to the account's other device", async () => {
    const user = await system.person();
    const event = once(await system.connect(await system.person({ email: user.email })), 'me:changed');
    await user.change(BIRTH);

    assert.deepEqual(await event, [{ revision: 1 }]);
  });
});

describe('writes from a stale device', () => {
  test('merges patches of different fields', async () => {
    const user = await createUserWithBaby();
    await user.change(patchRecord('babies', BABY_ID, { name: 'Нұрлан' }));
    await user.change(patchRecord('babies', BABY_ID, { sex: 'm' }));

    assert.deepEqual((await getSnapshot(user)).babies[BABY_ID], { ...BABY, id: BABY_ID, name: 'Нұрлан', sex: 'm' });
  });

  test('ignores a patch of a deleted record', async () => {
    const user = await createUserWithBaby();
    await user.change(removeRecord('babies', BABY_ID));
    await user.change(patchRecord('babies', BABY_ID, { name: 'Нұрлан' }));

    assert.deepEqual((await getSnapshot(user)).babies, {});
  });

  test('ignores a new child of a deleted record', async () => {
    const user = await createUserWithBaby();
    await user.change(removeRecord('pregnancies', PREGNANCY_ID));
    await user.change(setActionDone(PREGNANCY_ID, 'preg-33', true, TODAY));

    assert.deepEqual((await getSnapshot(user)).ticks, {});
  });

  test('ignores a patch that moves a record to a deleted parent', async () => {
    const user = await createUserWithBaby();
    await user.change(patchRecord('babies', BABY_ID, { pregnancyId: randomUUID() }));

    assert.equal((await getSnapshot(user)).babies[BABY_ID].pregnancyId, PREGNANCY_ID);
  });
});

describe("another account's ids", () => {
  const CHANGES = [
    putRecord('pregnancies', PREGNANCY_ID, { ...PREGNANCY, status: 'ended' }),
    setActionDone(PREGNANCY_ID, 'preg-33', true, TODAY),
    patchRecord('babies', BABY_ID, { name: 'Нұрлан' }),
    removeRecord('pregnancies', PREGNANCY_ID),
  ];
  for (const change of CHANGES) {
    test(`${change.op} on ${change.collection} leaves the owner's records unchanged`, async () => {
      const owner = await createUserWithBaby();
      const expected = await getSnapshot(owner);
      await (await system.person()).change(change);

      assert.deepEqual(await getSnapshot(owner), expected);
    });
  }
});

describe('validation and limits', () => {
  const patchPregnancy = (fields) => patchRecord('pregnancies', PREGNANCY_ID, fields);
  const INVALID_CHANGES = [
    ['a change of role', patchProfile({ role: 'editor' })],
    ['a change of the ban flag', patchProfile({ banned: false })],
    ['an empty patch', patchProfile({})],
    ['a phone number as the display name', patchProfile({ displayName: '8 701 123 45 67' })],
    ['an unknown collection', removeRecord('sessions', BABY_ID)],
    ['30 February', patchPregnancy({ dueDate: '2027-02-30' })],
    ['a timestamp in year 0', patchPregnancy({ createdAt: '0000-01-01T00:00:00Z' })],
    ['a UTC offset that PostgreSQL cannot store', patchPregnancy({ createdAt: '2027-01-07T00:00:00+23:00' })],
  ];
  for (const [description, change] of INVALID_CHANGES) {
    test(`rejects ${description} with 400`, async () => {
      assert.equal((await postChanges(await createUserWithBaby(), [change])).status, 400);
    });
  }

  test('rejects more than 250 changes in one write', async () => {
    const { body } = await postChanges(await system.person(), Array(251).fill(patchProfile({ theme: 'dark' })));

    assert.deepEqual(body.error.fields, { changes: 'too_many' });
  });

  test('rejects a body over 512 KB with 413', async () => {
    const change = patchProfile({ displayName: 'a'.repeat(513 * 1024) });

    assert.equal((await postChanges(await system.person(), [change])).status, 413);
  });

  test("rolls back the whole write that exceeds a collection's limit", async () => {
    const user = await system.person();
    await user.change(buildPregnancies(COLLECTIONS.pregnancies.max));
    const expected = await getSnapshot(user);
    const { body } = await postChanges(user, [patchProfile({ theme: 'dark' }), ...buildPregnancies(1)]);

    assert.equal(body.error.code, 'too_many_records');
    assert.deepEqual(await getSnapshot(user), expected);
  });

  test('rejects write 3001 in an hour with 429', async () => {
    const user = await createUserWithBaby();
    await system.db.run(sql`update rate_limits set points = 2999 where key = ${`changes:${user.id}`}`);

    assert.equal((await postChanges(user, BIRTH)).status, 200);
    assert.equal((await postChanges(user, BIRTH)).status, 429);
  });
});
