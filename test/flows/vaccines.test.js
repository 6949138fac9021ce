import { instantInAlmaty } from '@botam/domain';
import { expect, inDays, test } from '../support/fixtures.js';

async function listVisitReminderIds(phone) {
  const scheduled = await phone.scheduled();
  return scheduled.map(({ id }) => id).filter((id) => id.startsWith('vaccine:'));
}

test(
  'entering a birth today shows the baby and a timeline with doses due',
  { tag: '@acceptance-03' },
  async ({ system, openPhone }) => {
    const phone = await openPhone({ person: await system.person({ dueDate: inDays(5) }) });
    await expect(phone.button(/^Прививки в роддоме, По плану/)).toBeVisible();

    await phone.button('Профиль').click();
    await phone.button('Малыш родился').click();
    await expect(phone.field(phone.t('stage.birthDate'))).toHaveValue('07.01.2027');
    await phone.button('Сохранить').click();
    await expect(phone.heading('Профиль')).toBeVisible();
    await phone.button('Назад').click();
    await expect(phone.heading('Малыш: первый день')).toBeVisible();

    await phone.button('Прививки в роддоме, Подошёл срок').click();
    await expect(phone.button('В роддоме, Подошёл срок')).toBeVisible();
    await expect(phone.text('Гепатит В')).toBeVisible();
    await expect(phone.text('Туберкулёз')).toBeVisible();
    await expect(phone.button('2 месяца, 7 марта')).toBeVisible();
    await expect(phone.button('18 месяцев, 7 июля 2028')).toBeVisible();
  },
);

test('a mark made offline survives a restart and reaches a second device', async ({ system, openPhone }) => {
  const person = await system.person({ birthDate: inDays(-2) });
  const phone = await openPhone({ person, path: 'vaccinations' });
  const tablet = await openPhone({ person, path: 'vaccinations' });
  await phone.button('Сделано: Прививки в роддоме').click();

  await phone.setSignal(false);
  await phone.button('Выбрать в календаре').click();
  await phone.button('6 января 2027').click();
  await phone.button('Сохранить').click();
  await expect(phone.button('В роддоме, Сделано 6 января')).toBeVisible();
  await phone.open('vaccinations');
  await expect(phone.button('В роддоме, Сделано 6 января')).toBeVisible();
  await expect(tablet.button('В роддоме, Подошёл срок')).toBeVisible();

  await phone.setSignal(true);
  await expect(tablet.button('В роддоме, Сделано 6 января')).toBeVisible();
});

test('a reminder appears the day before a visit, and a tap opens the timeline', async ({ system, openPhone }) => {
  const phone = await openPhone({ guest: { birthDate: '2026-11-10' }, path: 'vaccinations' });
  await expect.poll(() => listVisitReminderIds(phone)).toContain('vaccine:visit:2027-01-09');
  await phone.tab('Сегодня').click();
  await expect(phone.notification).toBeHidden();

  system.clock.set(instantInAlmaty('2027-01-09', '10:00'));
  await phone.followClock();
  await phone.notification.getByRole('button', { name: /^Напоминание на завтра/ }).click();

  await expect(phone.button('2 месяца, Завтра, 10 января')).toBeVisible();
  await expect(phone.notification).toBeHidden();
});

test('the printable record shows a name with markup as text', async ({ openPhone }) => {
  const phone = await openPhone({ guest: { birthDate: inDays(-2), babies: ['<i>Әлия</i>'] }, path: 'vaccinations' });

  const popupPromise = phone.page.waitForEvent('popup');
  await phone.button(phone.t('vaccines.pdf.share')).click();
  const record = await popupPromise;

  await expect(record.getByText('<i>Әлия</i>')).toBeVisible();
  await expect(record.getByRole('row', { name: /Туберкулёз/ })).toContainText('Срок: 5 января 2027');
});
