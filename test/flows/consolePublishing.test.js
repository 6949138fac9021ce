import { getPaymentRow, submitCalculator } from '../support/calculator.js';
import { expect, test } from '../support/console.js';
import { clickAndConfirm, findContentItem, saveContentItem } from '../support/consoleContent.js';
import { inDays } from '../support/fixtures.js';

const PREGNANT = { dueDate: inDays(50) };
const VISIBLE_TO_USERS = /Её видят мамы/;

test('an edited card reaches the app once it is published', async ({ system, openConsole, openPhone }) => {
  const editor = await system.person({ role: 'editor' });
  const [browser, phone] = await Promise.all([openConsole({ person: editor }), openPhone({ guest: PREGNANT })]);
  await browser.link(/^Беременность, неделя 33/).click();
  await browser.field('Дело недели (рус.)').fill('Соберите сумку в роддом');
  await browser.button('Сохранить черновик').click();
  await expect(browser.text('Мамы пока видят версию 1')).toBeVisible();
  await phone.restart();
  await expect(phone.checkbox(/Проверьте свой номер/)).toBeVisible();

  await browser.button('Опубликовать').click();
  await expect(browser.text(VISIBLE_TO_USERS)).toBeVisible();
  await phone.restart();
  await expect(phone.checkbox(/Соберите сумку в роддом/)).toBeVisible();
});

test('a published 2027 rule set changes the calculator', async ({ system, openConsole, openPhone }) => {
  const browser = await openConsole({ person: await system.person({ role: 'editor' }) });
  await browser.link('Внести правила').click();
  await browser.field('Месячный расчётный показатель (МРП)').fill('5 000');
  await expect(browser.page.getByRole('row', { name: /При рождении 164\s350 ↑ 190\s000/ }).first()).toBeVisible();
  await clickAndConfirm(browser, 'Опубликовать');
  await expect(browser.text(VISIBLE_TO_USERS)).toBeVisible();
  await expect(browser.field('Месячный расчётный показатель (МРП)')).not.toBeEditable();

  const phone = await openPhone({ guest: PREGNANT, path: 'calculator' });
  await phone.radio('По найму').click();
  await submitCalculator(phone, { monthlyIncome: '400 000', contributionMonths: '24' });
  await expect(getPaymentRow(phone, 'birth_grant')).toContainText(/190\s000\s₸/);
});

test('a rate of 40 in place of 0,4 is rejected at its field', async ({ system, openConsole }) => {
  const browser = await openConsole({ person: await system.person({ role: 'editor' }), path: 'rule-sets/create' });
  const rate = browser.field('Доля среднего дохода');
  await rate.fill('40');
  await clickAndConfirm(browser, 'Опубликовать');

  await expect(browser.text('Не все поля заполнены верно.')).toBeVisible();
  await expect(rate).toHaveAccessibleDescription(/40 % — это 0,4/);
  await expect(rate).toBeFocused();
});

test('an edited recipe is refused until it is signed again', async ({ system, openConsole }) => {
  const editor = await system.person({ role: 'editor' });
  const recipe = await findContentItem(editor, 'recipes', 'плов');
  const browser = await openConsole({ person: editor, path: recipe.route });
  await browser.field('Время готовки, минуты').fill('75');
  await browser.button('Опубликовать').click();
  await expect(browser.text('Рецепт нельзя опубликовать без подписи педиатра.')).toBeVisible();

  await browser.button('Внести подпись').click();
  await browser.field('Имя и фамилия врача').fill('Тест Тестова');
  await browser.field('Должность (каз.)').fill('педиатр');
  await browser.field('Должность (рус.)').fill('педиатр');
  await browser.field('Дата проверки').fill('6 января 2027');
  await browser.button('Сохранить подпись').click();
  await expect(browser.text('Рецепт подписан')).toBeVisible();
  await browser.button('Опубликовать').click();
  await expect(browser.text(VISIBLE_TO_USERS)).toBeVisible();

  const published = (await system.guest.must.get('/recipes')).find(({ id }) => id === recipe.id);
  expect(published).toMatchObject({ minutes: 75, signOff: { reviewer: 'Тест Тестова', date: '2027-01-06' } });
});

test('a formula brand is pointed out while typing and refused on publishing', async ({ system, openConsole }) => {
  const editor = await system.person({ role: 'editor' });
  const browser = await openConsole({ person: editor, path: (await findContentItem(editor, 'cards', 'изжога')).route });
  await browser.field('О малыше (рус.)').fill('Малышу подойдёт Нутрилон или другая смесь.');
  await browser.button(/Уберите марку смеси/).click();
  expect(await browser.page.evaluate(() => getSelection().toString())).toBe('Нутрилон');

  await browser.button('Опубликовать').click();
  await expect(browser.text('В тексте есть марка смеси')).toBeVisible();
  await expect(browser.text('Мамы пока видят версию 1')).toBeVisible();
});

test('a new checklist is published in its edited order and without empty rows', async ({ system, openConsole }) => {
  const person = await system.person({ role: 'editor' });
  const browser = await openConsole({ person, path: 'checklist-templates/create' });
  await browser.button('Добавить пункт').click();
  await browser.button('Добавить пункт').click();
  await browser.button('Добавить пункт').click();
  for (const label of ['Название', 'Коротко', 'Пункт 2', 'Пункт 3']) {
    await browser.field(`${label} (каз.)`).fill(label);
    await browser.field(`${label} (рус.)`).fill(label);
  }
  await browser.button('Поднять пункт 3').click();
  await browser.button('Опубликовать').click();
  await expect(browser.text(VISIBLE_TO_USERS)).toBeVisible();

  const { items } = (await system.guest.must.get('/checklist-templates')).find(({ title }) => title.ru === 'Название');
  expect(items.map(({ ru }) => ru)).toEqual(['Пункт 3', 'Пункт 2']);
});

test('bulk publishing of search results publishes the valid ones and names the rest', async ({
  system,
  openConsole,
}) => {
  const editor = await system.person({ role: 'editor' });
  await saveContentItem(editor, await findContentItem(editor, 'names', 'Айлин'), {
    meaning: { kk: 'Сынақ', ru: 'Проба' },
  });
  await editor.must.post('/console/names', { data: { name: { kk: 'Сынақгүл' } } });
  const browser = await openConsole({ person: editor, path: 'names' });
  await expect(browser.page.getByRole('navigation', { name: 'Страницы списка' })).toBeVisible();
  await browser.searchbox('Поиск по тексту').fill('сынак');
  await expect(browser.text('1-2 из 2')).toBeVisible();
  await browser.checkbox('Выбрать все').check();
  await clickAndConfirm(browser, 'Опубликовать');

  await expect(browser.dialog('Опубликовано: 1 из 2').getByRole('link')).toHaveText('Сынақгүл');
});

test('withdrawing the last rule set removes it from a phone', async ({ system, openConsole, openPhone }) => {
  const editor = await system.person({ role: 'editor' });
  await editor.must.post(`/console/${(await findContentItem(editor, 'rule-sets', '2025.1')).route}/withdraw`);
  const { route } = await findContentItem(editor, 'rule-sets', '2026.1');
  const phone = await openPhone({ guest: PREGNANT, path: 'calculator' });
  await expect(phone.radio('По найму')).toBeVisible();

  const browser = await openConsole({ person: editor, path: route });
  await clickAndConfirm(browser, 'Снять с публикации');
  await expect(browser.text('Мамы её не видят')).toBeVisible();
  await phone.open('calculator');
  await expect(phone.heading('Правила не загружены')).toBeVisible();
});
