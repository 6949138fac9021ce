import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { buildFormValues, listDifferences, normalizeDraft } from '@botam/domain';
import { startTestSystem } from '../../dev/testSystem.js';
import { importContent } from '../src/content/importContent.js';
import { readStarterContent } from '../src/content/starterFiles.js';
import { buildArticle, buildName, buildRuleSet, createContentClient } from './support/content.js';

const system = await startTestSystem();
after(system.stop);

const editor = await system.person({ role: 'editor' });
const articles = createContentClient(editor, 'articles');

describe('npm run content:import -- --publish', () => {
  before(() => {
    const script = fileURLToPath(new URL('../bin/import-content.js', import.meta.url));
    const env = { ...process.env, DATABASE_URL: system.databaseUrl };
    return promisify(execFile)(process.execPath, [script, '--publish'], { env });
  });

  test('publishes all 66 cards', async () => {
    assert.equal((await system.guest.must.get('/cards')).length, 66);
  });

  test('leaves only the unsigned recipes unpublished', async () => {
    const { unpublished, unsignedRecipeCount } = await editor.must.get('/console/overview');
    assert.deepEqual(unpublished, [{ kind: 'recipes', status: 'draft', count: unsignedRecipeCount }]);
    assert.deepEqual(await system.guest.must.get('/recipes'), []);
  });
});

describe('a second import', () => {
  const runImport = (item, publish = true) => importContent(system.db, [item], { publish, now: system.clock.now() });
  const importArticle = (key, title, publish) =>
    runImport({ kind: 'articles', key, data: buildArticle(title) }, publish);

  /** Imports an article whose title is its key, and returns the console's item with that `key`. */
  async function importNewArticle(publish) {
    const key = randomUUID();
    await importArticle(key, key, publish);
    return { key, ...(await articles.list({ q: key })).items[0] };
  }

  test('changes no stamp when the files are unchanged', async () => {
    const { key } = await importNewArticle();
    const expected = await system.guest.must.get('/library');
    assert.equal((await importArticle(key, key)).unchanged, 1);
    assert.deepEqual(await system.guest.must.get('/library'), expected);
  });

  test('updates an item that no editor has changed', async () => {
    const item = await importNewArticle();
    await importArticle(item.key, 'Из файла');
    assert.equal((await articles.findInLibrary(item)).title.ru, 'Из файла');
  });

  test("neither overwrites nor publishes an editor's draft", async () => {
    const item = await importNewArticle();
    await articles.save(item, buildArticle('Правка редактора'));
    await importArticle(item.key, 'Из файла');

    const { data, status } = await articles.get(item);
    assert.deepEqual([data.title.ru, status], ['Правка редактора', 'changed']);
  });

  test('does not publish a withdrawn item', async () => {
    const item = await importNewArticle();
    await articles.withdraw(item);
    await importArticle(item.key, 'Из файла');
    assert.equal(await articles.findInLibrary(item), undefined);
  });

  test('does not add a deleted draft', async () => {
    const item = await importNewArticle(false);
    await articles.delete(item);
    await importArticle(item.key, item.key);
    assert.equal((await articles.list({ q: item.key })).total, 0);
  });

  test('does not add the old spelling of a renamed name', async () => {
    const names = createContentClient(editor, 'names');
    const starterItem = { kind: 'names', key: 'Сынакгүл', data: buildName('Сынакгүл') };
    await runImport(starterItem);
    await names.save((await names.list({ q: 'Сынакгүл' })).items[0], buildName('Сынақгүл'));
    assert.equal((await runImport(starterItem)).kept, 1);
  });

  test('does not change a published rule set', async () => {
    const data = buildRuleSet(2040);
    await runImport({ kind: 'rule-sets', key: '2040.1', data });
    const indicators = { mrp: 9000, minimumWage: 200_000 };
    await runImport({ kind: 'rule-sets', key: '2040.1', data: { ...data, indicators } });
    assert.deepEqual((await system.guest.must.get('/rule-sets/2040')).indicators, data.indicators);
  });
});

describe('starter files', () => {
  async function readNamesFile(context, text) {
    const directory = await mkdtemp(path.join(tmpdir(), 'botam-content-'));
    context.after(() => rm(directory, { recursive: true }));
    await mkdir(path.join(directory, 'names'));
    await writeFile(path.join(directory, 'names/girls.yaml'), text);
    return readStarterContent(directory);
  }

  test('an invalid item is reported with its file, position and field', async (context) => {
    const text = JSON.stringify([buildName('Айша'), { ...buildName('Дана'), sex: 'x' }]);
    await assert.rejects(readNamesFile(context, text), { message: 'names/girls.yaml, item 2: {"sex":"invalid"}' });
  });

  test('a duplicate key is reported', async (context) => {
    const text = JSON.stringify([buildName('Айша'), buildName('Айша')]);
    await assert.rejects(readNamesFile(context, text), /"Айша" is already in names\/girls.yaml/);
  });

  test('a YAML syntax error is reported with its file', async (context) => {
    await assert.rejects(readNamesFile(context, 'name: [Айша'), { message: /^names\/girls.yaml: / });
  });

  test("every item passes through the console's form unchanged", async () => {
    for (const { kind, data, file } of await readStarterContent()) {
      assert.deepEqual(listDifferences(kind, data, normalizeDraft(kind, buildFormValues(kind, data))), [], file);
    }
  });
});
