import { createMember, postAnswer, postQuestion } from '../../dev/club.js';
import { addApprovedRoom } from '../../dev/rooms.js';
import { expect, test } from '../support/fixtures.js';

test('opens the thread from a notification and marks the notice as read', async ({ system, openPhone }) => {
  const [asker, answerer] = await Promise.all([createMember(system), createMember(system)]);
  const questionId = await postQuestion(asker);
  const phone = await openPhone({ person: asker, path: 'notices' });
  const { t } = phone;
  await phone.button(new RegExp(t('notifications.allow'))).click();

  await postAnswer(answerer, questionId, { body: 'Попробуйте белый шум' });
  await expect(phone.tab('Клуб, новых: 1')).toBeVisible();
  await phone.button(new RegExp(t('notices.push.answer'))).click();

  await expect(phone.text('Попробуйте белый шум')).toBeVisible();
  await expect.poll(async () => (await asker.must.get('/notices')).items).toMatchObject([{ isRead: true }]);
  await phone.button(t('common.back')).click();
  await expect(phone.tab('Клуб')).toBeVisible();
});

test('opens an approved room from the notice list', async ({ system, openPhone }) => {
  const [author, editor] = await Promise.all([system.person(), system.person({ role: 'editor' })]);
  const room = await addApprovedRoom({ author, editor });
  const phone = await openPhone({ person: author, path: 'club' });
  const { t } = phone;

  await phone.button(t('notices.titleWithCount', { number: 1 })).click();
  await phone.button(new RegExp(t('notices.kinds.room_approved'))).click();

  await expect(phone.heading(room.name)).toBeVisible();
});
