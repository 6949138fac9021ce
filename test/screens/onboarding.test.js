import { toTypedDate } from '@botam/domain';
import { expect, inDays } from '../support/fixtures.js';
import { tour } from '../support/tour.js';

tour('onboarding', async ({ openPhone, stopAt }) => {
  const phone = await openPhone({ position: { lat: 43.24, lng: 76.95 } });
  const { t } = phone;
  const next = () => phone.button(t('common.next')).click();

  await expect(phone.heading(t('appName'))).toBeVisible();
  await stopAt(phone, 'onboarding-language');
  await next();

  await phone.field(t('signIn.phoneLabel')).fill('8 701 123');
  await phone.button(t('signIn.getCode')).click();
  await expect(phone.text(t('fields.phone_unreadable'))).toBeVisible();
  await stopAt(phone, 'onboarding-sign-in');

  await phone.field(t('signIn.phoneLabel')).fill('8 701 123 45 67');
  await phone.button(t('signIn.getCode')).click();
  await phone.field(t('signIn.codeLabel')).fill('123');
  await stopAt(phone, 'onboarding-code');
  await phone.button(t('signIn.asGuest')).click();

  await phone.field(t('stage.dueDate')).fill(toTypedDate(inDays(120)));
  await next();
  await expect(phone.heading(t('tooEarly.title'))).toBeVisible();
  await stopAt(phone, 'onboarding-too-early');
  await phone.button(t('common.back')).click();

  await phone.field(t('stage.dueDate')).fill(toTypedDate(inDays(50)));
  await stopAt(phone, 'onboarding-pregnant');
  await phone.button(t('common.pickDate')).click();
  await expect(phone.button(t('common.nextMonth'))).toBeInViewport();
  await stopAt(phone, 'onboarding-date-picker');
  await phone.button(t('common.close')).click();

  await phone.field(t('stage.dueDate')).fill(toTypedDate(inDays(-5)));
  await next();
  await expect(phone.heading(t('stage.overdueTitle'))).toBeVisible();
  await stopAt(phone, 'onboarding-overdue');
  await phone.button(t('stage.overdueBorn')).click();

  await phone.field(t('stage.birthDate')).fill(toTypedDate(inDays(-3)));
  await stopAt(phone, 'onboarding-born');
  await next();

  await phone.button(t('district.locate')).click();
  await expect(phone.heading(t('district.suggested'))).toBeVisible();
  await stopAt(phone, 'onboarding-district');
});
