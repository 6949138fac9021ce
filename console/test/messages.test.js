import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CONTENT_FIELDS, LANGUAGES } from '@botam/domain';
import { CONTENT_ERRORS } from '@botam/domain/content/errors.js';
import polyglotI18nProvider from 'ra-i18n-polyglot';
import { getFieldLabel, getOptionLabel } from '../src/content/labels.js';
import { MESSAGES } from '../src/i18n/messages.js';

function listKeys(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string' ? prefix + key : listKeys(value, `${prefix}${key}.`),
  );
}

/** Calls `run(translate)` and returns the keys that it asked for and `language` lacks. */
function listMissingKeys(language, run) {
  const missingKeys = [];
  const options = { onMissingKey: (key) => missingKeys.push(key) };
  run(polyglotI18nProvider(() => MESSAGES[language], language, [], options).translate);
  return missingKeys;
}

function translateFields(translate) {
  for (const [kind, definitions] of Object.entries(CONTENT_FIELDS)) {
    for (const [name, { options = [], fields = {} }] of Object.entries(definitions)) {
      getFieldLabel(translate, kind, name);
      for (const option of options) getOptionLabel(translate, name, option);
      for (const child of Object.keys(fields)) getFieldLabel(translate, kind, `${name}.${child}`);
    }
  }
}

test('Kazakh and Russian have the same keys', () => {
  assert.deepEqual(listKeys(MESSAGES.kk).sort(), listKeys(MESSAGES.ru).sort());
});

for (const language of LANGUAGES) {
  test(`every content field and option has a label in ${language}`, () => {
    assert.deepEqual(listMissingKeys(language, translateFields), []);
  });

  test(`every content error code has a message in ${language}`, () => {
    const missingCodes = Object.keys(CONTENT_ERRORS).filter((code) => !MESSAGES[language].errors[code]);
    assert.deepEqual(missingCodes, []);
  });
}
