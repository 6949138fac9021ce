import fc from 'fast-check';
import { buildSearchDocuments } from '../src/services/search/documents.js';
import { buildSearchIndex } from '../src/services/search/searchIndex.js';
import { createTestDevice } from './support/testDevice.js';

const { library } = createTestDevice();
const content = { ...library, templates: library['checklist-templates'], sections: [], checklists: [] };
const buildDocuments = (language) => buildSearchDocuments(content, { language });

async function createKeyFinder(language) {
  const documents = buildDocuments(language);
  const index = await buildSearchIndex(documents, language);
  return (query) => index.search(query).map((id) => documents.find((document) => document.id === id).item.key);
}

const findKeys = {};
beforeAll(async () => {
  findKeys.ru = await createKeyFinder('ru');
  findKeys.kk = await createKeyFinder('kk');
});

test.each([
  ['Kazakh letters typed on a Russian keyboard', 'kk', 'бесик', 'cradle-feast-besik-toi'],
  ['a Kazakh word in a Russian text', 'ru', 'шилдехана', 'birth-party-shildekhana'],
  ['a Kazakh possessive with a voiced consonant', 'kk', 'бесігі', 'cradle-feast-besik-toi'],
  ['a Kazakh plural with a case ending', 'kk', 'сөмкелерге', 'hospital-bag'],
  ['a Russian inflection with another preposition', 'ru', 'сумку для роддома', 'hospital-bag'],
  ['an unfinished word', 'ru', 'брокк', 'broccoli-potato-puree'],
  ['upper case, spaces and punctuation', 'ru', '  МАНТЫ?! ', 'pumpkin-manty'],
  ['a missing letter', 'ru', 'броколи', 'broccoli-potato-puree'],
  ['an extra letter', 'ru', 'брокколли', 'broccoli-potato-puree'],
  ['a wrong letter', 'ru', 'бракколи', 'broccoli-potato-puree'],
  ['two swapped letters', 'ru', 'боркколи', 'broccoli-potato-puree'],
  ['one word that matches nothing', 'ru', 'манты фывапролд', 'pumpkin-manty'],
  ["a name in the other language's spelling", 'kk', 'Айгуль', 'Айгүл'],
])('ranks the expected item first for %s', (title, language, query, expectedKey) => {
  expect(findKeys[language](query)[0]).toBe(expectedKey);
});

test.each([
  ['кабачка', 'кабачок'],
  ['кабачок', 'кабачками'],
  ['пособия', 'пособие'],
])('matches "%s" to "%s" even when another document has the exact form', async (query, body) => {
  const documents = [
    { id: 'exact', title: query, body: '' },
    { id: 'inflected', title: '', body },
  ];
  const index = await buildSearchIndex(documents, 'ru');

  expect(index.search(query)).toEqual(['exact', 'inflected']);
});

test('searches only the current language', () => {
  expect(findKeys.ru('перзентхана')).toEqual([]);
});

test('does not index link targets', () => {
  expect(findKeys.ru('https')).toEqual([]);
});

test('returns nothing for a query without letters or digits', () => {
  const query = fc.string({ unit: fc.constantFrom(...' \n.*()[]\\?-"😀') });
  fc.assert(
    fc.property(query, (text) => findKeys.ru(text).length === 0),
    { seed: 1 },
  );
});

test('yields to the event loop while indexing', async () => {
  const onTimer = jest.fn();
  setTimeout(onTimer, 0);
  await buildSearchIndex(buildDocuments('ru').slice(0, 3), 'ru');

  expect(onTimer).toHaveBeenCalled();
});

test('resolves to null when aborted', async () => {
  const controller = new AbortController();
  const pendingIndex = buildSearchIndex(buildDocuments('ru'), 'ru', controller.signal);
  controller.abort();

  expect(await pendingIndex).toBeNull();
});
