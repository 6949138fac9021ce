import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { fieldErrors, vaccineSchema } from '../index.js';
import { createFamily, patchVaccine, VACCINES } from './support/vaccines.js';

const listVisitDates = (family) => family.getVisits().map(({ date }) => date);

describe('calendar dates', () => {
  test('groups the national schedule into six visits', () => {
    const visits = createFamily({ birthDate: '2027-01-07', today: '2027-01-07' }).getVisits();

    assert.deepEqual(
      visits.map(({ date, doses }) => [date, ...doses.map(({ vaccine }) => vaccine.code)]),
      [
        ['2027-01-07', 'hepb-1', 'bcg'],
        ['2027-03-07', 'hexa-1', 'pcv-1'],
        ['2027-04-07', 'penta-2'],
        ['2027-05-07', 'hexa-3', 'pcv-2'],
        ['2028-01-07', 'mmr-1', 'pcv-3', 'opv'],
        ['2028-07-07', 'penta-4'],
      ],
    );
  });

  for (const [birthDate, ...laterDates] of [
    ['2026-12-31', '2027-02-28', '2027-03-31', '2027-04-30', '2027-12-31', '2028-06-30'],
    ['2026-08-31', '2026-10-31', '2026-11-30', '2026-12-31', '2027-08-31', '2028-02-29'],
    ['2028-02-29', '2028-04-29', '2028-05-29', '2028-06-29', '2029-02-28', '2029-08-29'],
  ]) {
    test(`clamps the visits of a baby born on ${birthDate} to the end of shorter months`, () => {
      assert.deepEqual(listVisitDates(createFamily({ birthDate, today: birthDate })), [birthDate, ...laterDates]);
    });
  }

  test('uses the real age of a baby born six weeks early', () => {
    const family = createFamily({ birthDate: '2027-01-07', dueDate: '2027-02-18', today: '2027-03-04' });

    assert.equal(family.getVisit('2-months').date, '2027-03-07');
  });

  test('plans from the due date before the birth', () => {
    const family = createFamily({ dueDate: '2027-02-26', today: '2027-01-07' });

    assert.deepEqual(listVisitDates(family).slice(0, 2), ['2027-02-26', '2027-04-26']);
  });

  test('keeps every dose planned when the due date has passed', () => {
    const doses = createFamily({ dueDate: '2026-10-01', today: '2027-01-07' }).getDoses();

    assert.deepEqual(new Set(doses.map(({ status }) => status)), new Set(['planned']));
  });

  test('lists the visits without dates when there is no stage', () => {
    assert.deepEqual(listVisitDates(createFamily({ today: '2027-01-07' })), Array(6).fill(null));
  });
});

describe('a changed schedule', () => {
  const createToddler = () => createFamily({ birthDate: '2026-01-07', today: '2027-01-20' });
  const WITHOUT_OPV = VACCINES.filter(({ code }) => code !== 'opv');

  test('completes a visit whose only remaining dose is retired', () => {
    const family = createToddler();
    family.markDoses(['mmr-1', 'pcv-3'], 'given', '2027-01-10');
    family.vaccines = patchVaccine('opv', { retired: true });

    assert.equal(family.getVisit('12-months').status, 'given');
  });

  test('keeps a retired dose that was given', () => {
    const family = createToddler();
    family.markDoses(['opv'], 'given', '2027-01-10');
    family.vaccines = patchVaccine('opv', { retired: true });

    assert.equal(family.getDose('opv').date, '2027-01-10');
  });

  test('omits a retired dose from the planned timeline', () => {
    const vaccines = patchVaccine('opv', { retired: true });

    assert.equal(createFamily({ dueDate: '2027-02-26', today: '2027-01-07', vaccines }).getDose('opv'), undefined);
  });

  test('keeps the name and date of a withdrawn dose that was given', () => {
    const family = createToddler();
    family.markDoses(['opv'], 'given', '2027-01-10');
    family.vaccines = WITHOUT_OPV;

    const [dose] = family.getVisit('other').doses;
    assert.deepEqual([dose.name.ru, dose.date], ['Полиомиелит, капли', '2027-01-10']);
  });

  test('drops a withdrawn dose that was only postponed', () => {
    const family = createToddler();
    family.markDoses(['opv'], 'postponed');
    family.vaccines = WITHOUT_OPV;

    assert.equal(family.getDoses().length, WITHOUT_OPV.length);
  });

  test('keeps a record when editors change the code and the age of its dose', () => {
    const family = createToddler();
    family.markDoses(['mmr-1'], 'given', '2027-01-10');
    family.vaccines = patchVaccine('mmr-1', { code: 'mmr', ageFrom: 9 });

    assert.equal(family.getVisit('9-months').date, '2027-01-10');
  });

  test('continues a series across a retired dose', () => {
    const vaccines = patchVaccine('penta-2', { retired: true });
    const family = createFamily({ birthDate: '2027-01-07', today: '2027-05-01', vaccines });
    family.markDoses(['hexa-1'], 'given', '2027-05-01');

    assert.equal(family.getDose('hexa-3').date, '2027-05-29');
  });

  test('ignores a previousCode that forms a cycle', () => {
    const vaccines = patchVaccine('pcv-1', { previousCode: 'pcv-3', minInterval: 28 });
    const family = createFamily({ birthDate: '2027-01-07', today: '2027-01-07', vaccines });

    assert.equal(family.getDose('pcv-1').date, '2027-03-07');
  });
});

describe('vaccineSchema', () => {
  const PCV_2 = VACCINES.find(({ code }) => code === 'pcv-2');

  for (const [fields, expectedErrors] of [
    [{ ageTo: 3 }, { ageTo: 'range_backwards' }],
    [{ ageTo: 122 }, { ageTo: 'too_big' }],
    [{ code: 'пневмо 2' }, { code: 'invalid' }],
    [{ previousCode: 'pcv-2' }, { previousCode: 'invalid' }],
    [{ minInterval: null }, { minInterval: 'required' }],
    [{ previousCode: '' }, { previousCode: 'required' }],
  ]) {
    test(`rejects ${JSON.stringify(fields)}`, () => {
      assert.deepEqual(fieldErrors(vaccineSchema.safeParse({ ...PCV_2, ...fields }).error), expectedErrors);
    });
  }

  test('normalizes the case and spacing of a code', () => {
    assert.equal(vaccineSchema.parse({ ...PCV_2, previousCode: ' PCV-1 ' }).previousCode, 'pcv-1');
  });
});
