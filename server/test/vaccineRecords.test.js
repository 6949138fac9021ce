import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { applyChanges, buildCatchUpChanges, buildDoseMarkChanges, removeRecord } from '@botam/domain';
import sql from 'sql-template-tag';
import { TODAY } from '../../dev/standIns/testClock.js';
import { startTestSystem } from '../../dev/testSystem.js';

const system = await startTestSystem();
after(system.stop);

// Not in the library, like a dose that editors withdrew while the mark was queued.
const DOSE = {
  id: randomUUID(),
  status: 'due',
  name: { kk: 'Қызылша, "қызамық"', ru: "Корь, 'краснуха'" },
  abbreviation: { kk: 'ҚҚП', ru: 'ККП' },
};

const buildChanges = (babyId, state, date) =>
  buildDoseMarkChanges({ vaccineRecords: {}, babyIds: [babyId], doses: [DOSE], state, date });

const listRecords = async (user) => Object.values((await user.must.get('/me')).vaccineRecords);

async function createUserWithBaby() {
  const user = await system.person({ birthDate: '2026-12-01' });
  const snapshot = await user.must.get('/me');
  return { user, snapshot, babyId: Object.keys(snapshot.babies)[0] };
}

for (const [state, date] of [
  ['given', TODAY],
  ['postponed', null],
  ['postponed', '2028-02-29'],
]) {
  test(`returns a ${state} record with date ${date} as the device computed it`, async () => {
    const { user, snapshot, babyId } = await createUserWithBaby();
    const changes = buildChanges(babyId, state, date);

    await user.change(changes);

    assert.deepEqual(await listRecords(user), Object.values(applyChanges(snapshot, changes).vaccineRecords));
  });
}

test('stores an undated record from "all given so far"', async () => {
  const { user, babyId } = await createUserWithBaby();
  const visits = [{ doses: [{ ...DOSE, status: 'unmarked' }] }];

  await user.change(buildCatchUpChanges({ baby: { id: babyId }, visits }));

  const [{ state, date }] = await listRecords(user);
  assert.deepEqual({ state, date }, { state: 'given_undated', date: null });
});

test('keeps one record when two devices mark the same dose', async () => {
  const { user, babyId } = await createUserWithBaby();

  await user.change(buildChanges(babyId, 'given', '2027-01-05'));
  await user.change(buildChanges(babyId, 'given', TODAY));

  assert.deepEqual(
    (await listRecords(user)).map(({ date }) => date),
    [TODAY],
  );
});

test('keeps a given record when a stale device postpones the dose', async () => {
  const { user, babyId } = await createUserWithBaby();

  await user.change(buildChanges(babyId, 'given', TODAY));
  await user.change(buildChanges(babyId, 'postponed', '2027-02-01'));

  assert.equal((await listRecords(user)).find(({ state }) => state === 'given').date, TODAY);
});

test("ignores a mark for another account's baby", async () => {
  const [owner, other] = await Promise.all([createUserWithBaby(), createUserWithBaby()]);

  await other.user.change(buildChanges(owner.babyId, 'given', TODAY));

  assert.deepEqual([await listRecords(owner.user), await listRecords(other.user)], [[], []]);
});

test('rejects a date that does not exist with 400', async () => {
  const { user, babyId } = await createUserWithBaby();

  const { status } = await user.post('/me/changes', { changes: buildChanges(babyId, 'given', '2027-02-29') });

  assert.equal(status, 400);
});

test('deletes the records with their baby', async () => {
  const { user, babyId } = await createUserWithBaby();
  await user.change(buildChanges(babyId, 'given', TODAY));

  await user.change(removeRecord('babies', babyId));

  assert.deepEqual(await listRecords(user), []);
});

test('deletes the records with the account', async () => {
  const { user, babyId } = await createUserWithBaby();
  await user.change(buildChanges(babyId, 'given', TODAY));

  await user.must.delete('/me');

  assert.deepEqual(await system.db.all(sql`select id from vaccine_records where user_id = ${user.id}`), []);
});
