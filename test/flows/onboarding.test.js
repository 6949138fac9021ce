import { instantInAlmaty, toTypedDate } from '@botam/domain';
import sql from 'sql-template-tag';
import { expect, inDays, test } from '../support/fixtures.js';
import { signIn } from '../support/signIn.js';

async function submitDueDate(phone, daysToGo) {
  await phone.field(phone.t('stage.dueDate')).fill(toTypedDate(inDays(daysToGo)));
  await phone.button(phone.t('common.next')).click();
}

test(
  'onboarding with 50 days to go ends on the card of week 33',
  { tag: '@acceptance-01' },
  async ({ system, openPhone }) => {
    const [card] = await system.guest.must.get('/cards?stage=preg&index=33');
    const phone = await openPhone({ deviceLanguage: 'kk' });
    const { t } = phone;

    await phone.radio('Русский').click();
    await phone.button(t('common.next')).click();
    await phone.field(t('signIn.phoneLabel')).fill('8 (701) 123-45-67');
    await phone.button(t('signIn.getCode')).click();
    await expect(phone.heading(t('signIn.codeTitle'))).toBeVisible();
    await phone.field(t('signIn.codeLabel')).fill(system.inbox.codeFor('+77011234567'));
    await submitDueDate(phone, 50);
    await phone.radio(/^Бостандыкский/).click();

    await expect(phone.heading('Неделя 33')).toBeVisible();
    await expect(phone.text(card.action.ru)).toBeVisible();
  },
);

test(
  'a due date 120 days ahead gets a reminder instead of a profile',
  { tag: '@acceptance-02' },
  async ({ system, openPhone }) => {
    const phone = await openPhone();
    const { t } = phone;
    await phone.button(t('common.next')).click();
    await signIn(phone, system, 'new@botam.test');

    await submitDueDate(phone, 120);
    await expect(phone.heading('Приложение начинается с 30-й недели')).toBeVisible();
    await phone.button(t('tooEarly.remind')).click();

    await expect.poll(phone.scheduled).toMatchObject([{ at: instantInAlmaty(inDays(50), '10:00') }]);
    expect(await system.db.all(sql`select id from pregnancies`)).toEqual([]);
  },
);

test('a guest five days overdue continues in week 41', async ({ openPhone }) => {
  const phone = await openPhone({ signal: false });
  const { t } = phone;
  await phone.button(t('common.next')).click();
  await phone.button(t('signIn.asGuest')).click();

  await submitDueDate(phone, -5);
  await phone.button(t('stage.overdueNotYet')).click();
  await phone.radio(/^Другой город/).click();

  await expect(phone.heading('Неделя 41')).toBeVisible();
});

test('a second account on the same phone sees only its own stage', async ({ system, openPhone }) => {
  const first = await system.person({ dueDate: inDays(50) });
  const second = await system.person({ dueDate: inDays(10) });
  const phone = await openPhone({ person: first, path: 'profile' });
  const { t } = phone;

  await phone.button(new RegExp(`^${t('profile.signOut')},`)).click();
  await phone.button(t('profile.signOut')).click();
  await phone.button(t('common.next')).click();
  await signIn(phone, system, second.email);

  await expect(phone.heading('Неделя 39')).toBeVisible();
  expect(await phone.page.evaluate(() => JSON.stringify(localStorage))).not.toContain(first.id);
});
