import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import {
  appendChecklistItem,
  applyChanges,
  createChecklistFromTemplate,
  emptySnapshot,
  getEntryText,
  guestImportChanges,
  listChecklists,
  purgeDeletedEntries,
  renameEntry,
  restoreEntry,
  setChecklistItemDone,
  softDeleteEntry,
} from '../index.js';

const LIST_ID = randomUUID();
const PHONE_A = randomUUID();
const PHONE_B = randomUUID();
const TEMPLATE = {
  id: randomUUID(),
  title: { kk: 'Сөмке', ru: 'Сумка' },
  items: [
    { kk: 'Су', ru: 'Вода' },
    { kk: 'Сүлгі', ru: 'Полотенце' },
    { kk: 'Тарақ', ru: 'Расчёска' },
  ],
};

const snapshot = applyChanges(
  emptySnapshot(),
  createChecklistFromTemplate(LIST_ID, TEMPLATE, { language: 'ru', now: new Date('2027-01-07'), newId: randomUUID }),
);
const [checklist] = listChecklists(snapshot);
const itemId = checklist.items[1].id;

const getChecklistAfter = (...changes) => listChecklists(applyChanges(snapshot, changes.flat()))[0];
const listTexts = ({ items }, language = 'ru') => items.map((item) => getEntryText(item, language));

function deleteAndPurge(collection, id, installId) {
  const softDelete = softDeleteEntry(collection, id, installId);
  return [softDelete, ...purgeDeletedEntries(applyChanges(snapshot, [softDelete]), installId)];
}

describe('a checklist', () => {
  test('shows template items in either language', () => {
    assert.deepEqual(listTexts(checklist, 'kk'), ['Су', 'Сүлгі', 'Тарақ']);
  });

  test('shows a renamed item as typed in both languages', () => {
    const renamed = getChecklistAfter(renameEntry('checklistItems', itemId, 'Халат'));
    assert.deepEqual(listTexts(renamed, 'kk'), ['Су', 'Халат', 'Тарақ']);
  });

  test('appends a new item last', () => {
    const extended = getChecklistAfter(appendChecklistItem(randomUUID(), checklist, 'Халат'));
    assert.deepEqual(listTexts(extended), ['Вода', 'Полотенце', 'Расчёска', 'Халат']);
  });

  test('excludes a soft-deleted item from the progress', () => {
    const { doneCount, items } = getChecklistAfter(
      setChecklistItemDone(itemId, true),
      softDeleteEntry('checklistItems', itemId, PHONE_A),
    );
    assert.deepEqual([doneCount, items.length], [0, 2]);
  });

  test('is unchanged after a delete and Undo', () => {
    const restored = getChecklistAfter(
      softDeleteEntry('checklists', LIST_ID, PHONE_A),
      restoreEntry('checklists', LIST_ID),
    );
    assert.deepEqual(restored, checklist);
  });

  test('is imported from a guest into an account', () => {
    const account = applyChanges(emptySnapshot(), guestImportChanges(snapshot, emptySnapshot()));
    assert.deepEqual(listChecklists(account), [checklist]);
  });
});

describe('two phones', () => {
  test('order concurrently appended items identically', () => {
    const fromA = appendChecklistItem(randomUUID(), checklist, 'Халат');
    const fromB = appendChecklistItem(randomUUID(), checklist, 'Тапочки');
    assert.deepEqual(listTexts(getChecklistAfter(fromA, fromB)), listTexts(getChecklistAfter(fromB, fromA)));
  });

  test("do not purge each other's soft deletes", () => {
    const deleted = applyChanges(snapshot, [softDeleteEntry('checklistItems', itemId, PHONE_A)]);
    assert.deepEqual(purgeDeletedEntries(deleted, PHONE_B), []);
  });

  test('never recreate a purged item, whatever the stale phone does', () => {
    const staleChange = fc.constantFrom(
      setChecklistItemDone(itemId, true),
      renameEntry('checklistItems', itemId, 'Халат'),
      softDeleteEntry('checklistItems', itemId, PHONE_B),
      restoreEntry('checklistItems', itemId),
      [softDeleteEntry('checklists', LIST_ID, PHONE_B), restoreEntry('checklists', LIST_ID)],
    );
    const property = fc.property(fc.array(staleChange), (staleChanges) => {
      const merged = getChecklistAfter(deleteAndPurge('checklistItems', itemId, PHONE_A), ...staleChanges);
      assert.deepEqual(listTexts(merged), ['Вода', 'Расчёска']);
    });
    fc.assert(property, { seed: 1 });
  });
});
