import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  addDays,
  daysBetween,
  instantInAlmaty,
  invertDoseMarkChanges,
  isVaccinationPending,
  monthsAndDaysBetween,
  planReminders,
  splitVisitsByDate,
} from '../index.js';
import { createFamily, VACCINES } from './support/vaccines.js';

const OPTIONS = { seed: 612, numRuns: 60 };

const markArbitrary = fc.record({
  code: fc.constantFrom(...VACCINES.map(({ code }) => code)),
  state: fc.constantFrom('given', 'postponed', 'due'),
  ageDays: fc.option(fc.nat(700)),
});

const scenarioArbitrary = fc.record({
  birthOffset: fc.nat(1461),
  ageDays: fc.nat(600),
  marks: fc.array(markArbitrary, { maxLength: 8 }),
});

function applyMark(family, { code, state, ageDays }) {
  const date = ageDays === null ? null : addDays(family.getStage().birthDate, ageDays);
  return family.markDoses([code], state, state === 'given' && date > family.today ? family.today : date);
}

function buildFamily({ birthOffset, ageDays, marks }) {
  const birthDate = addDays('2026-01-01', birthOffset);
  const family = createFamily({ birthDate, today: addDays(birthDate, ageDays) });
  for (const mark of marks) applyMark(family, mark);
  return family;
}

const checkProperty = (assertProperty) =>
  fc.assert(
    fc.property(scenarioArbitrary, markArbitrary, (scenario, mark) => assertProperty(buildFamily(scenario), mark)),
    OPTIONS,
  );

const countUnits = (from, to, unit) =>
  unit === 'days' ? daysBetween(from, to) : monthsAndDaysBetween(from, to).months;

test('every dose of the schedule appears exactly once', () => {
  checkProperty((family) => {
    assert.deepEqual(
      family
        .getDoses()
        .map(({ id }) => id)
        .sort(),
      VACCINES.map(({ id }) => id).sort(),
    );
  });
});

test('no pending dose is dated before its minimum age', () => {
  checkProperty((family) => {
    for (const { vaccine, date } of family.getDoses().filter(isVaccinationPending)) {
      assert.ok(countUnits(family.getStage().birthDate, date, vaccine.ageUnit) >= vaccine.ageFrom, vaccine.code);
    }
  });
});

test('no pending dose is closer to the previous one than its minimum interval', () => {
  checkProperty((family) => {
    const doses = family.getDoses();
    for (const { vaccine, date } of doses.filter(isVaccinationPending)) {
      const previous = doses.find((dose) => dose.vaccine.code === vaccine.previousCode);
      const isAfterSkippedBirthDose = vaccine.previousCode === 'hepb-1' && previous.isTentative;
      if (!previous?.date || isAfterSkippedBirthDose) continue;
      assert.ok(countUnits(previous.date, date, vaccine.minIntervalUnit) >= vaccine.minInterval, vaccine.code);
    }
  });
});

test('Undo restores the records after any mark', () => {
  checkProperty((family, mark) => {
    const { vaccineRecords } = family.records;
    family.applyChanges(invertDoseMarkChanges(applyMark(family, mark), vaccineRecords));

    assert.deepEqual(family.records.vaccineRecords, vaccineRecords);
  });
});

test('each future date in the calendar has exactly one reminder, on the day before', () => {
  checkProperty(({ records, vaccines, today, getVisits }) => {
    const futureDates = splitVisitsByDate(getVisits(), today)
      .map(({ date }) => date)
      .filter((date) => date > today);
    const reminders = planReminders({ records, library: { vaccines }, now: instantInAlmaty(today) });

    assert.deepEqual(
      reminders.filter(({ kind }) => kind === 'vaccine').map(({ at }) => at),
      [...new Set(futureDates)].map((date) => instantInAlmaty(addDays(date, -1), '10:00')),
    );
  });
});
