import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  addDays,
  applyChanges,
  babyStage,
  babyTextWeek,
  birthForm,
  emptySnapshot,
  fieldErrors,
  patchRecord,
  pregnancyForm,
  pregnancyStage,
  pregnancyWeek,
  saveBirth,
  setActionDone,
  stageOf,
  startPregnancy,
  toTypedDate,
  undoEnding,
  unfinishedLastWeek,
} from '../index.js';

const TODAY = '2027-01-07';
const PREGNANCY_ID = '00000000-0000-4000-8000-000000000001';

const getRelativeDate = (dayCount) => addDays(TODAY, dayCount);
const pregnant = applyChanges(emptySnapshot(), [startPregnancy(PREGNANCY_ID, getRelativeDate(50), new Date(TODAY))]);

function addBirth(names) {
  const birth = {
    birthDate: TODAY,
    dueDate: getRelativeDate(50),
    babies: names.map((name) => ({ name, sex: 'unset' })),
  };
  return applyChanges(pregnant, saveBirth(stageOf(pregnant, TODAY), birth));
}

describe('a pregnancy', () => {
  const EXPECTED_WEEKS = { 120: 30, 70: 30, 69: 31, 50: 33, 7: 39, 6: 40, 0: 40, '-1': 41, '-14': 42, '-60': 42 };
  for (const [daysToGo, expected] of Object.entries(EXPECTED_WEEKS)) {
    test(`is in week ${expected} with ${daysToGo} days to go`, () => {
      assert.equal(pregnancyWeek(getRelativeDate(Number(daysToGo)), TODAY), expected);
    });
  }

  test("has the clinic's count of completed weeks", () => {
    assert.deepEqual(pregnancyStage(getRelativeDate(50), TODAY).clinicCount, { weeks: 32, days: 6 });
  });

  test('is early with more than 70 days to go', () => {
    assert.equal(pregnancyStage(getRelativeDate(71), TODAY).kind, 'early');
  });

  test('holds the counter at day 135 when overdue', () => {
    assert.equal(pregnancyStage(getRelativeDate(-5), TODAY).journeyDay, 135);
  });

  test('is outdated from 15 days past the due date', () => {
    assert.deepEqual(
      [-14, -15].map((dayCount) => pregnancyStage(getRelativeDate(dayCount), TODAY).outdated),
      [false, true],
    );
  });

  test("keeps last week's action until it is checked", () => {
    const stage = stageOf(pregnant, TODAY);
    const { ticks } = applyChanges(pregnant, [setActionDone(PREGNANCY_ID, 'preg-32', true, TODAY)]);
    assert.deepEqual([unfinishedLastWeek(stage, {}), unfinishedLastWeek(stage, ticks)], ['preg-32', null]);
  });
});

describe('a baby', () => {
  test('reaches day 500 at 365 days old', () => {
    const { journeyDay, complete } = babyStage(getRelativeDate(-365), null, TODAY);
    assert.deepEqual({ journeyDay, complete }, { journeyDay: 500, complete: false });
  });

  test('completes the journey at 366 days old', () => {
    assert.equal(babyStage(getRelativeDate(-366), null, TODAY).complete, true);
  });

  test('born six weeks early has a real and a corrected age', () => {
    const { week, corrected } = babyStage('2027-01-07', '2027-02-18', '2027-03-04');
    assert.deepEqual([week, corrected.week], [8, 2]);
  });

  test('born early gets the baby text of the corrected week', () => {
    assert.equal(babyTextWeek(babyStage('2027-01-07', '2027-02-18', '2027-03-04'), 'baby-8'), 'baby-2');
  });

  test('born early gets no weekly baby text before the due date', () => {
    assert.equal(babyTextWeek(babyStage('2027-01-07', '2027-02-18', '2027-01-20'), 'baby-1'), null);
  });

  test('born at 37 weeks has no corrected age', () => {
    assert.equal(babyStage(getRelativeDate(-40), getRelativeDate(-19), TODAY).corrected, null);
  });

  test('is 0 days old when the device clock is behind the birth date', () => {
    assert.equal(babyStage(getRelativeDate(2), null, TODAY).ageDays, 0);
  });
});

describe('stageOf', () => {
  const ended = applyChanges(pregnant, [patchRecord('pregnancies', PREGNANCY_ID, { status: 'ended' })]);

  test('lists both twins of one birth', () => {
    const { babies } = stageOf(addBirth(['Айлин', 'Арман']), TODAY);
    assert.deepEqual(
      babies.map(({ name }) => name),
      ['Айлин', 'Арман'],
    );
  });

  test('omits a hidden twin', () => {
    const twins = addBirth(['Айлин', 'Арман']);
    const records = applyChanges(twins, [patchRecord('babies', Object.keys(twins.babies)[0], { hidden: true })]);
    assert.deepEqual(
      stageOf(records, TODAY).babies.map(({ name }) => name),
      ['Арман'],
    );
  });

  test('has no week after a pregnancy ends', () => {
    const { kind, weekKey } = stageOf(ended, TODAY);
    assert.deepEqual({ kind, weekKey }, { kind: 'ended', weekKey: undefined });
  });

  test('resumes the week when the ending is undone', () => {
    assert.equal(stageOf(applyChanges(ended, [undoEnding({ id: PREGNANCY_ID }, {})]), TODAY).week, 33);
  });

  test('follows a later pregnancy', () => {
    const later = startPregnancy(
      '00000000-0000-4000-8000-000000000002',
      getRelativeDate(14),
      new Date(getRelativeDate(1)),
    );
    assert.equal(stageOf(applyChanges(ended, [later]), TODAY).week, 38);
  });
});

describe('the date forms', () => {
  const createBirthValues = (dayCount) => ({
    birthDate: toTypedDate(getRelativeDate(dayCount)),
    dueDate: '',
    babies: [{ name: '', sex: 'unset' }],
  });

  test('reject a due date more than 14 days past', () => {
    const { error } = pregnancyForm(TODAY).safeParse({ dueDate: toTypedDate(getRelativeDate(-15)) });
    assert.deepEqual(fieldErrors(error), { dueDate: 'due_passed' });
  });

  test('reject a birth date in the future', () => {
    const { error } = birthForm(TODAY).safeParse(createBirthValues(1));
    assert.deepEqual(fieldErrors(error), { birthDate: 'birth_in_future' });
  });

  test('reject a birth date more than 365 days past', () => {
    const { error } = birthForm(TODAY).safeParse(createBirthValues(-366));
    assert.deepEqual(fieldErrors(error), { birthDate: 'birth_too_old' });
  });

  test('accept the stored birth date at any age', () => {
    assert.equal(
      birthForm(TODAY, getRelativeDate(-400)).parse(createBirthValues(-400)).birthDate,
      getRelativeDate(-400),
    );
  });
});
