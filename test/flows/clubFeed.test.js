import { createMember, getFeed } from '../../dev/club.js';
import { expect, inDays, test } from '../support/fixtures.js';

/** Opens an own question's menu sheet and its deletion dialog, then cancels. Each must take focus and return it. */
async function expectFocusToFollowOverlays({ page, t, button }) {
  const focusedOverlay = page.getByRole('dialog').and(page.locator(':focus-within'));

  await button(t('club.menu.question')).click();
  await expect(focusedOverlay).toHaveAccessibleName(t('club.menu.question'));
  await button(t('club.actions.deleteQuestion.label')).click();
  await expect(focusedOverlay).toHaveAccessibleName(t('club.actions.deleteQuestion.title'));
  await button(t('common.cancel')).click();
  await expect(button(t('club.menu.question'))).toBeFocused();
}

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
  await expectFocusToFollowOverlays(phone);
  await phone.button(t('club.menu.question')).click();
  await phone.button(t('club.actions.deleteQuestion.label')).click();
  await phone.button(t('club.actions.deleteQuestion.confirm')).click();

  await expect(phone.heading(t('club.feed.emptyTitle'))).toBeVisible();
  await expect.poll(async () => (await getFeed(asker)).items).toEqual([]);
});
