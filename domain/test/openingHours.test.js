import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import {
  addDays,
  fieldErrors,
  formatMinutesOfDay,
  formatOpeningHours,
  getOpeningState,
  hoursEditorField,
  instantInAlmaty,
  isOpenAt,
  listWeekSpans,
  MINUTE_MS,
  MINUTES_PER_DAY,
  parseOpeningHours,
  parseTypedTime,
  WEEKDAY_CODES,
} from '../index.js';

const MONDAY = '2027-01-04';
const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;
const SEEDED = { seed: 20270104, numRuns: 300 };

function getInstant(dayAndTime) {
  const [day, time] = dayAndTime.split(' ');
  return instantInAlmaty(addDays(MONDAY, WEEKDAY_CODES.indexOf(day)), time);
}

const addMinutes = (instant, minutes) => new Date(instant.getTime() + minutes * MINUTE_MS);

describe('isOpenAt', () => {
  const cases = [
    ['24/7', 'Su 03:00', true],
    ['Fr 10:00-02:00', 'Sa 01:00', true],
    ['Fr 10:00-02:00', 'Sa 02:00', false],
    ['Fr 10:00-02:00', 'Fr 01:00', false],
    ['Fr 10:00-26:00', 'Sa 01:59', true],
    ['Su 20:00-03:00', 'Mo 02:00', true],
    ['Fr 10:00-02:00; Sa 12:00-18:00', 'Sa 01:00', true],
    ['Mo-Fr 09:00-18:00', 'Mo 09:00', true],
    ['Mo-Fr 09:00-18:00', 'Fr 18:00', false],
    ['Mo-Fr 09:00-18:00', 'Sa 12:00', false],
    ['Fr-Mo 09:00-18:00', 'Su 12:00', true],
    ['Fr-Mo 09:00-18:00', 'Tu 12:00', false],
    ['Mo,We-Th 09:00-18:00', 'Th 12:00', true],
    ['Mo,We-Th 09:00-18:00', 'Tu 12:00', false],
    ['Mo-Fr 09:00-13:00,14:00-18:00', 'Tu 13:30', false],
    ['Mo-Fr 09:00-13:00,14:00-18:00', 'Tu 14:00', true],
    ['10:00-22:00', 'Su 21:59', true],
    ['10:00-00:00', 'Su 23:59', true],
    ['Mo-Su 10:00-22:00; We off', 'We 12:00', false],
    ['24/7; Su off', 'Su 12:00', false],
    ['off', 'Mo 12:00', false],
    [' mo – FR  9:00 - 18:00 ; ', 'Tu 12:00', true],
  ];
  for (const [hours, dayAndTime, expected] of cases) {
    test(`returns ${expected} for "${hours}" on ${dayAndTime}`, () => {
      assert.equal(isOpenAt(hours, getInstant(dayAndTime)), expected);
    });
  }

  const unsupported = ['', null, undefined, 'с 10 до 22', 'Mo-Fr', 'Mo 25:00-26:00', 'Mo 10:60-12:00', '24/7; PH off'];
  for (const hours of unsupported) {
    test(`returns null for ${JSON.stringify(hours)}`, () => {
      assert.equal(isOpenAt(hours, getInstant('Mo 11:00')), null);
    });
  }

  test('uses UTC+5', () => {
    assert.equal(isOpenAt('Th 23:00-24:00', new Date('2027-01-07T18:30:00Z')), true);
  });
});

describe('getOpeningState', () => {
  test('joins spans that touch at midnight', () => {
    const { nextChange } = getOpeningState('Mo 20:00-24:00; Tu 00:00-03:00', getInstant('Mo 21:00'));
    assert.deepEqual(nextChange, { time: '03:00', weekday: 1, minutesAway: 360 });
  });

  test('finds the next opening after a weekend', () => {
    const { nextChange } = getOpeningState('Mo-Fr 09:00-18:00', getInstant('Fr 18:00'));
    assert.deepEqual(nextChange, { time: '09:00', weekday: 0, minutesAway: 63 * 60 });
  });

  test('has no next change for 24/7', () => {
    assert.deepEqual(getOpeningState('24/7', getInstant('We 23:59')), { isOpen: true, nextChange: null });
  });
});

