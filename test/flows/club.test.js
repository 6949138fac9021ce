import { createMember, getFeed, getThread, postAnswer, postQuestion } from '../../dev/club.js';
import { expect, inDays, test } from '../support/fixtures.js';

const createClubMembers = (system) =>
  Promise.all(['Айгерим', 'Дана'].map((displayName) => createMember(system, { displayName, dueDate: inDays(50) })));

async function sendAnswer(phone, text) {
  await phone.field(phone.t('club.composer.label')).fill(text);
  await phone.button(phone.t('club.composer.send')).click();
}

test('shows an answer live and delivers a push', { tag: '@acceptance-09' }, async ({ system, openPhone }) => {
  const [asker, answerer] = await createClubMembers(system);
  const questionId = await postQuestion(asker, { clubId: inDays(50).slice(0, 7) });
  const [askerPhone, answererPhone] = await Promise.all([
    openPhone({ person: asker, path: `questions/${questionId}` }),
    openPhone({ person: answerer, path: 'club' }),
  ]);
  const { t } = askerPhone;
  await askerPhone.button(new RegExp(t('notifications.allow'))).click();

  await answererPhone.button(/Как вы укладываете/).click();
  await sendAnswer(answererPhone, 'Нам помогает белый шум');

  await expect(askerPhone.text('Нам помогает белый шум')).toHaveCount(1);
  await expect(askerPhone.notification).toContainText(t('notices.push.answer'));
});

test('shows no name for an anonymous asker', { tag: '@acceptance-10' }, async ({ system, openPhone }) => {
  const [asker, reader] = await createClubMembers(system);
  const askerPhone = await openPhone({ person: asker, path: 'club' });
  const { t } = askerPhone;
  await askerPhone.button(t('club.ask.open')).click();
  await askerPhone.field(t('club.ask.titleLabel')).fill('Нормально ли бояться родов?');
  await askerPhone.switch(new RegExp(t('club.ask.anonymous'))).click();
  await askerPhone.button(t('club.ask.submitAnonymously')).click();
  await expect(askerPhone.text(t('club.thread.emptyOwn'))).toBeVisible();

  const readerPhone = await openPhone({ person: reader, path: 'club' });
  await readerPhone.button(/бояться родов.*Анонимно/).click();
  await sendAnswer(askerPhone, 'Особенно по ночам');

  await expect(readerPhone.text('Особенно по ночам')).toBeVisible();
  await expect(readerPhone.text(/^Автор$/)).toHaveCount(2);
  expect(await readerPhone.page.content()).not.toContain('Айгерим');
});

test('sends a first question and its answer written offline, after the name and the rules', async ({
  system,
  openPhone,
}) => {
  const asker = await system.person({ dueDate: inDays(50) });
  const phone = await openPhone({ person: asker, path: 'club', signal: false });
  const { t } = phone;
  await phone.button(t('club.ask.open')).click();
  await phone.field(t('club.ask.titleLabel')).fill('Когда собирать сумку?');
  await phone.button(t('club.ask.submit')).click();
  await phone.field(t('displayName.label')).fill('Айгерим');
  await phone.button(t('common.save')).click();
  await phone.button(t('club.rules.accept')).click();
  await sendAnswer(phone, 'У меня 33-я неделя');
  await expect(phone.text(t('outbox.waiting'))).toHaveCount(2);

  await phone.setSignal(true);

  await expect
    .poll(async () => (await getFeed(asker)).items)
    .toMatchObject([{ authorName: 'Айгерим', answerCount: 1 }]);
  await expect(phone.text(t('outbox.waiting'))).toHaveCount(0);
  await expect(phone.text('У меня 33-я неделя')).toHaveCount(1);
});

test('shows each answer once after the socket reconnects', async ({ system, openPhone }) => {
  const [asker, answerer] = await createClubMembers(system);
  const questionId = await postQuestion(asker);
  const phone = await openPhone({ person: asker, path: `questions/${questionId}` });
  await expect(phone.text(phone.t('club.thread.emptyOwn'))).toBeVisible();

  await phone.setSignal(false);
  await postAnswer(answerer, questionId, { body: 'Совет 1' });
  await postAnswer(answerer, questionId, { body: 'Совет 2' });
  await phone.setSignal(true);
  await postAnswer(answerer, questionId, { body: 'Совет 3' });

  await expect(phone.text(/^Совет \d$/)).toHaveText(['Совет 1', 'Совет 2', 'Совет 3']);
});

test('scrolls a long thread to the reply that was just sent', async ({ system, openPhone }) => {
  const [asker, answerer] = await createClubMembers(system);
  const questionId = await postQuestion(asker);
  const replyToId = await postAnswer(answerer, questionId);
  for (let count = 0; count < 20; count += 1) await postAnswer(asker, questionId);
  const phone = await openPhone({ person: asker, path: `questions/${questionId}` });

  await phone.button(`${phone.t('club.thread.reply')}, Дана`).click();
  await sendAnswer(phone, 'Сегодня попробуем');

  await expect(phone.field(phone.t('club.composer.label'))).toBeEmpty();
  await expect(phone.text('Сегодня попробуем')).toBeInViewport();
  await expect.poll(async () => (await getThread(asker, questionId)).items.at(-1)).toMatchObject({ replyToId });
});
