import { createMember, getFeed } from '../../dev/club.js';
import { expect, inDays, test } from '../support/fixtures.js';

test('shows the first question in a previously empty feed until it is deleted', async ({ system, openPhone }) => {
  const asker = await createMember(system, { dueDate: inDays(50) });
  const phone = await openPhone({ person: asker, path: 'club' });
  const { t } = phone;
  await expect(phone.heading(t('club.feed.emptyTitle'))).toBeVisible();
  await phone.button(t('club.ask.open')).click();
  await phone.field(t('club.ask.titleLabel')).fill('Когда собирать сумку?');
  await phone.button(t('club.ask.submit')).click();
  await expect(phone.text(t('club.thread.emptyOwn'))).toBeVisible();
  await phone.button(t('common.back')).click();

  await phone.button(/^Когда собирать сумку/).click();
  await phone.button(t('club.menu.question')).click();
  await phone.button(t('club.actions.deleteQuestion.label')).click();
  await phone.button(t('club.actions.deleteQuestion.confirm')).click();

  await expect(phone.heading(t('club.feed.emptyTitle'))).toBeVisible();
  await expect.poll(async () => (await getFeed(asker)).items).toEqual([]);
});
