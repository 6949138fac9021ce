import { patchRecord, putRecord } from '../account/changes.js';

const compareIds = (a, b) => (a.id < b.id ? -1 : 1);
const isActive = (record) => record.deletedBy === null;

/** Returns the display text of a checklist or a checklist item. */
export const getEntryText = ({ text, translations }, language) => translations?.[language] ?? text;

export function createChecklist(id, { text, translations = null, templateId = null }, now) {
  return putRecord('checklists', id, { text, translations, templateId, createdAt: now.toISOString(), deletedBy: null });
}

function createChecklistItem(id, { checklistId, text, translations = null, sortIndex }) {
  return putRecord('checklistItems', id, { checklistId, text, translations, sortIndex, done: false, deletedBy: null });
}

/** Copies `template`, so that a later edit or withdrawal of the template leaves the checklist unchanged. */
export function createChecklistFromTemplate(id, template, { language, now, newId }) {
  const { title, items } = template;
  return [
    createChecklist(id, { text: title[language], translations: title, templateId: template.id }, now),
    ...items.map((translations, sortIndex) =>
      createChecklistItem(newId(), { checklistId: id, text: translations[language], translations, sortIndex }),
    ),
  ];
}

/** `checklist` is an element of `listChecklists`. */
export function appendChecklistItem(id, checklist, text) {
  const lastIndex = checklist.items.at(-1)?.sortIndex ?? -1;
  return createChecklistItem(id, { checklistId: checklist.id, text, sortIndex: lastIndex + 1 });
}

export const setChecklistItemDone = (id, done) => patchRecord('checklistItems', id, { done });

/** `collection` is 'checklists' or 'checklistItems'. */
export const renameEntry = (collection, id, text) => patchRecord(collection, id, { text, translations: null });

/**
 * Returns the checklists that are not soft-deleted, newest first, each with its `items` and `doneCount`.
 * Two offline phones can assign the same `sortIndex`, so the id breaks ties identically on both.
 */
export function listChecklists({ checklists, checklistItems }) {
  const itemsByChecklistId = new Map(Object.keys(checklists).map((id) => [id, []]));
  for (const item of Object.values(checklistItems).filter(isActive)) {
    itemsByChecklistId.get(item.checklistId)?.push(item);
  }

  return Object.values(checklists)
    .filter(isActive)
    .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt) || compareIds(a, b))
    .map((checklist) => {
      const items = itemsByChecklistId.get(checklist.id).sort((a, b) => a.sortIndex - b.sortIndex || compareIds(a, b));
      return { ...checklist, items, doneCount: items.filter((item) => item.done).length };
    });
}

export const findTemplateCopy = (checklists, template) =>
  checklists.find(({ templateId }) => templateId === template.id);
