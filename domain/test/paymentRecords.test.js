import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import {
  applyChanges,
  buildReminderRequest,
  emptySnapshot,
  isSameCalculation,
  listMatchingRequests,
  listVisibleCalculations,
  patchProfile,
  patchRecord,
  planReminders,
  putRecord,
  saveCalculation,
  startPregnancy,
  startWithBirth,
  todayInAlmaty,
} from '../index.js';
import { createCalculation, createRuleSet, RULE_SETS } from './support/payments.js';

const NOW = new Date('2027-01-07T07:00:00Z');
const TODAY = todayInAlmaty(NOW);
const DUE_DATE = '2027-02-26';
const PREGNANCY_ID = randomUUID();
const PREGNANT = applyChanges(emptySnapshot(), [startPregnancy(PREGNANCY_ID, DUE_DATE, NOW)]);
const END_PREGNANCY = patchRecord('pregnancies', PREGNANCY_ID, { status: 'ended' });
const START_LATER_PREGNANCY = startPregnancy(randomUUID(), '2028-05-01', new Date('2028-03-01T07:00:00Z'));

const createRequest = (records, kind, date) =>
  buildReminderRequest(kind, { date, nuclearZone: false }, { records, today: TODAY });
const addRequest = (records, kind, date = DUE_DATE) =>
  applyChanges(records, [putRecord('paymentReminders', randomUUID(), createRequest(records, kind, date))]);

const listReminderDates = (records, { now = NOW, ruleSets = RULE_SETS } = {}) =>
  planReminders({ records, library: { 'rule-sets': ruleSets, vaccines: [] }, now })
    .filter(({ link }) => link === 'calculator')
    .map(({ at }) => todayInAlmaty(at));

describe('payment reminders', () => {
  const withGrantRequest = addRequest(PREGNANT, 'birth_grant');
  const listDatesAfter = (...changes) => listReminderDates(applyChanges(withGrantRequest, changes.flat()));
  const GRANT_DATES = ['2027-03-05', '2028-07-27', '2028-08-23'];

  test('are not planned without a request', () => assert.deepEqual(listReminderDates(PREGNANT), []));

  test('fire 7 days after applications open, and 30 and 3 days before the deadline', () => {
    assert.deepEqual(listReminderDates(withGrantRequest), GRANT_DATES);
  });

  test('count the maternity deadline from the first day of leave', () => {
    assert.deepEqual(listReminderDates(addRequest(PREGNANT, 'maternity')), ['2027-11-18', '2027-12-15']);
  });

  test('fire once for the large-family allowance', () => {
    assert.deepEqual(listReminderDates(addRequest(PREGNANT, 'large_family')), ['2027-03-05']);
  });

  test('merge for payments with the same dates', () => {
    assert.deepEqual(listReminderDates(addRequest(withGrantRequest, 'childcare')), GRANT_DATES);
  });

  test("use the request's date when there is no stage", () => {
    assert.deepEqual(listReminderDates(addRequest(emptySnapshot(), 'birth_grant')), GRANT_DATES);
  });

  test('follow a due date that is corrected by 6 months', () => {
    assert.equal(listDatesAfter(patchRecord('pregnancies', PREGNANCY_ID, { dueDate: '2027-08-26' }))[0], '2027-09-02');
  });

  test('follow the birth date once it is entered', () => {
    const birth = { birthDate: TODAY, dueDate: DUE_DATE, babies: [{ name: '', sex: 'unset' }] };
    assert.equal(listDatesAfter(startWithBirth(PREGNANCY_ID, birth, NOW))[0], '2027-01-14');
  });

  test('follow a stage that is created after the request', () => {
    const records = applyChanges(addRequest(emptySnapshot(), 'birth_grant'), [
      startPregnancy(PREGNANCY_ID, '2027-03-01', NOW),
    ]);
    assert.equal(listReminderDates(records)[0], '2027-03-08');
  });

  test("keep the request's date when it is about another pregnancy than the profile's", () => {
    assert.equal(listReminderDates(addRequest(PREGNANT, 'birth_grant', '2027-10-01'))[0], '2027-10-08');
  });

  test('do not assume a birth after the due date', () => {
    assert.equal(listReminderDates(withGrantRequest, { now: new Date('2027-03-04T07:00:00Z') })[0], '2027-03-11');
  });

  test('stop when `notifyPayments` is off', () => {
    assert.deepEqual(listDatesAfter(patchProfile({ notifyPayments: false })), []);
  });

  test('stop when the pregnancy ends', () => assert.deepEqual(listDatesAfter(END_PREGNANCY), []));

  test('of an ended pregnancy stay off during a later one', () => {
    assert.deepEqual(listDatesAfter(END_PREGNANCY, START_LATER_PREGNANCY), []);
  });

  test('are not planned without rule sets', () => {
    assert.deepEqual(listReminderDates(withGrantRequest, { ruleSets: [] }), []);
  });

  test('match a new calculation with a nearby date of the same pregnancy', () => {
    const records = addRequest(withGrantRequest, 'childcare');
    const matches = listMatchingRequests(createRequest(records, 'birth_grant', '2027-02-20'), {
      records,
      today: TODAY,
    });
    assert.deepEqual(matches, Object.values(withGrantRequest.paymentReminders));
  });
});

describe('saved calculations', () => {
  const calculation = createCalculation({ date: DUE_DATE });
  const records = applyChanges(PREGNANT, [
    saveCalculation('older', calculation, NOW),
    saveCalculation('newer', calculation, new Date('2027-01-07T08:00:00Z')),
  ]);
  const listIdsAfter = (...changes) =>
    listVisibleCalculations(applyChanges(records, changes), TODAY).map(({ id }) => id);

  test('are listed newest first', () => assert.deepEqual(listIdsAfter(), ['newer', 'older']));

  test('are hidden when the pregnancy ends', () => assert.deepEqual(listIdsAfter(END_PREGNANCY), []));

  test('of an ended pregnancy stay hidden during a later one', () => {
    assert.deepEqual(listIdsAfter(END_PREGNANCY, START_LATER_PREGNANCY), []);
  });

  test('are the same only with equal inputs and rule versions', () => {
    const others = [
      createCalculation({ date: DUE_DATE }),
      createCalculation({ date: DUE_DATE, childOrder: 2 }),
      createCalculation({ date: DUE_DATE }, [createRuleSet('2026.2')]),
    ];
    assert.deepEqual(
      others.map((other) => isSameCalculation(calculation, other)),
      [true, false, false],
    );
  });
});
