import { expect, signIn, test } from '../support/console.js';
import { clickAndConfirm, findContentItem, openCardEditor } from '../support/consoleContent.js';

const ACTION = 'Дело недели (рус.)';
const REVIEWER = 'Имя и фамилия врача';

test('unsaved text survives an ended session', async ({ system, openConsole }) => {
  const { editor, browser } = await openCardEditor({ system, openConsole });
  await browser.field(ACTION).fill('Несохранённый текст');
  await editor.must.delete('/auth/session');
  await browser.button('Сохранить черновик').click();

  await signIn(browser, system, editor.email);
  await expect(browser.field(ACTION)).toHaveValue('Несохранённый текст');
});

test('unsaved text survives navigation and a reload, and the home page links to it', async ({
  system,
  openConsole,
}) => {
  const { browser } = await openCardEditor({ system, openConsole });
  await browser.field(ACTION).fill('Несохранённый текст');
  await browser.link('Главная').click();
  await browser.page.reload();

  await browser.link('Не сохранено: Беременность, неделя 33').click();
  await expect(browser.field(ACTION)).toHaveValue('Несохранённый текст');
});

test('text typed while a save is in flight stays in the form', async ({ system, openConsole }) => {
  const { card, browser } = await openCardEditor({ system, openConsole });
  await browser.field(ACTION).fill('Начало');
  async function typeBeforeContinuing(route) {
    await browser.field(ACTION).fill('Начало и продолжение');
    await route.continue();
  }
  await browser.page.route(`**/api/console/${card.route}`, typeBeforeContinuing, { times: 1 });
  await browser.button('Сохранить черновик').click();

  await expect(browser.text('Версия 2')).toBeVisible();
  await expect(browser.field(ACTION)).toHaveValue('Начало и продолжение');
});

test('unsaved text of a draft that a colleague deleted can be saved as a new item', async ({ system, openConsole }) => {
  const editor = await system.person({ role: 'editor' });
  const { id } = await editor.must.post('/console/names', { data: {} });
  const browser = await openConsole({ person: editor, path: `names/${id}` });
  await browser.field('Имя (каз.)').fill('Сынақгүл');
  await editor.must.delete(`/console/names/${id}`);
  await browser.button('Сохранить черновик').click();
  await expect(browser.heading('Новое имя')).toBeVisible();

  await browser.button('Сохранить черновик').click();
  await expect(browser.heading('Сынақгүл')).toBeVisible();
});

test('unsaved text that release 1.0.0 stored is restored', async ({ system, openConsole }) => {
  const editor = await system.person({ role: 'editor' });
  const card = await findContentItem(editor, 'cards', 'изжога');
  const data = { ...card.data, action: { ...card.data.action, ru: 'Несохранённый текст' } };
  const browser = await openConsole({ person: editor });
  await browser.page.evaluate(({ key, draft }) => localStorage.setItem(key, JSON.stringify(draft)), {
    key: `botam.console.draft.${editor.id}./${card.route}`,
    draft: { route: `/${card.route}`, kind: 'cards', base: card, data },
  });

  await browser.open(card.route);
  await expect(browser.field(ACTION)).toHaveValue('Несохранённый текст');
});

test.describe('two tabs on one item', () => {
  async function typeInTwoTabs(fixtures) {
    const { card, browser: firstTab } = await openCardEditor(fixtures);
    await firstTab.field(ACTION).fill('Первый текст');
    const secondTab = await firstTab.openTab(card.route);
    await secondTab.field(ACTION).fill('Второй текст');
    return { firstTab, secondTab };
  }

  test('each restores its own text after a reload', async ({ system, openConsole }) => {
    const { firstTab, secondTab } = await typeInTwoTabs({ system, openConsole });
    await Promise.all([firstTab.page.reload(), secondTab.page.reload()]);

    await expect(firstTab.field(ACTION)).toHaveValue('Первый текст');
    await expect(secondTab.field(ACTION)).toHaveValue('Второй текст');
  });

  test("discarding in one keeps the other's text", async ({ system, openConsole }) => {
    const { firstTab, secondTab } = await typeInTwoTabs({ system, openConsole });
    await clickAndConfirm(secondTab, 'Отменить правки');
    await firstTab.page.reload();

    await expect(firstTab.field(ACTION)).toHaveValue('Первый текст');
  });

  test("the home page links to a closed tab's text and to the open tab's", async ({ system, openConsole }) => {
    const { firstTab, secondTab } = await typeInTwoTabs({ system, openConsole });
    await firstTab.page.close();

    await secondTab.link('Главная').click();
    await secondTab.link(/неделя 33, вариант 1$/).click();
    await expect(secondTab.field(ACTION)).toHaveValue('Первый текст');
    await secondTab.link('Главная').click();
    await secondTab.link(/неделя 33, вариант 2$/).click();
    await expect(secondTab.field(ACTION)).toHaveValue('Второй текст');
  });
});

test('the sign-off dialog keeps its text after Escape and an ended session', async ({ system, openConsole }) => {
  const editor = await system.person({ role: 'editor' });
  const browser = await openConsole({ person: editor, path: (await findContentItem(editor, 'recipes', 'плов')).route });
  await browser.button('Заменить').click();
  await browser.field(REVIEWER).fill('Тест Тестова');
  await browser.page.keyboard.press('Escape');
  await editor.must.delete('/auth/session');
  await browser.page.reload();

  await signIn(browser, system, editor.email);
  await browser.button('Заменить').click();
  await expect(browser.field(REVIEWER)).toHaveValue('Тест Тестова');
});
