import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, describe, test } from 'node:test';
import {
  appendChecklistItem,
  applyChanges,
  createChecklist,
  createChecklistFromTemplate,
  emptySnapshot,
  listChecklists,
  removeRecord,
  renameEntry,
  restoreEntry,
  setChecklistItemDone,
  setNameFavourite,
  softDeleteEntry,
  updateExcludedAllergens,
} from '@botam/domain';
import sql from 'sql-template-tag';
import { startTestSystem } from '../../dev/testSystem.js';

const system = await startTestSystem();
after(system.stop);

// Records are keyed by account, so every user in this file has the same ids.
const LIST_ID = randomUUID();
const NAME_ID = randomUUID();
const INSTALL_ID = randomUUID();
const NOW = new Date('2027-01-07');
const TEMPLATE = {
  id: randomUUID(),
  title: { kk: 'Сөмке', ru: 'Сумка' },
  items: [
    { kk: 'Су', ru: 'Вода' },
    { kk: 'Сүлгі', ru: 'Полотенце' },
  ],
};

const copyTemplate = (template) =>
  createChecklistFromTemplate(LIST_ID, template, { language: 'ru', now: NOW, newId: randomUUID });
const initialChanges = copyTemplate(TEMPLATE);
const [checklist] = listChecklists(applyChanges(emptySnapshot(), initialChanges));
const [firstItem, secondItem] = checklist.items;

const fetchChecklists = async (user) => listChecklists(await user.must.get('/me'));
const fetchItems = async (user) => (await fetchChecklists(user))[0].items;
const fetchFavouriteIds = async (user) => Object.keys((await user.must.get('/me')).favouriteNames);

async function createUserWithChecklist() {
  const user = await system.person();
  await user.change(initialChanges);
  return user;
}

describe('checklists', () => {
  test('returns the items as the phone computed them', async () => {
    assert.deepEqual(await fetchItems(await createUserWithChecklist()), checklist.items);
  });

  test('accepts the largest valid template in one write', async () => {
    const user = await system.person();
    const items = Array(100).fill({ kk: 'ә'.repeat(200), ru: 'я'.repeat(200) });
    await user.change(copyTemplate({ ...TEMPLATE, items }));

    assert.equal((await fetchItems(user)).length, 100);
  });

  for (const [title, text] of [
    ['blank', '  '],
    ['201-character', 'я'.repeat(201)],
  ]) {
    test(`rejects a ${title} item with 400`, async () => {
      const user = await createUserWithChecklist();
      const { status } = await user.post('/me/changes', {
        changes: [appendChecklistItem(randomUUID(), checklist, text)],
      });

      assert.equal(status, 400);
    });
  }

  test('rejects more than 100 checklists with too_many_records', async () => {
    const user = await createUserWithChecklist();
    const changes = Array.from({ length: 100 }, () => createChecklist(randomUUID(), { text: 'Аптека' }, NOW));
    const { body } = await user.post('/me/changes', { changes });

    assert.equal(body.error.code, 'too_many_records');
  });

  test("ignores another account's removal of the same id", async () => {
    const [owner, otherUser] = await Promise.all([createUserWithChecklist(), system.person()]);
    await otherUser.change(removeRecord('checklists', LIST_ID));

    assert.deepEqual(await fetchItems(owner), checklist.items);
  });
});

describe('writes from a stale phone', () => {
  test('merge a tick with a rename of the same item', async () => {
    const user = await createUserWithChecklist();
    await user.change(renameEntry('checklistItems', firstItem.id, 'Морс'));
    await user.change(setChecklistItemDone(firstItem.id, true));

    assert.deepEqual((await fetchItems(user))[0], { ...firstItem, text: 'Морс', translations: null, done: true });
  });

  test('do not recreate a removed item through Undo', async () => {
    const user = await createUserWithChecklist();
    await user.change(removeRecord('checklistItems', firstItem.id));
    await user.change(softDeleteEntry('checklistItems', firstItem.id, INSTALL_ID));
    await user.change(restoreEntry('checklistItems', firstItem.id));

    assert.deepEqual(await fetchItems(user), [secondItem]);
  });

  test("keep the other phone's new item when a checklist is deleted and restored", async () => {
    const user = await createUserWithChecklist();
    await user.change(appendChecklistItem(randomUUID(), checklist, 'Халат'));
    await user.change(softDeleteEntry('checklists', LIST_ID, INSTALL_ID));
    await user.change(restoreEntry('checklists', LIST_ID));

    assert.equal((await fetchItems(user)).at(-1).text, 'Халат');
  });

  test('add no item to a removed checklist', async () => {
    const user = await createUserWithChecklist();
    await user.change(removeRecord('checklists', LIST_ID));
    await user.change(appendChecklistItem(randomUUID(), checklist, 'Халат'));

    assert.deepEqual((await user.must.get('/me')).checklistItems, {});
  });
});

describe('favourite names', () => {
  test('stores a name once when two phones add it', async () => {
    const user = await system.person();
    await user.change(setNameFavourite(NAME_ID, true, NOW));
    await user.change(setNameFavourite(NAME_ID, true, NOW));

    assert.deepEqual(await fetchFavouriteIds(user), [NAME_ID]);
  });

  test('removes a name', async () => {
    const user = await system.person();
    await user.change(setNameFavourite(NAME_ID, true, NOW));
    await user.change(setNameFavourite(NAME_ID, false, NOW));

    assert.deepEqual(await fetchFavouriteIds(user), []);
  });
});

test("a stale phone's allergen edit keeps the allergen that another phone excluded", async () => {
  const user = await system.person();
  await user.change(updateExcludedAllergens([], ['egg', 'milk'], NOW));
  await user.change(updateExcludedAllergens(['egg'], ['fish'], NOW));

  assert.deepEqual(Object.keys((await user.must.get('/me')).excludedAllergens).sort(), ['fish', 'milk']);
});

test('account deletion removes every Guide record', async () => {
  const user = await createUserWithChecklist();
  await user.change(setNameFavourite(NAME_ID, true, NOW), updateExcludedAllergens([], ['milk'], NOW));
  await user.must.delete('/me');

  const rows = await system.db.all(sql`
    select user_id from checklists where user_id = ${user.id}
    union all select user_id from checklist_items where user_id = ${user.id}
    union all select user_id from excluded_allergens where user_id = ${user.id}
    union all select user_id from favourite_names where user_id = ${user.id}`);
  assert.deepEqual(rows, []);
});