describe('hours editor', () => {
  const times = {
    9: 540,
    '09:30': 570,
    930: 570,
    '9.30': 570,
    ' 21 00 ': 1260,
    '24:00': 1440,
    '24:01': null,
    '9:5': null,
  };
  for (const [text, expected] of Object.entries(times)) {
    test(`parses the time "${text}" as ${expected}`, () => assert.equal(parseTypedTime(text), expected));
  }

  test('writes two periods on one weekday as two spans', () => {
    const periods = [
      { weekdays: [0, 1, 2, 3, 4], opens: '14', closes: '18' },
      { weekdays: [0, 1, 2, 3, 4, 5], opens: '9', closes: '13' },
    ];
    assert.equal(hoursEditorField.parse({ mode: 'weekly', periods }), 'Mo-Fr 09:00-13:00,14:00-18:00; Sa 09:00-13:00');
  });

  test('ignores unfinished periods outside the weekly mode', () => {
    assert.equal(hoursEditorField.parse({ mode: 'always', periods: [{ weekdays: [], opens: '' }] }), '24/7');
  });

  test('names each invalid field of a period', () => {
    const { error } = hoursEditorField.safeParse({
      mode: 'weekly',
      periods: [{ weekdays: [], opens: '25', closes: '' }],
    });
    assert.deepEqual(fieldErrors(error), {
      'periods.0.weekdays': 'weekdays_required',
      'periods.0.opens': 'time_unreadable',
      'periods.0.closes': 'required',
    });
  });
});

describe('properties', () => {
  const minuteOfDay = fc.nat(47).map((halfHours) => halfHours * 30);
  const anyPeriods = fc.array(
    fc.record({ weekdays: fc.uniqueArray(fc.nat(6), { minLength: 1 }), opens: minuteOfDay, closes: minuteOfDay }),
    { minLength: 1, maxLength: 7 },
  );
  const minuteOfWeek = fc.nat(MINUTES_PER_WEEK / 15 - 1).map((quarters) => quarters * 15);

  const buildHours = (periods) =>
    hoursEditorField.parse({
      mode: 'weekly',
      periods: periods.map(({ weekdays, opens, closes }) => ({
        weekdays,
        opens: formatMinutesOfDay(opens),
        closes: formatMinutesOfDay(closes),
      })),
    });

  test("the editor's string is open exactly during the entered periods", () => {
    const property = fc.property(anyPeriods, minuteOfWeek, (periods, minute) => {
      const expected = periods.some(({ weekdays, opens, closes }) => {
        const duration = (closes - opens + MINUTES_PER_DAY) % MINUTES_PER_DAY || MINUTES_PER_DAY;
        const getElapsed = (weekday) =>
          (minute - weekday * MINUTES_PER_DAY - opens + MINUTES_PER_WEEK) % MINUTES_PER_WEEK;
        return weekdays.some((weekday) => getElapsed(weekday) < duration);
      });
      assert.equal(isOpenAt(buildHours(periods), addMinutes(getInstant('Mo 00:00'), minute)), expected);
    });
    fc.assert(property, SEEDED);
  });

  test('formatOpeningHours is the inverse of parseOpeningHours', () => {
    const property = fc.property(anyPeriods.map(buildHours), (hours) => {
      assert.equal(formatOpeningHours(parseOpeningHours(hours)), hours);
    });
    fc.assert(property, SEEDED);
  });

  test('the state flips at nextChange and not a minute earlier', () => {
    const property = fc.property(anyPeriods.map(buildHours), minuteOfWeek, (hours, minute) => {
      const instant = addMinutes(getInstant('Mo 00:00'), minute);
      const { isOpen, nextChange } = getOpeningState(hours, instant);
      fc.pre(nextChange !== null);
      const states = [-1, 0].map((offset) => isOpenAt(hours, addMinutes(instant, nextChange.minutesAway + offset)));
      assert.deepEqual(states, [isOpen, !isOpen]);
    });
    fc.assert(property, SEEDED);
  });

  test('listWeekSpans contains exactly the minutes at which isOpenAt is true', () => {
    const property = fc.property(anyPeriods.map(buildHours), minuteOfWeek, (hours, minute) => {
      const isInSpan = listWeekSpans(hours).some(({ start, end }) => start <= minute && minute < end);
      assert.equal(isInSpan, isOpenAt(hours, addMinutes(getInstant('Mo 00:00'), minute)));
    });
    fc.assert(property, SEEDED);
  });

  test('any text returns true, false or null', () => {
    const token = fc.constantFrom('Mo', 'Su', '-', ',', ';', ' ', '10:00', '24:00', '99:59', 'off', '24/7', 'я');
    const property = fc.property(fc.array(token), (tokens) =>
      [true, false, null].includes(isOpenAt(tokens.join(''), getInstant('Mo 12:00'))),
    );
    fc.assert(property, SEEDED);
  });
});
