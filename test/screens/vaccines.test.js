import { expect, inDays } from '../support/fixtures.js';
import { matchPrefix } from '../support/guide.js';
import { tour } from '../support/tour.js';

tour('Vaccinations of twins', async ({ openPhone, stopAt }) => {
  const phone = await openPhone({
    guest: { birthDate: inDays(-103), dueDate: inDays(-61), babies: ['Айлин', 'Арман'] },
    path: 'vaccinations',
    pushAnswer: 'denied',
  });
  const { t } = phone;
  const permissionHint = phone.text(t('notifications.denied'));
  await expect(permissionHint).toBeVisible();
  await stopAt(phone, 'vaccines-catch-up');

  await permissionHint.click();
  await expect(permissionHint).toBeHidden();
  await phone.button(matchPrefix(`${t('vaccines.markGiven')}: `)).click();
  await expect(phone.field(t('vaccines.form.givenOn'))).toBeVisible();
  await stopAt(phone, 'vaccines-mark');

  await phone.button(t('common.save')).click();
  await phone.button(t('vaccines.catchUp.confirmAll')).click();
  await expect(phone.heading(t('vaccines.catchUp.title'))).toBeHidden();
  // Reloading removes the toast.
  await phone.open('vaccinations');
  await expect(phone.text(t('vaccines.willRemind'))).toBeVisible();
  await stopAt(phone, 'vaccines-list');

  await phone.tab(t('vaccines.views.calendar')).click();
  const nextVisit = phone.button(matchPrefix(`${t('units.months', { count: 4 })}, `));
  await expect(nextVisit).toBeVisible();
  await stopAt(phone, 'vaccines-calendar');

  await nextVisit.click();
  await expect(phone.text(t('vaccines.shiftedNote'))).toBeVisible();
  await stopAt(phone, 'vaccines-visit');
});

tour('Vaccinations before the birth', async ({ openPhone, stopAt }) => {
  const phone = await openPhone({ guest: { dueDate: inDays(50) }, path: 'vaccinations' });
  await expect(phone.text(phone.t('vaccines.plannedNote'))).toBeVisible();
  await stopAt(phone, 'vaccines-planned');

  await phone.open('vaccinations/unknown');
  await expect(phone.heading(phone.t('guide.unavailableTitle'))).toBeVisible();
  await stopAt(phone, 'vaccines-unavailable');
});
