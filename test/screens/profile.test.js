import { expect, inDays } from '../support/fixtures.js';
import { tour } from '../support/tour.js';

tour('Profile', async ({ person, openPhone, stopAt }) => {
  const mother = await person({ email: 'aigerim@botam.test', dueDate: inDays(50), districtId: 'almaty-bostandyk' });
  const phone = await openPhone({ person: mother, path: 'profile' });
  const { t } = phone;
  const row = (key) => phone.button(new RegExp(`^${t(key)}`));

  await expect(phone.heading(t('profile.title'))).toBeVisible();
  await stopAt(phone, 'profile');

  const pages = {
    birth: 'profile.enterBirth',
    'due-date': 'profile.correctDates',
    district: 'profile.district',
    notifications: 'profile.notifications',
    'outbox-empty': 'outbox.title',
    privacy: 'profile.privacy',
    about: 'profile.about',
    name: 'profile.displayName',
    delete: 'profile.deleteAccount',
  };
  for (const [name, key] of Object.entries(pages)) {
    await row(key).click();
    await expect(phone.heading(t('profile.title'))).toBeHidden();
    await stopAt(phone, `profile-${name}`);
    await phone.button(t('common.back')).click();
  }

  await phone.setSignal(false);
  await row('profile.reviews').click();
  await expect(phone.heading(t('common.offlineTitle'))).toBeVisible();
  await stopAt(phone, 'profile-offline');
  await phone.button(t('common.back')).click();

  await row('profile.otherChanges').click();
  await stopAt(phone, 'profile-other-changes');
  await row('stageChanges.end').click();
  await phone.button(t('stageChanges.hide')).click();
  await row('outbox.title').click();
  await expect(phone.heading(t('writes.changes'))).toBeVisible();
  await stopAt(phone, 'profile-outbox');

  await phone.restart();
  await expect(phone.heading(t('today.quietTitle'))).toBeVisible();
  await stopAt(phone, 'today-ended');
});
