import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { inDays } from '../../dev/standIns/testClock.js';
import { startTestSystem } from '../../dev/testSystem.js';
import {
  buildArticle,
  buildCard,
  buildName,
  buildRecipe,
  buildRuleSet,
  createContentClient,
  getRefusal,
  RULE_SET,
  SIGN_OFF,
} from './support/content.js';

const system = await startTestSystem();
after(system.stop);

const editor = await system.person({ role: 'editor' });
const articles = createContentClient(editor, 'articles');
const cards = createContentClient(editor, 'cards');
const names = createContentClient(editor, 'names');
const recipes = createContentClient(editor, 'recipes');
const ruleSets = createContentClient(editor, 'rule-sets');

const getStamp = async (kind) => (await system.guest.must.get('/library')).stamps[kind];

describe('publishing', () => {
  test('keeps a draft out of the library', async () => {
    assert.equal(await articles.findInLibrary(await articles.create(buildArticle())), undefined);
  });

  test('leaves the library item and its key unchanged by an edit', async () => {
    const item = await names.createPublished(buildName('Айша'));
    const expected = await names.findInLibrary(item);
    await names.save(item, buildName('Ғайша'));
    await names.createPublished(buildName('Дана'));
    assert.deepEqual(await names.findInLibrary(item), expected);
  });

  test('serves an edit under the same id once it is published', async () => {
    const item = await names.createPublished(buildName('Мадина'));
    const { body: edited } = await names.save(item, buildName('Мәдина'));
    await names.publish(edited);
    const { key, name } = await names.findInLibrary(item);
    assert.deepEqual([key, name.kk], ['Мәдина', 'Мәдина']);
  });

  test('rejects a version that is no longer the latest', async () => {
    const item = await articles.create(buildArticle());
    await articles.save(item, buildArticle('Правка'));
    assert.deepEqual(getRefusal(await articles.publish(item)), [409, 'stale_version']);
  });

  test('rejects an item that lacks one language and names the field', async () => {
    const item = await articles.create(buildArticle('Статья', { body: { ru: 'Текст' } }));
    assert.deepEqual((await articles.publish(item)).body.error, { code: 'invalid', fields: { 'body.kk': 'required' } });
  });

  test('rejects a formula brand and reports its field and position', async () => {
    const item = await articles.create(buildArticle('Статья', { body: { kk: 'Мәтін', ru: 'Смесь Nutrilon' } }));
    assert.deepEqual((await articles.publish(item)).body.error, {
      code: 'formula_promotion',
      matches: [{ kind: 'brand', text: 'Nutrilon', index: 6, field: 'body.ru' }],
    });
  });

  test('keeps the stamp when the published version is published again', async () => {
    const item = await articles.createPublished(buildArticle());
    const expected = await getStamp('articles');
    assert.equal((await articles.publish(item)).status, 200);
    assert.equal(await getStamp('articles'), expected);
  });

  test('publishes the valid items of a batch and reports each other one', async () => {
    const valid = await articles.create(buildArticle());
    const incomplete = await articles.create({});
    const stale = await articles.create(buildArticle());
    await articles.save(stale, buildArticle('Правка'));

    const { body } = await articles.publishMany([incomplete, valid, stale]);
    assert.deepEqual(
      body.refused.map(({ id, error }) => [id, error.code]),
      [
        [incomplete.id, 'invalid'],
        [stale.id, 'stale_version'],
      ],
    );
    const items = await Promise.all([incomplete, valid, stale].map((item) => articles.get(item)));
    assert.deepEqual(
      items.map(({ status }) => status),
      ['draft', 'published', 'draft'],
    );
  });
});

describe('withdrawing', () => {
  test('serves an empty list under a new stamp after the last item of a kind is withdrawn', async () => {
    const item = await cards.createPublished(buildCard(1));
    const previousStamp = await getStamp('cards');
    await cards.withdraw(item);

    assert.deepEqual(await system.guest.must.get('/cards'), []);
    assert.equal(typeof (await getStamp('cards')), 'string');
    assert.notEqual(await getStamp('cards'), previousStamp);
  });

  test('allows publishing a withdrawn item again', async () => {
    const item = await articles.createPublished(buildArticle());
    await articles.withdraw(item);
    await articles.publish(item);
    assert.equal((await articles.findInLibrary(item)).id, item.id);
  });
});

