import { randomUUID } from 'node:crypto';
import { createChecklistFromTemplate, LANGUAGES, listChecklists } from '@botam/domain';
import { expect, inDays, test } from '../support/fixtures.js';
import {
  addChecklistItem,
  addTemplate,
  deleteChecklistItem,
  fetchLibraryItem,
  renameChecklistItem,
  syncThenGoOffline,
} from '../support/guide.js';
import { signIn } from '../support/signIn.js';

const PREGNANT = { dueDate: inDays(50) };

const fetchTemplate = (system) => fetchLibraryItem(system, 'checklist-templates', 'hospital-bag');

for (const language of LANGUAGES) {
  test.describe(`offline (${language})`, () => {
    test('keeps the progress of a copied template after a restart', async ({ system, openPhone }) => {
      const template = await fetchTemplate(system);
      const phone = await openPhone({ language, guest: PREGNANT, path: 'checklists' });
      const progress = phone.text(phone.t('checklists.progress', { done: 1, total: template.items.length }));
      await syncThenGoOffline(phone);

      await addTemplate(phone, template);
      await phone.checkbox(template.items[0][language]).click();
      await expect(progress).toBeVisible();
      await phone.open('checklists');

      await expect(progress).toBeVisible();
    });

    test('creates a checklist and restores its renamed item with Undo', async ({ openPhone }) => {
      const phone = await openPhone({ language, guest: {}, path: 'checklists', signal: false });
      const { t } = phone;
      await phone.button(t('checklists.newList')).click();
      await phone.field(t('checklists.textLabels.checklists')).fill('Дәріхана');
      await phone.button(t('common.save')).click();
      await addChecklistItem(phone, 'Мақта');
      await renameChecklistItem(phone, 'Мақта', 'Дәке');

      await deleteChecklistItem(phone, 'Дәке');
      await phone.button(t('common.undo')).click();

      await expect(phone.checkbox('Дәке')).toBeVisible();
    });
  });
}

test.describe('signed in', () => {
  const LIST_ID = randomUUID();

  async function createUserWithChecklist(system) {
    const person = await system.person({ language: 'ru', ...PREGNANT });
    const [title, ...items] = ['Сумка', 'Вода', 'Халат'].map((text) => ({ kk: text, ru: text }));
    const options = { language: 'ru', now: system.clock.now(), newId: randomUUID };
    await person.change(createChecklistFromTemplate(LIST_ID, { id: randomUUID(), title, items }, options));
    return person;
  }

  test('merges the edits of two offline phones item by item', async ({ system, openPhone }) => {
    const person = await createUserWithChecklist(system);
    const phones = await Promise.all(
      [1, 2].map(() => openPhone({ person, path: `checklists/${LIST_ID}`, signal: false })),
    );
    const [firstPhone, stalePhone] = phones;

    await renameChecklistItem(firstPhone, 'Вода', 'Морс');
    await addChecklistItem(firstPhone, 'Тапочки');
    await deleteChecklistItem(firstPhone, 'Халат');
    await firstPhone.setSignal(true);
    await stalePhone.checkbox('Вода').click();
    await stalePhone.checkbox('Халат').click();
    await addChecklistItem(stalePhone, 'Зарядка');
    await stalePhone.setSignal(true);

    for (const phone of phones) {
      await expect(phone.checkbox('Морс')).toBeChecked();
      await expect(phone.checkbox('Тапочки')).toBeVisible();
      await expect(phone.checkbox('Зарядка')).toBeVisible();
      await expect(phone.checkbox('Халат')).toBeHidden();
    }
  });

  test('purges a deleted checklist from the server after Undo expires', async ({ system, openPhone }) => {
    const person = await createUserWithChecklist(system);
    const fetchRecord = async () => (await person.must.get('/me')).checklists[LIST_ID];
    const phone = await openPhone({ person, path: 'checklists' });
    await phone.button(/^Сумка,/).click();
    await phone.button(phone.t('checklists.edit.checklists')).click();
    await phone.button(phone.t('common.delete')).hover();
    await phone.page.clock.install();

    await phone.button(phone.t('common.delete')).click();
    await expect.poll(fetchRecord).toMatchObject({ deletedBy: expect.any(String) });
    await phone.page.clock.fastForward(11_000);

    await expect.poll(fetchRecord).toBeUndefined();
    // An installed clock cannot be removed, so the page must not be reused.
    await phone.page.context().close();
  });
});

test("uploads a guest's checklists and favourite names at sign-in", async ({ system, openPhone }) => {
  const template = await fetchTemplate(system);
  const name = await fetchLibraryItem(system, 'names', 'Абай');
  const person = await system.person();
  const phone = await openPhone({ guest: PREGNANT, path: `names/${name.id}` });
  const { t } = phone;
  await phone.checkbox(t('names.favourite', { name: 'Абай' })).click();
  await phone.button(t('common.back')).click();
  await phone.button(t('guide.sections.checklists')).click();
  await addTemplate(phone, template);
  await phone.checkbox(template.items[0].ru).click();
  await phone.button(t('common.back')).click();
  await phone.tab(t('tabs.guide')).click();

  await phone.button(t('profile.title')).click();
  await phone.button(new RegExp(`^${t('common.signIn')}`)).click();
  await signIn(phone, system, person.email);

  await expect(async () => {
    const snapshot = await person.must.get('/me');
    expect(listChecklists(snapshot)).toMatchObject([{ templateId: template.id, doneCount: 1 }]);
    expect(Object.keys(snapshot.favouriteNames)).toEqual([name.id]);
  }).toPass();
});
