import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, describe, test } from 'node:test';
import { instantInAlmaty } from '@botam/domain';
import { startTestSystem } from '../../dev/testSystem.js';
import { FEATURES } from '../src/features.js';
import {
  buildArticle,
  buildCard,
  buildName,
  buildRecipe,
  buildRuleSet,
  buildText,
  createContentClient,
} from './support/content.js';

const system = await startTestSystem();
after(system.stop);

const editor = await system.person({ role: 'editor' });
const articles = createContentClient(editor, 'articles');
const cards = createContentClient(editor, 'cards');
const names = createContentClient(editor, 'names');
const recipes = createContentClient(editor, 'recipes');
const ruleSets = createContentClient(editor, 'rule-sets');

await articles.createPublished(buildArticle('Бесік той', { body: buildText('Праздник колыбели') }));
await articles.create(buildArticle('Пособия выросли на 10%', { section: 'news' }));
await cards.createPublished(buildCard(10));
await cards.create(buildCard(2));
await cards.withdraw(await cards.createPublished(buildCard(41, { stage: 'preg' })));
for (const name of ['Бота', 'Әсем', 'Айша']) await names.create(buildName(name));
await recipes.create(buildRecipe({ title: buildText('Без подписи') }));
await recipes.sign(await recipes.create(buildRecipe()));
await ruleSets.createPublished(buildRuleSet(2026));
await ruleSets.create(buildRuleSet(2027));

const getTitles = ({ items }) => items.map(({ data }) => (data.title ?? data.name).ru);

describe('access', () => {
  const routes = FEATURES.flatMap((feature) => feature.routes).filter(({ path }) => path.startsWith('/console/'));

  async function listStatuses(client) {
    const responses = await Promise.all(
      routes.map(({ method, path }) => client[method](path.replace(/:\w+/g, randomUUID()))),
    );
    return [...new Set(responses.map(({ status }) => status))];
  }

  for (const role of ['mother', 'moderator']) {
    test(`responds with 403 to a ${role} on every console route`, async () => {
      assert.deepEqual(await listStatuses(await system.person({ role })), [403]);
    });
  }

  test('responds with 401 to a guest on every console route', async () => {
    assert.deepEqual(await listStatuses(system.guest), [401]);
  });
});

describe('lists', () => {
  test('finds words of any field, typed without Kazakh letters and in any case', async () => {
    assert.deepEqual(getTitles(await articles.list({ q: ' КОЛЫБЕЛИ  бесик ' })), ['Бесік той']);
  });

  test('treats % in a search as text', async () => {
    assert.deepEqual(getTitles(await articles.list({ q: '%' })), ['Пособия выросли на 10%']);
  });

  test('filters by status', async () => {
    assert.deepEqual(getTitles(await articles.list({ status: 'published' })), ['Бесік той']);
  });

  test('filters by section', async () => {
    assert.deepEqual(getTitles(await articles.list({ section: 'news' })), ['Пособия выросли на 10%']);
  });

  test('filters unsigned recipes', async () => {
    assert.deepEqual(getTitles(await recipes.list({ status: 'unsigned' })), ['Без подписи']);
  });

  test('sorts cards by week', async () => {
    const { items } = await cards.list();
    assert.deepEqual(
      items.map(({ data }) => data.index),
      [41, 2, 10],
    );
  });

  test('sorts names by the Kazakh alphabet', async () => {
    assert.deepEqual(getTitles(await names.list()), ['Айша', 'Әсем', 'Бота']);
  });

  test('returns one page with the total', async () => {
    const page = await names.list({ page: 2, perPage: 2 });
    assert.deepEqual([getTitles(page), page.total], [['Бота'], 3]);
  });
});

describe('overview', () => {
  function getOverviewOn(date) {
    system.clock.set(instantInAlmaty(date));
    return editor.must.get('/console/overview');
  }

  test('gives the status of each of the 66 weeks', async () => {
    const overview = await editor.must.get('/console/overview');
    const existing = overview.cards.filter(({ status }) => status !== 'missing');
    assert.equal(overview.cards.length, 66);
    assert.deepEqual(
      existing.map(({ week, status }) => `${week} ${status}`),
      ['preg-41 withdrawn', 'baby-2 draft', 'baby-10 published'],
    );
  });

  test('counts unsigned recipes', async () => {
    assert.equal((await editor.must.get('/console/overview')).unsignedRecipeCount, 1);
  });

  test('reports the current year while its rule set is only a draft', async () => {
    assert.deepEqual((await getOverviewOn('2027-01-07')).yearsWithoutRules, [2027]);
  });

  test('reports the next year from 70 days before it starts', async () => {
    assert.deepEqual((await getOverviewOn('2026-10-22')).yearsWithoutRules, []);
    assert.deepEqual((await getOverviewOn('2026-10-23')).yearsWithoutRules, [2027]);
  });
});
