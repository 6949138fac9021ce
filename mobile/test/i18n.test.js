import { LANGUAGES } from '@botam/domain';

// Hermes has no Intl.PluralRules, so it is removed before the app's polyfill loads.
delete Intl.PluralRules;
const { createI18n } = require('../src/i18n/createI18n.js');

// `too_many` is an error code, not a plural form.
const PLURAL_SUFFIX = /(?<!too)_(one|few|many|other)$/;
const PLURAL_FORMS = { kk: ['one', 'other'], ru: ['one', 'few', 'many'] };

function flattenTexts(value, keyPath = []) {
  if (typeof value === 'string') return [[keyPath.join('.'), value]];
  return Object.entries(value).flatMap(([key, child]) => flattenTexts(child, [...keyPath, key]));
}

const listTexts = (language) => flattenTexts(createI18n(language).getResourceBundle(language, 'translation'));

/** Maps each key, without its plural suffix, to the sorted names of its placeholders. */
function getPlaceholdersByKey(language) {
  return Object.fromEntries(
    listTexts(language).map(([key, text]) => [
      key.replace(PLURAL_SUFFIX, ''),
      [...new Set(text.match(/{{\w+/g))].sort(),
    ]),
  );
}

test('Russian plurals are correct without a native Intl.PluralRules', () => {
  const { t } = createI18n('ru');
  const actual = [1, 2, 5, 11, 21].map((count) => t('units.days', { count }));
  expect(actual).toEqual(['1 день', '2 дня', '5 дней', '11 дней', '21 день']);
});

test('both languages have the same keys and placeholders', () => {
  expect(getPlaceholdersByKey('kk')).toEqual(getPlaceholdersByKey('ru'));
});

test.each(LANGUAGES)('every plural key in %s has all of its forms', (language) => {
  const keys = listTexts(language).map(([key]) => key);
  const expectedKeys = keys
    .filter((key) => PLURAL_SUFFIX.test(key))
    .flatMap((key) => PLURAL_FORMS[language].map((form) => key.replace(PLURAL_SUFFIX, `_${form}`)));
  expect(expectedKeys.filter((key) => !keys.includes(key))).toEqual([]);
});
