import { expect, test } from '../support/console.js';
import { findContentItem, saveContentItem } from '../support/consoleContent.js';

const ACTION = 'Дело недели (рус.)';

async function openCardEditor({ system, openConsole }) {
  const editor = await system.person({ role: 'editor' });
  const card = await findContentItem(editor, 'cards', 'изжога');
  return { editor, card, browser: await openConsole({ person: editor, path: card.route }) };
}

async function signIn(browser, { inbox }, email) {
  await browser.field('Электронная почта').fill(email);
  await browser.button('Получить код').click();
  await expect(browser.field('Код из письма')).toBeVisible();
  await browser.field('Код из письма').fill(inbox.messages[0].code);
  await browser.button('Войти').click();
}

test('the page is served with a policy that allows only its own origin and a new nonce', async ({ system }) => {
  const fetchPolicy = async () => (await fetch(`${system.url}/console/`)).headers.get('Content-Security-Policy');
  const policy = await fetchPolicy();
  expect(policy).toMatch(/^default-src 'none';script-src 'self';style-src 'self' 'nonce-/);
  expect(policy).not.toMatch(/unsafe-|https?:|\*/);
  expect(await fetchPolicy()).not.toBe(policy);
});

test('sign-in tells a moderator that the console is for editors', async ({ system, openConsole }) => {
  const { email } = await system.person({ role: 'moderator' });
  const browser = await openConsole();
  await signIn(browser, system, email);
  await expect(browser.page.getByRole('alert')).toContainText('Сюда могут войти только редакторы');
});

test("a save over a colleague's version is refused, and merging keeps both edits", async ({ system, openConsole }) => {
  const { editor, card, browser } = await openCardEditor({ system, openConsole });
  await browser.field(ACTION).fill('Моя правка');
  const colleague = await system.person({ role: 'editor' });
  await saveContentItem(colleague, card, { action: { ...card.data.action, kk: 'Әріптес түзетуі' } });

  await browser.button('Сохранить черновик').click();
  await expect(browser.text(`Есть более новая версия. Автор: ${colleague.email}`)).toBeVisible();
  await expect(browser.field(ACTION)).toHaveValue('Моя правка');

  await browser.button('Объединить с моими правками').click();
  await browser.button('Сохранить черновик').click();
  await expect(browser.text('Всё сохранено')).toBeVisible();
  const { data } = await editor.must.get(`/console/${card.route}`);
  expect(data.action).toEqual({ kk: 'Әріптес түзетуі', ru: 'Моя правка' });
});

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

test('history restores an earlier version into the form', async ({ system, openConsole }) => {
  const { card, browser } = await openCardEditor({ system, openConsole });
  await browser.field(ACTION).fill('Ошибка');
  await browser.button('Сохранить черновик').click();
  await expect(browser.text('Версия 2')).toBeVisible();
  await browser.button('История').click();
  await browser.button('Вернуть версию 1').click();
  await expect(browser.field(ACTION)).toHaveValue(card.data.action.ru);
});

test('the toolbar formats the selection and the preview renders it', async ({ system, openConsole }) => {
  const { browser } = await openCardEditor({ system, openConsole });
  const text = browser.field('О маме (рус.)');
  const toolbar = browser.page.getByRole('group', { name: 'Оформление: О маме (рус.)' });
  await text.fill('Пейте воду\nГуляйте');
  await text.evaluate((input) => input.setSelectionRange(0, 'Пейте '.length));
  await toolbar.getByRole('button', { name: 'Жирный шрифт' }).click();
  await text.selectText();
  await toolbar.getByRole('button', { name: 'Список' }).click();

  await expect(text).toHaveValue('- **Пейте** воду\n- Гуляйте');
  const preview = browser.page.getByRole('region', { name: 'На телефоне' });
  await expect(preview.getByRole('listitem')).toHaveText(['Пейте воду', 'Гуляйте']);
});

test('a save without a connection reports the failure and keeps the text', async ({ system, openConsole }) => {
  const { browser } = await openCardEditor({ system, openConsole });
  await browser.field(ACTION).fill('Несохранённый текст');
  await browser.page.context().setOffline(true);
  await browser.button('Сохранить черновик').click();

  await expect(browser.text('Нет связи')).toBeVisible();
  await expect(browser.field(ACTION)).toHaveValue('Несохранённый текст');
});

test('the home page links to the unsigned recipes only', async ({ system, openConsole }) => {
  const editor = await system.person({ role: 'editor' });
  await saveContentItem(editor, await findContentItem(editor, 'recipes', 'плов'), { minutes: 75 });
  const browser = await openConsole({ person: editor });
  await browser.link('Открыть рецепты').click();
  await expect(browser.page.getByRole('table').getByRole('link')).toHaveText([/плов/]);
});
