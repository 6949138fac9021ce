import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { findNextVaccination, splitVisitsByDate } from '../index.js';
import { createFamily } from './support/vaccines.js';

const BIRTH_DATE = '2027-01-07';

/** A baby whose birth doses are marked as given. */
function createTrackedFamily(today) {
  const family = createFamily({ birthDate: BIRTH_DATE, today });
  family.markDoses(['hepb-1', 'bcg'], 'given', BIRTH_DATE);
  return family;
}

const getTiming = ({ date, isShifted, isTentative }) => ({ date, isShifted, isTentative });
const getNextVisitKey = (family) => findNextVaccination(family.getVisits(), family.today).key;

describe('status', () => {
  for (const [code, today, expectedStatus] of [
    ['pcv-1', '2027-03-06', 'upcoming'],
    ['pcv-1', '2027-03-07', 'due'],
    ['pcv-1', '2027-04-06', 'due'],
    ['pcv-1', '2027-04-07', 'late'],
    ['mmr-1', '2028-05-06', 'due'],
    ['mmr-1', '2028-05-07', 'late'],
  ]) {
    test(`${code} is ${expectedStatus} on ${today}`, () => {
      assert.equal(createTrackedFamily(today).getDose(code).status, expectedStatus);
    });
  }

  test('shows past visits as unmarked when the user joins with an older baby', () => {
    const visits = createFamily({ birthDate: BIRTH_DATE, today: '2027-04-20' }).getVisits();

    assert.deepEqual(
      visits.map(({ status }) => status),
      ['unmarked', 'unmarked', 'due', 'upcoming', 'upcoming', 'upcoming'],
    );
  });

  test('keeps visits before the first marked one unmarked', () => {
    const family = createFamily({ birthDate: BIRTH_DATE, today: '2027-04-20' });
    family.markDoses(['penta-2'], 'given', '2027-04-08');

    assert.equal(family.getVisit('2-months').status, 'unmarked');
  });

  for (const [today, expectedStatus] of [
    ['2027-04-30', 'postponed'],
    ['2027-05-01', 'due'],
    ['2027-05-15', 'due'],
    ['2027-05-16', 'late'],
  ]) {
    test(`a dose postponed to 2027-05-01 is ${expectedStatus} on ${today}`, () => {
      const family = createTrackedFamily('2027-03-07');
      family.markDoses(['pcv-1'], 'postponed', '2027-05-01');
      family.today = today;

      assert.equal(family.getDose('pcv-1').status, expectedStatus);
    });
  }

  test('a dose postponed without a date never becomes late', () => {
    const family = createTrackedFamily('2027-03-07');
    family.markDoses(['pcv-1'], 'postponed');
    family.today = '2028-01-01';

    assert.equal(family.getDose('pcv-1').status, 'postponed');
  });
});

describe('minimum intervals', () => {
  test('a late dose shifts each later dose of its series', () => {
    const family = createTrackedFamily('2027-04-01');
    family.markDoses(['hexa-1'], 'given', '2027-04-01');

    assert.deepEqual(getTiming(family.getDose('penta-2')), { date: '2027-04-29', isShifted: true, isTentative: false });
    assert.deepEqual(getTiming(family.getDose('hexa-3')), { date: '2027-05-27', isShifted: true, isTentative: false });
  });

  test('a late dose does not shift another series', () => {
    const family = createTrackedFamily('2027-04-01');
    family.markDoses(['hexa-1'], 'given', '2027-04-01');

    assert.equal(family.getDose('pcv-2').date, '2027-05-07');
  });

  test('a delay that leaves exactly the minimum interval shifts nothing', () => {
    const family = createTrackedFamily('2027-03-10');
    family.markDoses(['hexa-1'], 'given', '2027-03-10');

    assert.deepEqual(getTiming(family.getDose('penta-2')), {
      date: '2027-04-07',
      isShifted: false,
      isTentative: false,
    });
  });

  test('the booster follows the third dose by six calendar months', () => {
    const family = createTrackedFamily('2028-03-31');
    family.markDoses(['hexa-3'], 'given', '2028-03-31');

    assert.equal(family.getDose('penta-4').date, '2028-09-30');
  });

  test('a postponement with a date shifts the next dose from that date', () => {
    const family = createTrackedFamily('2027-03-07');
    family.markDoses(['pcv-1'], 'postponed', '2027-04-01');

    assert.deepEqual(getTiming(family.getDose('pcv-2')), { date: '2027-05-27', isShifted: true, isTentative: false });
  });

  test('a postponement without a date shifts the next dose from today, tentatively', () => {
    const family = createTrackedFamily('2027-04-01');
    family.markDoses(['pcv-1'], 'postponed');

    assert.deepEqual(getTiming(family.getDose('pcv-2')), { date: '2027-05-27', isShifted: true, isTentative: true });
  });

  test('a missed dose shifts the next dose from today, tentatively', () => {
    const family = createTrackedFamily('2027-04-10');

    assert.deepEqual(getTiming(family.getDose('penta-2')), { date: '2027-05-08', isShifted: true, isTentative: true });
  });

  test('a missed birth dose does not delay the 2-month dose', () => {
    const family = createTrackedFamily('2027-03-01');
    family.markDoses(['hepb-1'], 'due');

    assert.equal(family.getDose('hexa-1').date, '2027-03-07');
  });

  test('a birth dose given late shifts the 2-month dose', () => {
    const family = createTrackedFamily('2027-03-01');
    family.markDoses(['hepb-1'], 'given', '2027-03-01');

    assert.equal(family.getDose('hexa-1').date, '2027-03-29');
  });

  test('the interval overrides a postponement date that has become too early', () => {
    const family = createTrackedFamily('2027-04-01');
    family.markDoses(['penta-2'], 'postponed', '2027-04-15');
    family.markDoses(['hexa-1'], 'given', '2027-04-01');

    assert.equal(family.getDose('penta-2').date, '2027-04-29');
  });
});

describe('findNextVaccination', () => {
  test('skips unmarked visits', () => {
    assert.equal(getNextVisitKey(createFamily({ birthDate: BIRTH_DATE, today: '2027-08-01' })), '12-months');
  });

  test('returns a late visit when no fixed date is near', () => {
    assert.equal(getNextVisitKey(createTrackedFamily('2027-08-01')), '2-months');
  });

  test('prefers a visit within 14 days to a dose postponed without a date', () => {
    const family = createTrackedFamily('2027-03-01');
    family.markDoses(['bcg'], 'postponed');

    assert.equal(getNextVisitKey(family), '2-months');
  });
});

describe('splitVisitsByDate', () => {
  const listDates = (family) => splitVisitsByDate([family.getVisit('2-months')], family.today).map(({ date }) => date);

  test('returns one entry for each date of a partly postponed visit', () => {
    const family = createTrackedFamily('2027-03-01');
    family.markDoses(['hexa-1'], 'postponed', '2027-03-20');

    assert.deepEqual(listDates(family), ['2027-03-07', '2027-03-20']);
  });

  test('omits tentative dates', () => {
    const family = createTrackedFamily('2027-03-01');
    family.markDoses(['hexa-1', 'pcv-1'], 'postponed');

    assert.deepEqual(listDates(family), []);
  });
});
