import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestSystem } from '../../dev/testSystem.js';
import { buildArticle, buildCard, buildRuleSet, createContentClient } from './support/content.js';

const system = await startTestSystem();
after(system.stop);

const { guest } = system;
const editor = await system.person({ role: 'editor' });
const articles = createContentClient(editor, 'articles');
for (const index of [3, 33]) await createContentClient(editor, 'cards').createPublished(buildCard(index));
await createContentClient(editor, 'cards').createPublished(buildCard(33, { stage: 'preg' }));
for (const version of ['2026.10', '2026.9']) {
  await createContentClient(editor, 'rule-sets').createPublished(buildRuleSet(2026, { version }));
}

for (const path of ['/library', '/cards']) {
  test(`GET ${path} responds with 304 to its own ETag`, async () => {
    const { headers } = await guest.get(path);
    assert.equal((await guest.get(path, { 'If-None-Match': headers.get('ETag') })).status, 304);
  });
}

test('a publication changes the stamp of its own kind only', async () => {
  const previous = await guest.get('/library');
  await articles.createPublished(buildArticle());

  const { stamps } = await guest.must.get('/library', { 'If-None-Match': previous.headers.get('ETag') });
  const changedKinds = Object.keys(stamps).filter((kind) => stamps[kind] !== previous.body.stamps[kind]);
  assert.deepEqual(changedKinds, ['articles']);
});

test('filters cards by stage and index', async () => {
  const cards = await guest.must.get('/cards?stage=preg&index=33');
  assert.deepEqual(
    cards.map(({ key }) => key),
    ['preg-33'],
  );
});

test("serves an item's fields in both languages and nothing about its editor", async () => {
  const [{ id, key, publishedAt, ...fields }] = await guest.must.get('/cards?index=3');
  assert.deepEqual(fields, buildCard(3));
});

test('rejects an unknown stage with 400', async () => {
  assert.equal((await guest.get('/cards?stage=toddler')).status, 400);
});

test('serves an empty list for a kind that was never published', async () => {
  assert.deepEqual(await guest.must.get('/recipes'), []);
});

test('compresses a list only for a client that accepts gzip', async () => {
  const compressed = await guest.get('/cards', { 'Accept-Encoding': 'gzip' });
  const plain = await guest.get('/cards', { 'Accept-Encoding': 'identity' });
  assert.equal(compressed.headers.get('Content-Encoding'), 'gzip');
  assert.equal(plain.headers.get('Content-Encoding'), null);
  assert.deepEqual(compressed.body, plain.body);
});

test("serves the numerically highest edition of a year's rule set", async () => {
  assert.equal((await guest.must.get('/rule-sets/2026')).version, '2026.10');
});

test('responds with 404 for a year with no rule set', async () => {
  assert.equal((await guest.get('/rule-sets/2027')).status, 404);
});
