import { createI18n } from '@botam/mobile/src/i18n/createI18n.js';
import { expectAccessible } from '../support/accessibility.js';
import { expect, inDays, test } from '../support/fixtures.js';

const PREGNANT = { dueDate: inDays(50) };

const getActionCheckbox = (phone) => phone.checkbox(new RegExp(`^${phone.t('today.action')}`));

test(
  'switching to Kazakh and dark changes labels, content and palette',
  { tag: '@acceptance-11' },
  async ({ system, openPhone }) => {
    const [card] = await system.guest.must.get('/cards?stage=preg&index=33');
    const phone = await openPhone({ guest: PREGNANT, path: 'profile' });
    const { t } = createI18n('kk');

    await phone.radio('Қазақша').click();
    await phone.radio(t('profile.themes.dark')).click();
    await phone.button(t('common.back')).click();

    await expect(phone.text(card.action.kk)).toBeVisible();
    await expect(phone.page.getByRole('tab')).toContainText(['Бүгін', 'Нұсқаулық', 'Жақын маңда', 'Клуб']);
    await expect(phone.page.getByRole('tablist')).toHaveCSS('background-color', 'rgb(51, 39, 31)');
    await expect(phone.page.getByRole('heading', { level: 1 })).toHaveCSS('color', 'rgb(246, 233, 221)');
  },
);

test(
  'every control on Today has a spoken label, in reading order',
  { tag: '@acceptance-12' },
  async ({ openPhone }) => {
    const phone = await openPhone({ guest: PREGNANT });

    await expect(phone.page.locator('body')).toMatchAriaSnapshot(`
    - heading "Неделя 33" [level=1]
    - button "Профиль"
    - checkbox /Дело недели/ [checked=false]
    - checkbox /С прошлой недели/ [checked=false]
    - heading "Вы" [level=2]
    - heading "Малыш" [level=2]
    - heading "Слово недели" [level=2]
    - button /Выплаты/
    - button /Когда к врачу/
    - button /Другие недели/
  `);
    await expect(phone.page.getByRole('tablist')).toMatchAriaSnapshot(`
    - tab "Сегодня" [selected]
    - tab "Гид"
    - tab "Рядом"
    - tab "Клуб"
  `);
    await expectAccessible(phone.page, 'Today');
  },
);

test('preloaded tabs stay out of the focus order', async ({ system, openPhone }) => {
  const phone = await openPhone({ person: await system.person(PREGNANT), preloadsTabs: true });
  await expect(phone.page.getByLabel(phone.t('club.feed.search'))).toBeAttached();

  await expectAccessible(phone.page, 'Today');
});

test('an action checked offline survives a restart and reaches a second device', async ({ system, openPhone }) => {
  const user = await system.person(PREGNANT);
  const [first, second] = await Promise.all([openPhone({ person: user }), openPhone({ person: user })]);
  await expect(getActionCheckbox(first)).toBeVisible();

  await first.setSignal(false);
  await getActionCheckbox(first).click();
  await expect(getActionCheckbox(first)).toBeChecked();
  await first.restart();
  await expect(getActionCheckbox(first)).toBeChecked();
  await expect(getActionCheckbox(second)).not.toBeChecked();
  await first.setSignal(true);

  await expect(getActionCheckbox(second)).toBeChecked();
});
