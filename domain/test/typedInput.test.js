import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import {
  addDays,
  foldForSearch,
  formatPhone,
  normalizePhone,
  optionalText,
  parseTypedAmount,
  parseTypedDate,
  toTypedDate,
} from '../index.js';

fc.configureGlobal({ seed: 20270107 });

function testInputs(parse, expected, inputs) {
  for (const input of inputs) {
    test(`${JSON.stringify(input)} gives ${expected}`, () => assert.equal(parse(input), expected));
  }
}

describe('parseTypedDate', () => {
  testInputs(parseTypedDate, '2027-02-26', [
    '26.02.2027',
    ' 26/2/27 ',
    '26,02,2027',
    '26-02-2027',
    '26 02 2027',
    '26022027',
    '2027-02-26',
    '26 Февраля 2027 г.',
    '2027 жылғы 26 ақпан',
  ]);
  testInputs(parseTypedDate, null, ['', '26.02', '30.02.2027', '29.02.2027', '02/26/2027', 'завтра']);

  test('reads back every date that toTypedDate writes', () => {
    fc.assert(
      fc.property(fc.nat(9000), fc.constantFrom('.', '/', '-', ' ', ',', ''), (dayCount, separator) => {
        const date = addDays('2020-01-01', dayCount);
        assert.equal(parseTypedDate(toTypedDate(date).replaceAll('.', separator)), date);
      }),
    );
  });
});

describe('parseTypedAmount', () => {
  testInputs(parseTypedAmount, 400_000, [
    '400000',
    '400 000',
    '400\u00a0000',
    '400000 ₸',
    '400 000,00',
    '400,000',
    '400.000,00',
    '400 000 Тг.',
    '400 тыс',
    '400 мың теңге',
    '0,4 млн',
  ]);
  testInputs(parseTypedAmount, null, ['', '-5', '40 00', '1,500 млн', '4e5', 'много']);

  test('ignores the thousands separator', () => {
    fc.assert(
      fc.property(fc.nat(99_999_999), fc.constantFrom('', ' ', '\u202f', ',', '.', "'"), (amount, separator) => {
        assert.equal(parseTypedAmount(String(amount).replace(/\B(?=(\d{3})+$)/g, separator)), amount);
      }),
    );
  });
});

describe('normalizePhone', () => {
  testInputs(normalizePhone, '+77011234567', [
    '+77011234567',
    '8 701 123 45 67',
    '+7 (701) 123-45-67',
    '77011234567',
    '701 123 45 67',
    '\u202a+7 701 123‑45‑67\u202c',
    formatPhone('+77011234567'),
  ]);
  testInputs(normalizePhone, null, ['', '8 701 123', '+7 916 123 45 67', '+7 727 123 45 67', '+1 202 555 0100']);
});

describe('foldForSearch', () => {
  testInputs(foldForSearch, 'бесик той', ['Бесік той', ' БЕСИК  ТОЙ ', 'бесiк той', 'бесі\u0301к той']);
});

test('the parsers return null or a value for any string', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      for (const parse of [parseTypedDate, parseTypedAmount, normalizePhone]) {
        assert.ok(![undefined, NaN].includes(parse(text)));
      }
    }),
  );
});

test('a text field drops characters that PostgreSQL rejects and keeps emoji', () => {
  assert.equal(optionalText(20).parse(' а\u0000б\ud83d 🙂 '), 'аб 🙂');
});
