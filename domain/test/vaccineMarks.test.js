import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { buildCatchUpChanges, createDoseMarkSchema, fieldErrors, patchRecord } from '../index.js';
import { createFamily } from './support/vaccines.js';

const BIRTH_DATE = '2027-01-07';
const TODAY = '2027-03-10';

const createTwins = () => createFamily({ birthDate: BIRTH_DATE, today: TODAY, babies: ['Айлин', 'Арман'] });
const getTwinValues = (family, code, field) => [0, 1].map((babyIndex) => family.getDose(code, babyIndex)[field]);

describe('marks', () => {
  test('marking a dose due again removes both of its records', () => {
    const family = createTwins();
    family.markDoses(['pcv-1'], 'postponed', '2027-03-20');
    family.markDoses(['pcv-1'], 'given', TODAY);
    family.markDoses(['pcv-1'], 'due');

    assert.deepEqual(family.records.vaccineRecords, {});
  });

  test('a postponement from a stale device does not override a given dose', () => {
    const family = createTwins();
    const staleChanges = family.markDoses(['pcv-1'], 'postponed', '2027-03-20');
    family.markDoses(['pcv-1'], 'given', TODAY);
    family.applyChanges(staleChanges);

    assert.equal(family.getDose('pcv-1').status, 'given');
  });

  test('"all given so far" from a stale device does not erase a recorded date', () => {
    const family = createTwins();
    const staleChanges = buildCatchUpChanges(family.getTimelines()[0]);
    family.markDoses(['bcg'], 'given', BIRTH_DATE);
    family.applyChanges(staleChanges);

    assert.equal(family.getDose('bcg').date, BIRTH_DATE);
  });

  test('doses from "all given so far" can be marked due again', () => {
    const family = createTwins();
    family.applyChanges(buildCatchUpChanges(family.getTimelines()[0]));
    family.markDoses(['hepb-1', 'bcg'], 'due');

    assert.deepEqual(family.records.vaccineRecords, {});
  });

  test('"all given so far" marks only the past visits, without dates', () => {
    const family = createTwins();
    family.applyChanges(buildCatchUpChanges(family.getTimelines()[0]));

    const givenDoses = family.getDoses().filter(({ status }) => status === 'given');
    assert.deepEqual(
      givenDoses.map(({ vaccine, date }) => [vaccine.code, date]),
      [
        ['hepb-1', null],
        ['bcg', null],
      ],
    );
  });
});

describe('twins', () => {
  test('a mark for one twin leaves the other due', () => {
    const family = createTwins();
    family.markDoses(['pcv-1'], 'given', TODAY, [1]);

    assert.deepEqual(getTwinValues(family, 'pcv-1', 'status'), ['due', 'given']);
  });

  test('a mark for both keeps the date of the twin who already had the dose', () => {
    const family = createTwins();
    family.markDoses(['pcv-1'], 'given', '2027-03-08', [1]);
    family.markDoses(['pcv-1'], 'given', TODAY, [0, 1]);

    assert.deepEqual(getTwinValues(family, 'pcv-1', 'date'), [TODAY, '2027-03-08']);
  });

  test('a correction for both changes both dates', () => {
    const family = createTwins();
    family.markDoses(['pcv-1'], 'given', TODAY, [0, 1]);
    family.markDoses(['pcv-1'], 'given', '2027-03-08', [0, 1]);

    assert.deepEqual(getTwinValues(family, 'pcv-1', 'date'), ['2027-03-08', '2027-03-08']);
  });

  test('a hidden twin has no timeline', () => {
    const family = createTwins();
    family.applyChanges([patchRecord('babies', family.getStage().babies[0].id, { hidden: true })]);

    assert.deepEqual(
      family.getTimelines().map(({ baby }) => baby.name),
      ['Арман'],
    );
  });

  test("a withdrawn dose of one twin stays out of the other's timeline", () => {
    const family = createTwins();
    family.markDoses(['bcg'], 'given', BIRTH_DATE, [1]);
    family.vaccines = [];

    assert.deepEqual(family.getVisits(0), []);
  });
});

describe('a corrected birth date', () => {
  const setBirthDate = (family, birthDate) =>
    family.applyChanges([patchRecord('babies', family.getStage().babies[0].id, { birthDate })]);

  function createConflictingFamily() {
    const family = createFamily({ birthDate: BIRTH_DATE, today: TODAY });
    family.markDoses(['bcg'], 'given', BIRTH_DATE);
    setBirthDate(family, '2027-01-17');
    return family;
  }

  test('keeps a dose recorded before the new date as given, and flags its date', () => {
    const { status, date, hasDateConflict } = createConflictingFamily().getDose('bcg');

    assert.deepEqual({ status, date, hasDateConflict }, { status: 'given', date: null, hasDateConflict: true });
  });

  test('restores the recorded date when the correction is reverted', () => {
    const family = createConflictingFamily();
    setBirthDate(family, BIRTH_DATE);

    assert.equal(family.getDose('bcg').date, BIRTH_DATE);
  });
});

describe('createDoseMarkSchema', () => {
  const { doses } = createTwins().getVisit('3-months');
  const schema = createDoseMarkSchema({ doses, birthDate: BIRTH_DATE, today: TODAY });
  const parseForm = (values) => schema.safeParse({ doseIds: [doses[0].id], babyIds: ['baby'], ...values });

  for (const [givenOn, expectedDate] of [
    ['07.01.2027', BIRTH_DATE],
    [' 10/3/27 ', TODAY],
    ['8 Наурыз 2027', '2027-03-08'],
  ]) {
    test(`parses givenOn "${givenOn}"`, () => {
      assert.equal(parseForm({ state: 'given', givenOn }).data.givenOn, expectedDate);
    });
  }

  test('accepts a postponement without a date, ignoring givenOn', () => {
    assert.equal(parseForm({ state: 'postponed', postponedTo: ' ', givenOn: 'x' }).data.postponedTo, null);
  });

  for (const [values, expectedErrors] of [
    [{ state: 'given', givenOn: '' }, { givenOn: 'required' }],
    [{ state: 'given', givenOn: '29.02.2027' }, { givenOn: 'date_unreadable' }],
    [{ state: 'given', givenOn: '06.01.2027' }, { givenOn: 'given_before_birth' }],
    [{ state: 'given', givenOn: '11.03.2027' }, { givenOn: 'given_in_future' }],
    [{ state: 'postponed', postponedTo: '09.03.2027' }, { postponedTo: 'postponed_to_past' }],
    [{ state: 'postponed', postponedTo: '06.04.2027' }, { postponedTo: 'postponed_too_early' }],
    [{ state: 'postponed', postponedTo: '10.04.2072' }, { postponedTo: 'postponed_too_far' }],
    [{ state: 'due', doseIds: [] }, { doseIds: 'no_dose_selected' }],
    [{ state: 'due', doseIds: ['withdrawn'] }, { doseIds: 'no_dose_selected' }],
    [{ state: 'due', babyIds: [] }, { babyIds: 'no_baby_selected' }],
  ]) {
    test(`rejects ${JSON.stringify(values)}`, () => {
      assert.deepEqual(fieldErrors(parseForm(values).error), expectedErrors);
    });
  }
});