describe('recipes', () => {
  const createSignedRecipe = async () => (await recipes.sign(await recipes.create(buildRecipe()))).body;

  test('rejects publishing an unsigned recipe', async () => {
    assert.deepEqual(getRefusal(await recipes.publish(await recipes.create(buildRecipe()))), [422, 'recipe_unsigned']);
  });

  test('ignores a sign-off that is sent with a draft', async () => {
    assert.equal((await recipes.create(buildRecipe({ signOff: SIGN_OFF }))).data.signOff, undefined);
  });

  test('publishes a signed recipe with its sign-off', async () => {
    const item = await createSignedRecipe();
    await recipes.publish(item);
    assert.deepEqual((await recipes.findInLibrary(item)).signOff, SIGN_OFF);
  });

  test('voids the sign-off on an edit', async () => {
    const item = await createSignedRecipe();
    const { body: edited } = await recipes.save(item, { ...item.data, minutes: 20 });
    assert.deepEqual(getRefusal(await recipes.publish(edited)), [422, 'recipe_unsigned']);
  });

  test('keeps the sign-off on a save that changes nothing', async () => {
    const { body } = await recipes.save(await createSignedRecipe(), buildRecipe({ minutes: ' 15 ' }));
    assert.deepEqual(body.data.signOff, SIGN_OFF);
  });

  test('restores the sign-off with the signed version', async () => {
    const signed = await createSignedRecipe();
    const { body: edited } = await recipes.save(signed, buildRecipe({ minutes: 20 }));
    assert.deepEqual((await recipes.restore(edited, signed.version)).body.data, signed.data);
  });

  test('rejects signing a version that is no longer the latest', async () => {
    const item = await recipes.create(buildRecipe());
    await recipes.save(item, buildRecipe({ minutes: 20 }));
    assert.deepEqual(getRefusal(await recipes.sign(item)), [409, 'stale_version']);
  });

  test('rejects a sign-off without the reviewer', async () => {
    const { body } = await recipes.sign(await recipes.create(buildRecipe()), { ...SIGN_OFF, reviewer: ' ' });
    assert.deepEqual(body.error.fields, { 'signOff.reviewer': 'required' });
  });

  test('rejects a sign-off dated tomorrow', async () => {
    const { body } = await recipes.sign(await recipes.create(buildRecipe()), { ...SIGN_OFF, date: inDays(1) });
    assert.deepEqual(body.error.fields, { 'signOff.date': 'date_in_future' });
  });
});

describe('rule sets', () => {
  test('rejects a rate of 40 in place of 0.4', async () => {
    const item = await ruleSets.create(buildRuleSet(2030, { childcare: { ...RULE_SET.childcare, rate: 40 } }));
    assert.deepEqual((await ruleSets.publish(item)).body.error.fields, { 'childcare.rate': 'too_big' });
  });

  test('rejects an edit of a published version', async () => {
    const item = await ruleSets.createPublished(buildRuleSet(2031));
    const response = await ruleSets.save(item, buildRuleSet(2031, { indicators: { mrp: 5000, minimumWage: 90_000 } }));
    assert.deepEqual(getRefusal(response), [409, 'already_published']);
  });

  test('rejects an edit of a withdrawn version', async () => {
    const item = await ruleSets.createPublished(buildRuleSet(2032));
    await ruleSets.withdraw(item);
    assert.deepEqual(getRefusal(await ruleSets.save(item, buildRuleSet(2033))), [409, 'already_published']);
  });

  test('rejects restoring an earlier draft of a published version', async () => {
    const { body: item } = await ruleSets.save(await ruleSets.create({}), buildRuleSet(2034));
    await ruleSets.publish(item);
    assert.deepEqual(getRefusal(await ruleSets.restore(item, 1)), [409, 'already_published']);
  });
});
