import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  CALL_TOPIC_KEYS,
  findPromotionIn,
  LANGUAGES,
  obstacleToPublishing,
  RECIPE_AGES_MONTHS,
  WEEK_KEYS,
} from '@botam/domain';
import { readStarterContent } from '../src/content/starterFiles.js';

// Throws if any file violates the schema of its kind or repeats a key.
const items = await readStarterContent();

const listKind = (kind) => items.filter((item) => item.kind === kind);
const listSection = (section) => listKind('articles').filter(({ data }) => data.section === section);
const getArticle = (key) => listKind('articles').find((item) => item.key === key).data;
const splitWords = (text) => text.split(/\s+/).filter((word) => /[\p{L}\d]/u.test(word));

/** Returns every `{ kk, ru }` object inside `value`, each with its `path`. */
function listBilingualTexts(value, path) {
  if (typeof value !== 'object' || value === null) return [];
  if ('kk' in value) return [{ ...value, path }];
  return Object.entries(value).flatMap(([key, child]) => listBilingualTexts(child, `${path}.${key}`));
}

function findDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

/** Returns the fraction of words in `text` that contain a Kazakh-specific letter. */
function getKazakhWordShare(text) {
  const words = splitWords(text);
  return words.filter((word) => /[әғқңөұүһі]/i.test(word)).length / words.length;
}

describe('all content', () => {
  const texts = items.flatMap(({ kind, key, data }) => listBilingualTexts(data, `${kind}/${key}`));
  const findPaths = (predicate) => texts.filter(predicate).map(({ path }) => path);

  test('is publishable, except for the recipes', () => {
    const blocked = items.filter(({ kind, data }) => kind !== 'recipes' && obstacleToPublishing(kind, data));
    assert.deepEqual(blocked, []);
  });

  test('has no formula brand or shop link', () => {
    assert.deepEqual(
      items.flatMap(({ file, data }) => findPromotionIn(data, [file])),
      [],
    );
  });

  test('has Kazakh in every long kk text', () => {
    assert.deepEqual(
      findPaths(({ kk }) => splitWords(kk).length >= 10 && getKazakhWordShare(kk) < 0.2),
      [],
    );
  });

  test('has Russian in every long ru text', () => {
    assert.deepEqual(
      findPaths(({ ru }) => splitWords(ru).length >= 10 && getKazakhWordShare(ru) > 0.3),
      [],
    );
  });

  test('has no word that mixes Latin and Cyrillic letters', () => {
    assert.deepEqual(
      findPaths(({ kk, ru }) => /\p{sc=Cyrl}\p{sc=Latn}|\p{sc=Latn}\p{sc=Cyrl}/u.test(`${kk} ${ru}`)),
      [],
    );
  });

  test('has the same number of headings and list items in both languages', () => {
    const countBlocks = (text) => text.match(/^(?:#+|-|\d\d?\.) /gm)?.length;
    assert.deepEqual(
      findPaths(({ kk, ru }) => countBlocks(kk) !== countBlocks(ru)),
      [],
    );
  });

  test('has no raw HTML', () => {
    assert.deepEqual(
      findPaths(({ kk, ru }) => /<\/?[a-z]|&[a-z]+;/i.test(`${kk} ${ru}`)),
      [],
    );
  });

  test('has only https links', () => {
    assert.deepEqual(
      findPaths(({ kk, ru }) => /\]\((?!https:\/\/)/.test(`${kk} ${ru}`)),
      [],
    );
  });
});

describe('week cards', () => {
  const cards = listKind('cards');

  test('cover all 66 weeks', () => {
    assert.deepEqual(cards.map(({ key }) => key).sort(), [...WEEK_KEYS].sort());
  });

  for (const language of LANGUAGES) {
    test(`have 40 to 70 words in each ${language} mother and baby text`, () => {
      const outliers = cards
        .flatMap(({ key, data }) =>
          ['mother', 'baby'].map((field) => ({ key, field, wordCount: splitWords(data[field][language]).length })),
        )
        .filter(({ wordCount }) => wordCount < 40 || wordCount > 70);
      assert.deepEqual(outliers, []);
    });

    test(`repeat no ${language} text, action or word`, () => {
      const texts = cards.flatMap(({ key, data }) => listBilingualTexts(data, key));
      assert.deepEqual(findDuplicates(texts.map((text) => text[language].toLowerCase())), []);
    });
  }
});

describe('recipes', () => {
  const recipes = listKind('recipes');
  const ALLERGEN_INGREDIENTS = {
    milk: /творог|йогурт|кефир|айран|сметан|сливочн|коровь|сыра?(?![а-я])/i,
    egg: /яйц|(?<!без )яиц|желт(?:ок|к)/i,
    wheat: /пшенич|манн|вермишел|лапш|макарон|хлеб/i,
    fish: /судак|рыб|треск/i,
    nuts: /орех|миндал/i,
    peanut: /арахис/i,
    sesame: /кунжут|тахин/i,
  };

  test('are blocked from publishing only by the missing sign-off', () => {
    const codes = new Set(recipes.map(({ data }) => obstacleToPublishing('recipes', data)?.code));
    assert.deepEqual([...codes], ['recipe_unsigned']);
  });

  test('cover every age from 6 to 12 months', () => {
    assert.deepEqual(new Set(recipes.map(({ data }) => data.minAgeMonths)), new Set(RECIPE_AGES_MONTHS));
  });

  for (const [allergen, pattern] of Object.entries(ALLERGEN_INGREDIENTS)) {
    test(`flag ${allergen} whenever an ingredient contains it`, () => {
      const unflaggedKeys = recipes
        .filter(({ data }) => data.ingredients.some(({ ru }) => pattern.test(ru)) && !data.allergens.includes(allergen))
        .map(({ key }) => key);
      assert.deepEqual(unflaggedKeys, []);
    });
  }
});

describe('"When to call" articles', () => {
  for (const key of Object.values(CALL_TOPIC_KEYS)) {
    test(`${key} starts with the ambulance number in both languages`, () => {
      for (const language of LANGUAGES) assert.match(getArticle(key).body[language], /^## .*103/);
    });
  }

  test('the recovery article mentions no baby or birth', () => {
    assert.doesNotMatch(
      JSON.stringify(getArticle(CALL_TOPIC_KEYS.recovery)),
      /малыш|ребён|дет[еи]|род[ыо]|бөпе|бала|сәби|босан/i,
    );
  });
});

describe('library size', () => {
  const minimumCounts = [
    ['recipes', listKind('recipes'), 36],
    ['names', listKind('names'), 300],
    ['checklist templates', listKind('checklist-templates'), 8],
    ['traditions', listSection('tradition'), 7],
    ['name guides', listSection('name_guide'), 3],
    ['news items', listSection('news'), 5],
    ['first foods guides', listSection('first_foods'), 1],
  ];
  for (const [label, { length }, minimum] of minimumCounts) {
    test(`has at least ${minimum} ${label}`, () => assert.ok(length >= minimum, `found ${length}`));
  }
});
