import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, describe, test } from 'node:test';
import { COLLECTIONS, putRecord, removeRecord, saveCalculation } from '@botam/domain';
import { createCalculation, createRuleSet, getAmounts, RULE_SETS } from '@botam/domain/test/support/payments.js';
import sql from 'sql-template-tag';
import { startTestSystem } from '../../dev/testSystem.js';
import { importContent } from '../src/content/importContent.js';

const system = await startTestSystem();
after(system.stop);

const RECORD_ID = randomUUID();
const CALCULATION = createCalculation({ monthlyIncome: 412_345.67, birthType: 'multiple', babies: 5, childOrder: 3 });
const REQUEST = { kind: 'birth_grant', date: '2027-02-26', nuclearZone: false, pregnancyId: randomUUID() };

const buildSave = (calculation = CALCULATION, id = RECORD_ID) => saveCalculation(id, calculation, system.clock.now());
const getCalculations = async (user) => (await user.must.get('/me')).calculations;

async function createUserWithRecords() {
  const user = await system.person();
  await user.change(buildSave(), putRecord('paymentReminders', RECORD_ID, REQUEST));
  return user;
}

describe('GET /rule-sets/:year', () => {
  function importRuleSets(ruleSets, { publish }) {
    const items = ruleSets.map((data) => ({ kind: 'rule-sets', key: data.version, data }));
    return importContent(system.db, items, { publish, now: system.clock.now() });
  }

  test('gives a guest the latest published edition, usable by the estimate', async () => {
    await importRuleSets([...RULE_SETS, createRuleSet('2026.2', { indicators: { mrp: 5000 } })], { publish: true });

    const ruleSet = await system.guest.must.get('/rule-sets/2026');

    assert.equal(getAmounts({}, [ruleSet]).birth_grant, 190_000);
  });

  test('responds with 404 for a year that has only a draft', async () => {
    await importRuleSets([createRuleSet('2027.1')], { publish: false });

    assert.equal((await system.guest.get('/rule-sets/2027')).status, 404);
  });
});

describe('saved calculations and reminder requests', () => {
  test('returns a calculation with its numbers and version unchanged', async () => {
    const { inputs, result, ruleVersion } = (await getCalculations(await createUserWithRecords()))[RECORD_ID];

    assert.deepEqual({ inputs, result, ruleVersion }, { ...CALCULATION, ruleVersion: '2026.1' });
  });

  test('stores a reminder request whose pregnancy the account does not have', async () => {
    const user = await createUserWithRecords();

    assert.deepEqual((await user.must.get('/me')).paymentReminders, { [RECORD_ID]: { id: RECORD_ID, ...REQUEST } });
  });

  test("deletes only the caller's calculation with that id", async () => {
    const [user, otherUser] = await Promise.all([createUserWithRecords(), createUserWithRecords()]);

    await user.change(removeRecord('calculations', RECORD_ID));

    assert.deepEqual(await getCalculations(user), {});
    assert.deepEqual(Object.keys(await getCalculations(otherUser)), [RECORD_ID]);
  });

  const invalidCalculations = [
    ['an income of 100,000,000', createCalculation({ monthlyIncome: 100_000_000 })],
    ['an unknown key in the result', { ...CALCULATION, result: { ...CALCULATION.result, note: 'text' } }],
  ];
  for (const [title, calculation] of invalidCalculations) {
    test(`rejects ${title} with 400`, async () => {
      const user = await system.person();

      assert.equal((await user.post('/me/changes', { changes: [buildSave(calculation)] })).status, 400);
    });
  }

  test('accepts the maximum number of calculations in one write, and rejects one more with 409', async () => {
    const user = await system.person();
    await user.change(Array.from({ length: COLLECTIONS.calculations.max }, () => buildSave(CALCULATION, randomUUID())));

    const { status, body } = await user.post('/me/changes', { changes: [buildSave()] });

    assert.deepEqual([status, body.error.code], [409, 'too_many_records']);
  });

  test('deletes the rows of both tables with the account', async () => {
    const user = await createUserWithRecords();

    await user.must.delete('/me');

    const { rowCount } = await system.db.one(sql`
      select (select count(*) from calculations where user_id = ${user.id})::int
        + (select count(*) from payment_reminders where user_id = ${user.id})::int as "rowCount"`);
    assert.equal(rowCount, 0);
  });
});
