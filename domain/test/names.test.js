import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { filterNames, prepareNames, sortAlphabetically } from '../index.js';

const sortWords = (words) => sortAlphabetically(words, (word) => word);

describe('sortAlphabetically', () => {
  test('puts each Kazakh letter after its base letter', () => {
    const expected = [
      'Аян',
      'Әлия',
      'Бота',
      'Гүлім',
      'Ғалым',
      'Күләш',
      'Қайрат',
      'Омар',
      'Өмір',
      'Ұлан',
      'Үміт',
      'Ырыс',
      'Іңкәр',
      'Ян',
    ];
    assert.deepEqual(sortWords([...expected].reverse()), expected);
  });

  test('ignores letter case', () => {
    assert.deepEqual(sortWords(['Бота', 'аян']), ['аян', 'Бота']);
  });

  test("agrees with ICU's Kazakh collation", () => {
    const word = fc.string({ unit: fc.constantFrom(...'абвгдеёжзийклмнопрстуфхцчшщъыьэюяәғқңөұүһі -'), maxLength: 4 });
    const { compare } = new Intl.Collator('kk');
    const property = fc.property(fc.array(word, { minLength: 20 }), (words) => {
      assert.deepEqual(sortWords(words), words.toSorted(compare));
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('filterNames', () => {
  const names = prepareNames(
    [
      { name: { kk: 'Бақыт', ru: 'Бахыт' }, sex: 'u', origin: 'persian', meaning: { ru: 'Счастье' } },
      { name: { kk: 'Әли', ru: 'Али' }, sex: 'm', origin: 'arabic', meaning: { ru: 'Высокий' } },
      { name: { kk: 'Аяна', ru: 'Аяна' }, sex: 'f', origin: 'arabic', meaning: { ru: 'Ясная' } },
    ],
    'ru',
  );
  const findNames = (filters) => filterNames(names, filters).map(({ name }) => name.ru);

  test('sorts by the spelling in the current language', () => {
    assert.deepEqual(findNames({}), ['Али', 'Аяна', 'Бахыт']);
  });

  test('includes unisex names for either sex', () => {
    assert.deepEqual(findNames({ sex: 'f' }), ['Аяна', 'Бахыт']);
  });

  test('combines sex and origin', () => {
    assert.deepEqual(findNames({ sex: 'm', origin: 'arabic' }), ['Али']);
  });

  test('matches the Kazakh spelling typed on a Russian keyboard', () => {
    assert.deepEqual(findNames({ query: ' БАКЫТ ' }), ['Бахыт']);
  });

  test('matches the meaning', () => {
    assert.deepEqual(findNames({ query: 'счаст' }), ['Бахыт']);
  });
});
