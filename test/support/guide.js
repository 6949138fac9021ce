import { renewStamp } from '@botam/server/src/content/queries.js';
import sql from 'sql-template-tag';

/** Returns a RegExp for an accessible name that begins with `text`. */
export const matchPrefix = (text) => new RegExp(`^${text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);

export async function fetchLibraryItem(system, kind, key) {
  const items = await system.guest.must.get(`/${kind}`);
  return items.find((item) => item.key === key);
}

export async function withdrawAllRecipes({ db }) {
  await db.run(sql`update content_items set published_version = null where kind = 'recipes'`);
  await renewStamp(db, 'recipes');
}

/** Waits until the phone has stored the last of the Guide's content kinds, then cuts its connection. */
export async function syncThenGoOffline(phone) {
  await phone.page.waitForFunction(() => localStorage.getItem('botam:cache:library:checklist-templates'));
  await phone.setSignal(false);
}

/** From the Checklists screen: copies `template` and waits for the new checklist to open. */
export async function addTemplate(phone, template) {
  const { t, language } = phone;
  await phone.button(matchPrefix(template.title[language])).click();
  await phone.button(t('checklists.addTemplate')).click();
  await phone.checkbox(template.items[0][language]).waitFor();
}

export async function addChecklistItem(phone, text) {
  await phone.field(phone.t('checklists.newItem')).fill(text);
  await phone.button(phone.t('checklists.addItem')).click();
  await phone.checkbox(text).waitFor();
}

export async function deleteChecklistItem(phone, text) {
  await phone.button(phone.t('checklists.editItem', { text })).click();
  await phone.button(phone.t('common.delete')).click();
  await phone.checkbox(text).waitFor({ state: 'detached' });
}

export async function renameChecklistItem(phone, text, newText) {
  await phone.button(phone.t('checklists.editItem', { text })).click();
  await phone.field(phone.t('checklists.textLabels.checklistItems')).fill(newText);
  await phone.button(phone.t('common.save')).click();
  await phone.checkbox(newText).waitFor();
}
