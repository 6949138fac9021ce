import { expect, signIn, test } from '../support/console.js';
import { findContentItem, openCardEditor, saveContentItem } from '../support/consoleContent.js';

const ACTION = 'Дело недели (рус.)';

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

test('a text field grows to show all its text', async ({ system, openConsole }) => {
  const { browser } = await openCardEditor({ system, openConsole });
  await browser.field(ACTION).fill('Соберите сумку в роддом. '.repeat(12));

  expect(await browser.field(ACTION).evaluate((input) => input.scrollHeight - input.clientHeight)).toBe(0);
});

test('a checklist opens with fewer layouts than it has text fields', async ({ system, openConsole }) => {
  const ROW_COUNT = 25;
  const editor = await system.person({ role: 'editor' });
  const items = Array(ROW_COUNT).fill({ kk: 'Жаялық', ru: 'Пелёнки' });
  const { id } = await editor.must.post('/console/checklist-templates', { data: { items } });
  const browser = await openConsole({ person: editor, path: 'rooms/import' });
  const session = await browser.page.context().newCDPSession(browser.page);
  await session.send('Performance.enable');

  await browser.open(`checklist-templates/${id}`);
  await expect(browser.field(`Пункт ${ROW_COUNT} (рус.)`)).toBeVisible();

  const { metrics } = await session.send('Performance.getMetrics');
  expect(metrics.find(({ name }) => name === 'LayoutCount').value).toBeLessThan(2 * ROW_COUNT);
});
