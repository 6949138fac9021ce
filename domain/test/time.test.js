import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  addDays,
  addMonths,
  daysBetween,
  fromLocalDate,
  listWeeksOfMonth,
  monthsAndDaysBetween,
  timeInAlmaty,
  todayInAlmaty,
  toLocalDate,
} from '../index.js';

fc.configureGlobal({ seed: 20270107 });

const anyDate = fc.integer({ min: 0, max: 3000 }).map((dayCount) => addDays('2024-01-01', dayCount));

test('Almaty time is UTC+5', () => {
  const instant = new Date('2027-01-07T18:30Z');
  assert.deepEqual([todayInAlmaty(instant), timeInAlmaty(instant)], ['2027-01-07', '23:30']);
});

test('the date in Almaty changes at 19:00 UTC', () => {
  assert.equal(todayInAlmaty(new Date('2027-01-07T19:00Z')), '2027-01-08');
});

test('adding a month to the 31st gives the last day of a shorter month', () => {
  assert.deepEqual([addMonths('2027-01-31', 1), addMonths('2028-01-31', 1)], ['2027-02-28', '2028-02-29']);
});

test('a date picked at 03:00 in Almaty keeps its day', () => {
  process.env.TZ = 'Asia/Almaty';
  assert.equal(fromLocalDate(new Date('2027-01-07T03:00+05:00')), '2027-01-07');
});

for (const timeZone of ['Asia/Almaty', 'America/Los_Angeles', 'Pacific/Kiritimati']) {
  test(`a date survives a round trip through a picker in ${timeZone}`, () => {
    process.env.TZ = timeZone;
    fc.assert(fc.property(anyDate, (date) => assert.equal(fromLocalDate(toLocalDate(date)), date)));
  });
}

test('daysBetween inverts addDays', () => {
  fc.assert(
    fc.property(anyDate, fc.integer({ min: -800, max: 800 }), (date, dayCount) => {
      assert.equal(daysBetween(date, addDays(date, dayCount)), dayCount);
    }),
  );
});

test('an age in months and days adds back to the end date', () => {
  fc.assert(
    fc.property(anyDate, fc.nat(800), (startDate, dayCount) => {
      const endDate = addDays(startDate, dayCount);
      const { months, days } = monthsAndDaysBetween(startDate, endDate);
      assert.equal(addDays(addMonths(startDate, months), days), endDate);
      assert.ok(days >= 0 && days <= 30);
    }),
  );
});

test('a month that starts on a Sunday spans six weeks from Monday', () => {
  const mondays = listWeeksOfMonth('2027-08').map(([monday]) => monday);
  assert.deepEqual(mondays, ['2027-07-26', '2027-08-02', '2027-08-09', '2027-08-16', '2027-08-23', '2027-08-30']);
});

test('the weeks of a month hold each of its dates once, in the column of its weekday', () => {
  fc.assert(
    fc.property(anyDate, (date) => {
      const columnIndexes = listWeeksOfMonth(date.slice(0, 7)).map((week) => week.indexOf(date));
      const expectedIndex = (new Date(date).getUTCDay() + 6) % 7;
      assert.deepEqual(
        columnIndexes.filter((index) => index !== -1),
        [expectedIndex],
      );
    }),
  );
});
