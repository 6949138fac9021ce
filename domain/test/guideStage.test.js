import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  babyStage,
  CALL_TOPIC_KEYS,
  filterVisibleItems,
  listArticles,
  listAvailableTemplates,
  listCallTopics,
  listSuggestions,
  pregnancyStage,
} from '../index.js';

const TODAY = '2027-01-07';
const WEEK_33 = pregnancyStage('2027-02-26', TODAY);
const MONTH_3 = babyStage('2026-10-01', null, TODAY);
const MONTH_7 = babyStage('2026-06-01', null, TODAY);
const NO_STAGE = { kind: 'none' };

const TEMPLATES = [
  { id: 'outing', from: 'baby-1', to: 'baby-8' },
  { id: 'home', from: 'preg-30', to: 'baby-1' },
  { id: 'bag', from: 'preg-32', to: 'preg-42' },
];

const getIds = (items) => items.map(({ id }) => id);

describe('listSuggestions', () => {
  const content = {
    templates: TEMPLATES,
    articles: [
      { id: 'naming', section: 'tradition', from: 'preg-30', to: 'baby-2' },
      { id: 'warning-signs', section: 'when_to_call', from: 'preg-30', to: 'preg-42' },
    ],
    recipes: [{ id: 'omelette', minAgeMonths: 6, allergens: ['egg'] }],
    checklists: [],
    excludedAllergens: [],
  };
  const suggestIds = (stage, overrides) =>
    listSuggestions({ ...content, ...overrides }, stage).map(({ item }) => item.id);
  const createCopy = (doneCount) => ({ id: 'copy', templateId: 'bag', items: [{}, {}], doneCount });

  test('alternates timely checklists and articles, narrowest range first', () => {
    assert.deepEqual(suggestIds(WEEK_33), ['bag', 'naming', 'home']);
  });

  test("replaces a template with the user's copy", () => {
    assert.deepEqual(suggestIds(WEEK_33, { checklists: [createCopy(1)] }), ['copy', 'naming', 'home']);
  });

  test('omits a completed checklist', () => {
    assert.deepEqual(suggestIds(WEEK_33, { checklists: [createCopy(2)] }), ['home', 'naming']);
  });

  test('includes a recipe from 6 months', () => {
    assert.deepEqual(suggestIds(MONTH_7), ['omelette']);
  });

  test('omits recipes before 6 months', () => {
    assert.deepEqual(suggestIds(MONTH_3), []);
  });

  test('omits a recipe with an excluded allergen', () => {
    assert.deepEqual(suggestIds(MONTH_7, { excludedAllergens: ['egg'] }), []);
  });

  test('is empty without a stage', () => {
    assert.deepEqual(suggestIds(NO_STAGE), []);
  });

  test('is empty past week 42', () => {
    assert.deepEqual(suggestIds(pregnancyStage('2026-11-01', TODAY)), []);
  });
});

describe('listAvailableTemplates', () => {
  test('puts timely templates first', () => {
    assert.deepEqual(getIds(listAvailableTemplates(TEMPLATES, [], WEEK_33)), ['bag', 'home', 'outing']);
  });

  test('omits a template that the user has copied', () => {
    assert.deepEqual(getIds(listAvailableTemplates(TEMPLATES, [{ templateId: 'bag' }], NO_STAGE)), ['home', 'outing']);
  });
});

describe('listArticles', () => {
  const articles = [
    { id: 'payments', section: 'news', date: '2026-01', from: 'preg-30', to: 'baby-52' },
    { id: 'measles', section: 'news', date: '2026-02-19', from: 'baby-20', to: 'baby-47' },
    { id: 'unordered', section: 'tradition', order: null },
    { id: 'second', section: 'tradition', order: 2 },
    { id: 'first', section: 'tradition', order: 1 },
  ];

  test('limits news to the current week', () => {
    assert.deepEqual(getIds(listArticles(articles, 'news', WEEK_33)), ['payments']);
  });

  test('returns all news, newest first, without a stage', () => {
    assert.deepEqual(getIds(listArticles(articles, 'news', NO_STAGE)), ['measles', 'payments']);
  });

  test('sorts other sections by order, with unordered articles last', () => {
    assert.deepEqual(getIds(listArticles(articles, 'tradition', WEEK_33)), ['first', 'second', 'unordered']);
  });
});

describe('filterVisibleItems', () => {
  const items = [
    { id: 'recovery', key: CALL_TOPIC_KEYS.recovery },
    { id: 'baby', key: CALL_TOPIC_KEYS.baby },
  ];

  test('keeps only the recovery article after an ended pregnancy', () => {
    assert.deepEqual(getIds(filterVisibleItems(items, 'ended')), ['recovery']);
  });

  test('hides the recovery article during pregnancy', () => {
    assert.deepEqual(getIds(filterVisibleItems(items, 'pregnant')), ['baby']);
  });
});

test('listCallTopics starts with the topic of the stage', () => {
  const stages = [NO_STAGE, WEEK_33, MONTH_3, { kind: 'ended' }];
  assert.deepEqual(
    stages.map((stage) => listCallTopics(stage)[0]),
    ['pregnancy', 'pregnancy', 'baby', 'recovery'],
  );
});
