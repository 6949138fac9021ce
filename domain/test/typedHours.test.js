import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { createOpeningSpan, formatOpeningHours, LANGUAGES, parseOpeningHours } from '../index.js';
import { formatHoursText, normalizeTypedHours } from '../roomImport/index.js';

const SPELLINGS = [
  ['10:00-22:00', 'Mo-Su 10:00-22:00'],
  ['10.00 – 22.00', 'Mo-Su 10:00-22:00'],
  ['Ежедневно с 10 до 22, без выходных', 'Mo-Su 10:00-22:00'],
  ['10:00-22:00 ежедневно', 'Mo-Su 10:00-22:00'],
  ['күн сайын 10:00-00:00', 'Mo-Su 10:00-24:00'],
  ['КРУГЛОСУТОЧНО', '24/7'],
  ['Тәулік бойы', '24/7'],
  ['24.июл', '24/7'],
  ['Пн.-Пт.: 9:00-18:00, Сб - 10-14, Вс - выходной', 'Mo-Fr 09:00-18:00; Sa 10:00-14:00'],
  ['с понедельника по пятницу с 9 до 13 и с 14 до 18', 'Mo-Fr 09:00-13:00,14:00-18:00'],
  ['дс-жм 8:00-20:00; сб, жс демалыс күні', 'Mo-Fr 08:00-20:00'],
  ['будни 9-18, выходные 10-16', 'Mo-Fr 09:00-18:00; Sa-Su 10:00-16:00'],
  ['сб, вс выходные, пн-пт 9-18', 'Mo-Fr 09:00-18:00'],
  ['Fri 10:00-02:00', 'Fr 10:00-02:00'],
  ['MO-FR 09:00-18:00', 'Mo-Fr 09:00-18:00'],
];
for (const [text, expected] of SPELLINGS) {
  test(`normalizes "${text}"`, () => assert.equal(normalizeTypedHours(text), expected));
}

for (const text of [
  '',
  'по записи',
  '9-18, обед 13-14',
  '9-18 пн-пт, сб-вс выходной',
  '10-25:70',
  '9am-6pm',
  'до 22',
]) {
  test(`leaves "${text}" as typed`, () => assert.equal(normalizeTypedHours(text), text));
}

test('reads any formatted schedule back unchanged in both languages', () => {
  const minutes = fc.nat(47).map((halfHours) => halfHours * 30);
  const span = fc.oneof(fc.constant([0, 0]), fc.tuple(minutes, minutes)).map((times) => createOpeningSpan(...times));
  const schedules = fc
    .array(fc.array(span, { maxLength: 2 }), { minLength: 1, maxLength: 3 })
    .chain((days) => fc.array(fc.constantFrom(...days), { minLength: 7, maxLength: 7 }));

  const property = fc.property(schedules, fc.constantFrom(...LANGUAGES), (schedule, language) => {
    const text = formatHoursText(formatOpeningHours(schedule), language);
    assert.deepEqual(parseOpeningHours(normalizeTypedHours(text)), schedule);
  });
  fc.assert(property, { seed: 8, numRuns: 200 });
});
