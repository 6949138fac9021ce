import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { CONTENT_KINDS } from '@botam/domain';
import { startTestSystem } from '../../dev/testSystem.js';
import { buildArticle, buildCard, buildName, buildText, createContentClient, getRefusal } from './support/content.js';

const system = await startTestSystem();
after(system.stop);

const editor = await system.person({ role: 'editor', email: 'asel@botam.test' });
const colleague = await system.person({ role: 'editor', email: 'saule@botam.test' });
const articles = createContentClient(editor, 'articles');
const colleagueArticles = createContentClient(colleague, 'articles');
const cards = createContentClient(editor, 'cards');
const names = createContentClient(editor, 'names');

describe('saving', () => {
  test('accepts two empty drafts of every kind', async () => {
    for (const kind of Object.keys(CONTENT_KINDS)) {
      const client = createContentClient(editor, kind);
      await client.create({});
      assert.equal((await client.create({})).status, 'draft', kind);
    }
  });

  test('stores typed numbers as numbers and unreadable ones as typed', async () => {
    const { data } = await createContentClient(editor, 'rule-sets').create({
      indicators: { mrp: '4 325', minimumWage: 'уточнить' },
    });
    assert.deepEqual(data.indicators, { mrp: 4325, minimumWage: 'уточнить' });
  });

  test('rejects a value of the wrong type with 400', async () => {
    const response = await editor.post('/console/articles', { data: { title: 'Текст' } });
    assert.deepEqual(response.body.error, { code: 'invalid', fields: { 'data.title': 'invalid' } });
  });

  test("rejects a save over a colleague's newer version with 409", async () => {
    const item = await articles.create(buildArticle());
    await colleagueArticles.save(item, buildArticle('Первая правка'));

    assert.deepEqual(getRefusal(await articles.save(item, buildArticle('Вторая правка'))), [409, 'stale_version']);
    assert.equal((await articles.get(item)).data.title.ru, 'Первая правка');
  });

  test('accepts exactly one of two concurrent saves', async () => {
    const item = await articles.create(buildArticle());
    const responses = await Promise.all(['А', 'Б'].map((title) => articles.save(item, buildArticle(title))));
    assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 409]);
  });

  test('accepts a repeated save without adding a version', async () => {
    const item = await articles.create(buildArticle());
    await articles.save(item, buildArticle('Правка'));
    assert.equal((await articles.save(item, buildArticle('Правка'))).body.version, 2);
  });

  test('responds with 404 for an item of another kind', async () => {
    const item = await articles.create(buildArticle());
    assert.equal((await cards.save(item, buildCard(1))).status, 404);
  });
});

describe('keys', () => {
  test('rejects a second card for a week and names the first', async () => {
    const { id } = await cards.create(buildCard(5));
    const response = await editor.post('/console/cards', { data: buildCard(5) });
    assert.deepEqual(response.body.error, { code: 'duplicate_item', id });
  });

  test('rejects a name that differs only in letter case', async () => {
    await names.create(buildName('Әсем'));
    const response = await editor.post('/console/names', { data: buildName(' әсем ') });
    assert.deepEqual(getRefusal(response), [409, 'duplicate_item']);
  });

  test("releases a week when a draft card's week changes", async () => {
    await cards.save(await cards.create(buildCard(6)), buildCard(7));
    assert.equal((await cards.create(buildCard(6))).data.index, 6);
  });

  test("rejects a change of a published card's week", async () => {
    const item = await cards.createPublished(buildCard(8));
    assert.deepEqual(getRefusal(await cards.save(item, buildCard(9))), [409, 'already_published']);
  });
});

describe('deleting', () => {
  test('deletes a draft that was never published', async () => {
    const item = await articles.create(buildArticle());
    await articles.delete(item);
    assert.equal((await editor.get(`/console/articles/${item.id}`)).status, 404);
  });

  test('rejects deleting a withdrawn item', async () => {
    const item = await articles.createPublished(buildArticle());
    await articles.withdraw(item);
    assert.deepEqual(getRefusal(await articles.delete(item)), [409, 'already_published']);
  });
});

describe('history', () => {
  test('lists each action with its author and changed fields, newest first', async () => {
    const item = await articles.createPublished(buildArticle());
    await colleagueArticles.save(item, buildArticle('Статья', { summary: { ...buildText('Кратко'), ru: 'Иначе' } }));
    await articles.withdraw(item);

    const { items } = await articles.get(item, '/history');
    assert.deepEqual(
      items.map(({ version, action, author, fields }) => [version, action, author, fields]),
      [
        [2, 'withdrawn', editor.email, undefined],
        [2, 'edited', colleague.email, ['summary.ru']],
        [1, 'published', editor.email, undefined],
        [1, 'created', editor.email, []],
      ],
    );
  });

  test("returns a version's values before and after", async () => {
    const item = await articles.create(buildArticle('Статья', { order: 1 }));
    await articles.save(item, buildArticle('Статья', { order: 2 }));
    assert.deepEqual((await articles.get(item, '/versions/2')).differences, [{ field: 'order', before: 1, after: 2 }]);
  });

  test('restores an earlier version as a new, unpublished one', async () => {
    const item = await articles.create(buildArticle('Старый'));
    const { body: edited } = await articles.save(item, buildArticle('Новый'));
    await articles.publish(edited);

    const { body: restored } = await articles.restore(edited, 1);
    assert.deepEqual([restored.version, restored.status, restored.data.title.ru], [3, 'changed', 'Старый']);
    assert.equal((await articles.findInLibrary(item)).title.ru, 'Новый');
  });

  test("rejects a restore over a colleague's newer version", async () => {
    const item = await articles.create(buildArticle());
    await colleagueArticles.save(item, buildArticle('Правка'));
    assert.deepEqual(getRefusal(await articles.restore(item, 1)), [409, 'stale_version']);
  });

  test('responds with 404 for a version that does not exist', async () => {
    assert.equal((await articles.restore(await articles.create({}), 9)).status, 404);
  });
});
