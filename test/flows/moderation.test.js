import { createMember, postAnswer, postQuestion } from '../../dev/club.js';
import { getReportedTarget, postReport } from '../../dev/moderation.js';
import { expect, test } from '../support/fixtures.js';

const ANSWER_TEXT = 'Покупайте смесь у меня';

async function createThread(system) {
  const [asker, answerer, moderator] = await Promise.all([
    createMember(system, { displayName: 'Айгерим' }),
    createMember(system, { displayName: 'Карина' }),
    createMember(system, { displayName: 'Сәуле', role: 'moderator' }),
  ]);
  const questionId = await postQuestion(asker, { anonymous: true });
  const answerId = await postAnswer(answerer, questionId, { body: ANSWER_TEXT });
  return {
    asker,
    answerer,
    moderator,
    question: { type: 'question', id: questionId },
    answer: { type: 'answer', id: answerId },
    path: `questions/${questionId}`,
  };
}

test("delivers a report queued offline to the moderator's open queue", async ({ system, openPhone }) => {
  const { answerer, moderator, path } = await createThread(system);
  const [phone, moderatorPhone] = await Promise.all([
    openPhone({ person: answerer, path }),
    openPhone({ person: moderator, path: 'moderation' }),
  ]);
  const { t } = phone;
  await expect(moderatorPhone.heading(t('moderation.queue.emptyTitle'))).toBeVisible();
  await phone.button(t('club.menu.question')).click();
  await phone.setSignal(false);

  await phone.button(t('club.menu.report')).click();
  await phone.radio(t('report.reasons.abuse')).click();
  await phone.page
    .getByRole('dialog')
    .getByRole('button', { name: t('report.submit') })
    .click();
  await expect(phone.text(t('report.queued'))).toBeVisible();
  await phone.setSignal(true);

  await expect(phone.text(t('report.postSent'))).toBeVisible();
  await expect(moderatorPhone.button(/Грубость.*Айгерим/)).toBeVisible();
});

test('shows a new report after the last one has been dismissed', async ({ system, openPhone }) => {
  const { asker, answerer, moderator, question, answer } = await createThread(system);
  await postReport(answerer, question);
  const phone = await openPhone({ person: moderator, path: 'moderation' });
  const { t } = phone;
  await phone.button(/Айгерим/).click();
  await phone.button(t('moderation.decisions.dismiss')).click();
  await expect(phone.heading(t('moderation.queue.emptyTitle'))).toBeVisible();

  await postReport(asker, answer);

  await expect(phone.button(new RegExp(ANSWER_TEXT))).toBeVisible();
});

test('hides an answer in an open thread and restores it from the log', async ({ system, openPhone }) => {
  const { asker, moderator, answer, path } = await createThread(system);
  await postReport(asker, answer, 'who_code');
  const [readerPhone, phone] = await Promise.all([
    openPhone({ person: asker, path }),
    openPhone({ person: moderator, path: 'moderation' }),
  ]);
  const { t } = phone;
  await expect(readerPhone.text(ANSWER_TEXT)).toBeVisible();

  await phone.button(new RegExp(ANSWER_TEXT)).click();
  await phone.button(t('moderation.decisions.hide')).click();
  await expect(readerPhone.text(ANSWER_TEXT)).toBeHidden();

  await phone.tab(t('moderation.tabs.log')).click();
  await phone.button(/^Скрыто.*Карина/).click();
  await phone.button(t('moderation.decisions.restore')).click();
  await expect(readerPhone.text(ANSWER_TEXT)).toBeVisible();
});

test("applies a ban and its lifting to the author's open screen", async ({ system, openPhone }) => {
  const { asker, answerer, moderator, answer, path } = await createThread(system);
  await postReport(asker, answer, 'who_code');
  const [authorPhone, phone] = await Promise.all([
    openPhone({ person: answerer, path }),
    openPhone({ person: moderator, path: 'moderation' }),
  ]);
  const { t } = phone;

  await phone.button(new RegExp(ANSWER_TEXT)).click();
  await phone.button(t('moderation.bans.addFor', { name: 'Карина' })).click();
  await phone.radio(t('ban.reasons.who_code')).click();
  await phone.button(t('moderation.bans.add')).click();
  await expect(authorPhone.text(t('ban.note', { reason: t('ban.reasons.who_code') }))).toBeVisible();

  await phone.button(t('common.back')).click();
  await phone.tab(t('moderation.tabs.bans')).click();
  await phone.button(t('moderation.bans.liftFor', { name: 'Карина' })).click();
  await phone.button(t('moderation.bans.lift')).click();
  await expect(authorPhone.field(t('club.composer.label'))).toBeVisible();
});

test('neither queues an offline decision nor stores moderation data', async ({ system, openPhone }) => {
  const { answerer, moderator, question } = await createThread(system);
  await postReport(answerer, question);
  const phone = await openPhone({ person: moderator, path: 'moderation' });
  const { t, page } = phone;
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await phone.button(/Айгерим/).click();
  await expect(phone.text(t('moderation.target.anonymous'))).toBeVisible();
  await phone.setSignal(false);

  await phone.button(t('moderation.decisions.hide')).click();
  await expect(phone.text(t('errors.offline'))).toBeVisible();
  await phone.setSignal(true);
  // Caching the thread saves the whole query cache, while the moderation queries are still in memory.
  await phone.button(t('moderation.target.openThread')).click();
  await expect.poll(readStorage).toContain(ANSWER_TEXT);

  expect(await readStorage()).not.toContain('Айгерим');
  expect((await getReportedTarget(moderator, question)).hidden).toBe(false);
});
