import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, describe, test } from 'node:test';
import {
  babyId,
  HOUR_MS,
  putRecord,
  removeRecord,
  saveBirth,
  saveCalculation,
  setActionDone,
  stageOf,
  startPregnancy,
  undoBirth,
} from '@botam/domain';
import { createCalculation } from '@botam/domain/test/support/payments.js';
import { getVaccineRecordId } from '@botam/domain/vaccines/collections.js';
import sql from 'sql-template-tag';
import { inDays, TODAY } from '../../dev/standIns/testClock.js';
import { startTestSystem } from '../../dev/testSystem.js';

const system = await startTestSystem();
after(system.stop);

const [PREGNANCY_ID, VACCINE_ID] = [randomUUID(), randomUUID()];
const BABY_ID = babyId(PREGNANCY_ID, 0);
const BABY = { name: 'Айсұлу', sex: 'f' };
const LABEL = { kk: 'БЦЖ', ru: 'БЦЖ' };
const ALLERGEN_PUT = putRecord('excludedAllergens', 'milk', { createdAt: '2027-01-07T07:00:00.000Z' });
const ALLERGEN_REMOVAL = removeRecord('excludedAllergens', 'milk');

/** Returns a pregnant user and two of her phones. `send(hoursAgo, ...changes)` posts a write that was made earlier. */
async function createUserWithPhones() {
  const user = await system.person();
  await user.change(startPregnancy(PREGNANCY_ID, inDays(10), system.clock.now()));
  const createPhone = (installId) => ({
    send: (hoursAgo, ...changes) => user.must.post('/me/changes', { changes, installId, ageMs: hoursAgo * HOUR_MS }),
  });
  return { user, phone: createPhone(randomUUID()), stalePhone: createPhone(randomUUID()) };
}

const fetchStage = async (user) => stageOf(await user.must.get('/me'), TODAY);
const fetchIds = async (user, collection) => Object.keys((await user.must.get('/me'))[collection]);
const buildBirth = (stage, babies) => saveBirth(stage, { birthDate: TODAY, dueDate: inDays(10), babies });

describe("a put that is older than another phone's deletion", () => {
  const PUTS = [
    ALLERGEN_PUT,
    putRecord('favouriteNames', randomUUID(), ALLERGEN_PUT.fields),
    setActionDone(PREGNANCY_ID, 'baby-0', true, TODAY),
    saveCalculation(randomUUID(), createCalculation(), system.clock.now()),
    putRecord('vaccineRecords', getVaccineRecordId(BABY_ID, VACCINE_ID, 'given'), {
      babyId: BABY_ID,
      vaccineId: VACCINE_ID,
      state: 'given',
      date: TODAY,
      name: LABEL,
      abbreviation: LABEL,
    }),
  ];
  for (const put of PUTS) {
    test(`does not restore a record of ${put.collection}`, async () => {
      const { user, phone, stalePhone } = await createUserWithPhones();
      await phone.send(2, ...buildBirth(await fetchStage(user), [BABY]), put);
      await phone.send(1, removeRecord(put.collection, put.id));
      await stalePhone.send(3, put);

      assert.deepEqual(await fetchIds(user, put.collection), []);
    });
  }

  test('restores no part of an undone birth, even with more babies', async () => {
    const { user, phone, stalePhone } = await createUserWithPhones();
    const expected = await fetchStage(user);
    await phone.send(2, ...buildBirth(expected, [BABY]));
    await phone.send(1, ...undoBirth(await fetchStage(user)));
    await stalePhone.send(3, ...buildBirth(expected, [BABY, BABY]));

    assert.deepEqual(await fetchStage(user), expected);
  });

  test("does not restore the record as the Undo of the stale phone's own deletion", async () => {
    const { user, phone, stalePhone } = await createUserWithPhones();
    await phone.send(1, ALLERGEN_REMOVAL);
    await stalePhone.send(2, ALLERGEN_REMOVAL);
    await stalePhone.send(2, ALLERGEN_PUT);

    assert.deepEqual(await fetchIds(user, 'excludedAllergens'), []);
  });

  test('leaves the other changes of its write applied', async () => {
    const { user, phone, stalePhone } = await createUserWithPhones();
    await phone.send(1, ALLERGEN_REMOVAL);
    await stalePhone.send(2, ALLERGEN_PUT, { ...ALLERGEN_PUT, id: 'fish' });

    assert.deepEqual(await fetchIds(user, 'excludedAllergens'), ['fish']);
  });

  test('is ignored when ageMs is beyond the range of a date', async () => {
    const { user, phone } = await createUserWithPhones();
    await phone.send(1, ALLERGEN_REMOVAL);
    await user.must.post('/me/changes', { changes: [ALLERGEN_PUT], ageMs: Number.MAX_SAFE_INTEGER });

    assert.deepEqual(await fetchIds(user, 'excludedAllergens'), []);
  });
});

describe('a deleted record is created again', () => {
  test('by a later put from another phone', async () => {
    const { user, phone, stalePhone } = await createUserWithPhones();
    await phone.send(2, ALLERGEN_REMOVAL);
    await stalePhone.send(1, ALLERGEN_PUT);

    assert.deepEqual(await fetchIds(user, 'excludedAllergens'), ['milk']);
  });

  test('by the phone that deleted it, whatever the age of the put', async () => {
    const { user, phone } = await createUserWithPhones();
    await phone.send(1, ALLERGEN_REMOVAL);
    await phone.send(2, ALLERGEN_PUT);

    assert.deepEqual(await fetchIds(user, 'excludedAllergens'), ['milk']);
  });

  test('by a put without ageMs and installId', async () => {
    const { user, phone } = await createUserWithPhones();
    await phone.send(0, ALLERGEN_REMOVAL);
    await user.change(ALLERGEN_PUT);

    assert.deepEqual(await fetchIds(user, 'excludedAllergens'), ['milk']);
  });
});

test('a birth that was undone and entered again accepts a twin from a stale phone', async () => {
  const { user, phone, stalePhone } = await createUserWithPhones();
  const stage = await fetchStage(user);
  await phone.send(3, ...buildBirth(stage, [BABY]));
  await phone.send(2, ...undoBirth(await fetchStage(user)));
  await phone.send(1, ...buildBirth(stage, [BABY]));
  await stalePhone.send(4, ...buildBirth(stage, [BABY, BABY]));

  assert.equal((await fetchStage(user)).babies.length, 2);
});

test('an account keeps its newest 5,000 tombstones', async () => {
  const { user, phone } = await createUserWithPhones();
  await system.db.run(sql`
    insert into tombstones (user_id, collection, record_id, deleted_at)
    select ${user.id}, 'ticks', n, to_timestamp(n) from generate_series(1, 5000) n`);
  await phone.send(0, ALLERGEN_REMOVAL);

  assert.deepEqual(
    await system.db.one(sql`select count(*)::int, min(deleted_at) from tombstones where user_id = ${user.id}`),
    { count: 5000, min: new Date(2000) },
  );
});
