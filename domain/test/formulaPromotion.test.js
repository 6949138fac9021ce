import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { findFormulaPromotion } from '../index.js';

const EXPECTED_MATCHES = {
  'Попробуйте Nutrilon 1': 'Nutrilon',
  'кормим НУТРИЛОНОМ': 'НУТРИЛОНОМ',
  'смесь «Малютка» подходит': 'Малютка',
  'NAN сүт қоспасы': 'NAN',
  'купите на https://kaspi.kz/shop/p/123': 'https://kaspi.kz/shop/p/123',
  'есть на wildberries.kz': 'wildberries.kz',
};

const CLEAN_TEXTS = [
  'Грудное молоко или смесь: выбор за вами.',
  'После смеси малыш спит.',
  'Сүт қоспасын нұсқаулық бойынша дайындаңыз.',
  'Бөпеге нан беруге болады.',
  'Спросите нутрициолога.',
  'Заявление подают на https://egov.kz/cms/ru/services',
];

for (const [text, expected] of Object.entries(EXPECTED_MATCHES)) {
  test(`finds "${expected}"`, () => {
    assert.deepEqual(
      findFormulaPromotion(text).map((match) => match.text),
      [expected],
    );
  });
}

for (const text of CLEAN_TEXTS) {
  test(`passes "${text}"`, () => assert.deepEqual(findFormulaPromotion(text), []));
}

test('the index of each match points at its text', () => {
  const anySentence = fc.constantFrom(...Object.keys(EXPECTED_MATCHES), ...CLEAN_TEXTS, '🙂');
  const property = fc.property(fc.array(anySentence), (sentences) => {
    const text = sentences.join(' ');
    for (const match of findFormulaPromotion(text)) assert.ok(text.startsWith(match.text, match.index));
  });
  fc.assert(property, { seed: 20270107 });
});
