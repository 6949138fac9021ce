import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { parseTypedDateOrMonth, parseTypedNumber } from '../content/typedValues.js';
import { buildFormValues, findPromotionIn, listDifferences, mergeDrafts, normalizeDraft } from '../index.js';

const PROPERTY_OPTIONS = { seed: 8, numRuns: 200 };

const textArbitrary = fc.oneof(fc.string(), fc.stringMatching(/^[\d ,.%\n-]{0,12}$/));
const bilingualArbitrary = fc.record({ kk: textArbitrary, ru: textArbitrary });
const articleArbitrary = fc.record(
  { title: bilingualArbitrary, body: bilingualArbitrary, order: textArbitrary, date: textArbitrary },
  { requiredKeys: [] },
);

describe('parseTypedNumber', () => {
  const CASES = [
    ['5,76', 'mrp', 5.76],
    [' 5. 76 ', 'mrp', 5.76],
    ['1\u00a0095', 'days', 1095],
    ['0,125', 'fraction', 0.125],
    ['40 %', 'fraction', 0.4],
    ['40%', 'days', null],
    ['4 325 ₸', 'tenge', 4325],
    ['85.000', 'tenge', 85_000],
    ['1 5', 'days', null],
    ['1,2,3', 'mrp', null],
  ];
  for (const [text, unit, expected] of CASES) {
    test(`returns ${expected} for "${text}" in ${unit}`, () => assert.equal(parseTypedNumber(text, unit), expected));
  }
});

describe('parseTypedDateOrMonth', () => {
  const CASES = [
    ['19.02.2026', '2026-02-19'],
    ['02.2026', '2026-02'],
    ['2026-02', '2026-02'],
    ['Февраль 2026 г.', '2026-02'],
    ['2026 жылғы ақпан', '2026-02'],
    ['05.12', null],
    ['31.02.2026', null],
    ['2026', null],
  ];
  for (const [text, expected] of CASES) {
    test(`returns ${expected} for "${text}"`, () => assert.equal(parseTypedDateOrMonth(text), expected));
  }
});

describe('normalizeDraft', () => {
  test('drops only the list rows that are empty in both languages', () => {
    const { items } = normalizeDraft('checklist-templates', { items: [{ kk: ' ', ru: '' }, { ru: 'Паспорт' }] });
    assert.deepEqual(items, [{ kk: '', ru: 'Паспорт' }]);
  });

  test('keeps text that is too long to publish', () => {
    assert.equal(normalizeDraft('articles', { title: { ru: 'я'.repeat(5000) } }).title.ru.length, 5000);
  });

  test('keeps line breaks only in Markdown fields', () => {
    const { title, body } = normalizeDraft('articles', { title: { ru: 'а\nб' }, body: { ru: 'а\nб' } });
    assert.deepEqual([title.ru, body.ru], ['а б', 'а\nб']);
  });

  test('returns the same draft after a round trip through form values', () => {
    const property = fc.property(articleArbitrary, (values) => {
      const draft = normalizeDraft('articles', values);
      assert.deepEqual(normalizeDraft('articles', buildFormValues('articles', draft)), draft);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('listDifferences', () => {
  test('ignores the order of allergens', () => {
    assert.deepEqual(listDifferences('recipes', { allergens: ['egg', 'milk'] }, { allergens: ['milk', 'egg'] }), []);
  });

  test('reports a nested value by its path', () => {
    const differences = listDifferences('rule-sets', { childcare: { rate: 0.4 } }, { childcare: { rate: '0,45' } });
    assert.deepEqual(differences, [{ field: 'childcare.rate', before: 0.4, after: 0.45 }]);
  });
});

describe('mergeDrafts', () => {
  test('combines edits to the two languages of one field', () => {
    const { title } = mergeDrafts('articles', {
      base: { title: { kk: 'ескі', ru: 'старый' } },
      local: { title: { kk: 'жаңа', ru: 'старый' } },
      remote: { title: { kk: 'ескі', ru: 'новый' } },
    });
    assert.deepEqual(title, { kk: 'жаңа', ru: 'новый' });
  });

  test('keeps every local change', () => {
    const property = fc.property(articleArbitrary, articleArbitrary, articleArbitrary, (base, local, remote) => {
      const merged = mergeDrafts('articles', { base, local, remote });
      const replacedFields = listDifferences('articles', local, merged).map(({ field }) => field);
      return listDifferences('articles', base, local).every(({ field }) => !replacedFields.includes(field));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

test('findPromotionIn reports the path of a list row', () => {
  const matches = findPromotionIn({ items: [{ ru: 'Смесь' }, { ru: 'Бутылочка Avent' }], order: 1, date: null });
  assert.deepEqual(matches, [{ kind: 'brand', text: 'Avent', index: 10, field: 'items.1.ru' }]);
});
