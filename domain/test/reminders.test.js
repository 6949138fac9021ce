import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { addDays, instantInAlmaty, patchRecord, planReminders, stageOf, todayInAlmaty } from '../index.js';
import { createFamily, VACCINES } from './support/vaccines.js';

const TODAY = '2027-01-07';
const VISIT_REMINDER_DATES = ['2027-03-06', '2027-04-06', '2027-05-06', '2028-01-06', '2028-07-06'];

const createAccount = (details) => createFamily({ today: TODAY, ...details });

const listReminders = ({ records, vaccines, today }, { awaitedDueDate = null, time = '12:00' } = {}) =>
  planReminders({ records, library: { vaccines }, awaitedDueDate, now: instantInAlmaty(today, time) });

const listDates = (kind, family, options) =>
  listReminders(family, options)
    .filter((reminder) => reminder.kind === kind)
    .map(({ at }) => todayInAlmaty(at));

describe('week 30', () => {
  test('fires at 10:00 UTC+5, 70 days before awaitedDueDate', () => {
    const reminders = listReminders(createAccount(), { awaitedDueDate: '2027-05-07' });

    assert.deepEqual(reminders, [
      { id: 'week30:start:2027-02-26', kind: 'week30', at: new Date('2027-02-26T05:00:00Z'), link: 'today' },
    ]);
  });

  test('follows a due date that was corrected to before week 30', () => {
    assert.deepEqual(listDates('week30', createAccount({ dueDate: '2027-05-07' })), ['2027-02-26']);
  });

  test('is omitted for a corrected due date when notifyWeek is false', () => {
    assert.deepEqual(listReminders(createAccount({ dueDate: '2027-05-07', notifyWeek: false })), []);
  });

  test('is omitted once the stage is pregnant', () => {
    assert.deepEqual(
      listDates('week30', createAccount({ dueDate: '2027-02-26' }), { awaitedDueDate: '2027-05-07' }),
      [],
    );
  });
});

describe('new week', () => {
  for (const details of [{ dueDate: '2027-02-26' }, { birthDate: '2026-12-01' }]) {
    test(`fires on the next eight days on which the week changes, for ${JSON.stringify(details)}`, () => {
      const family = createAccount(details);
      const getWeek = (date) => stageOf(family.records, date).weekKey;
      const nextDates = Array.from({ length: 8 * 7 }, (_, index) => addDays(TODAY, index + 1));

      assert.deepEqual(
        listDates('week', family),
        nextDates.filter((date) => getWeek(date) !== getWeek(addDays(date, -1))),
      );
    });
  }

  for (const [time, expectedDate] of [
    ['09:59', TODAY],
    ['10:00', '2027-01-14'],
  ]) {
    test(`starts with ${expectedDate} at ${time} on the first day of a week`, () => {
      assert.equal(listDates('week', createAccount({ birthDate: '2026-12-31' }), { time })[0], expectedDate);
    });
  }

  test('does not fire on the day of birth', () => {
    assert.equal(listDates('week', createAccount({ birthDate: TODAY }), { time: '03:00' })[0], '2027-01-14');
  });

  test('ends with pregnancy week 42', () => {
    assert.deepEqual(listDates('week', createAccount({ dueDate: TODAY })), ['2027-01-08', '2027-01-15']);
  });

  test('ends with baby week 52', () => {
    assert.deepEqual(listDates('week', createAccount({ birthDate: '2026-01-10' })), ['2027-01-09']);
  });

  test('is omitted when notifyWeek is false', () => {
    assert.deepEqual(listDates('week', createAccount({ birthDate: TODAY, notifyWeek: false })), []);
  });
});

describe('visits', () => {
  const createTwins = () => createAccount({ birthDate: TODAY, babies: ['Айлин', 'Арман'] });

  test('twins share one reminder per visit', () => {
    assert.deepEqual(listDates('vaccine', createTwins()), VISIT_REMINDER_DATES);
  });

  test("a twin's separate visit links to that twin", () => {
    const family = createTwins();
    family.markDoses(['bcg'], 'postponed', '2027-02-01', [1]);

    const reminder = listReminders(family).find(({ id }) => id === 'vaccine:visit:2027-01-31');
    assert.equal(reminder.link, `vaccinations?babyId=${family.getStage().babies[1].id}`);
  });

  test('a hidden twin has no reminders', () => {
    const family = createTwins();
    family.markDoses(['bcg'], 'postponed', '2027-02-01', [1]);
    family.applyChanges([patchRecord('babies', family.getStage().babies[1].id, { hidden: true })]);

    assert.deepEqual(listDates('vaccine', family), VISIT_REMINDER_DATES);
  });

  for (const [state, date] of [
    ['given', TODAY],
    ['postponed', null],
  ]) {
    test(`a visit marked ${state} with date ${date} has no reminder`, () => {
      const family = createAccount({ birthDate: TODAY });
      family.markDoses(['hexa-1', 'pcv-1'], state, date);

      assert.deepEqual(listDates('vaccine', family), VISIT_REMINDER_DATES.slice(1));
    });
  }

  test('the 18-month reminder outlasts the first year', () => {
    assert.deepEqual(listDates('vaccine', createAccount({ birthDate: '2025-12-01' })), ['2027-05-31']);
  });

  test('planned visits have no reminders', () => {
    assert.deepEqual(listDates('vaccine', createAccount({ dueDate: '2027-02-26' })), []);
  });

  test('there are none when notifyVaccines is false', () => {
    assert.deepEqual(listDates('vaccine', createAccount({ birthDate: TODAY, notifyVaccines: false })), []);
  });
});

test('keeps the soonest 60 of 100 candidates', () => {
  const vaccines = Array.from({ length: 100 }, (_, index) => {
    const ageDays = 101 - index;
    return { ...VACCINES[0], id: randomUUID(), ageUnit: 'days', ageFrom: ageDays, ageTo: ageDays, previousCode: null };
  });
  const family = createAccount({ birthDate: TODAY, notifyWeek: false, vaccines });

  assert.deepEqual(
    listDates('vaccine', family),
    Array.from({ length: 60 }, (_, index) => addDays(TODAY, index + 1)),
  );
});
