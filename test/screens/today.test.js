import { DAY_MS } from '@botam/domain';
import { expect, inDays } from '../support/fixtures.js';
import { tour } from '../support/tour.js';

tour('Today while pregnant', async ({ system, openPhone, stopAt }) => {
  const phone = await openPhone({ guest: { dueDate: inDays(50) }, signal: false });
  const { t } = phone;
  await expect(phone.heading(t('today.noSignalTitle'))).toBeVisible();
  await stopAt(phone, 'today-no-signal');

  await phone.setSignal(true);
  await expect(phone.heading(t('today.you'))).toBeVisible();
  await stopAt(phone, 'today-pregnant');

  const otherWeeks = phone.button(new RegExp(t('today.weeks')));
  await otherWeeks.scrollIntoViewIfNeeded();
  await stopAt(phone, 'today-shortcuts');
  await otherWeeks.click();
  await expect(phone.heading(t('today.weeks'))).toBeVisible();
  await stopAt(phone, 'today-weeks');
  await phone.button(new RegExp(t('today.week', { week: 34 }))).click();
  await stopAt(phone, 'today-next-week');

  system.clock.advance(70 * DAY_MS);
  await phone.followClock();
  await phone.restart();
  await expect(phone.heading(t('today.outdatedTitle'))).toBeVisible();
  await stopAt(phone, 'today-outdated');
});

tour('Today with twins born early', async ({ system, openPhone, stopAt }) => {
  const phone = await openPhone({
    guest: { birthDate: inDays(-103), dueDate: inDays(-61), babies: ['Айлин', 'Арман'] },
  });
  await expect(phone.heading(phone.t('today.you'))).toBeVisible();
  await stopAt(phone, 'today-twins');

  system.clock.advance(270 * DAY_MS);
  await phone.followClock();
  await expect(phone.heading(phone.t('today.completeTitle'))).toBeVisible();
  await stopAt(phone, 'today-complete');
});
