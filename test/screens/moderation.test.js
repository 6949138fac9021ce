import { postAnswer, postQuestion } from '../../dev/club.js';
import { addDemoReports } from '../../dev/demo/moderation.js';
import { banUser, postDecision, postReport } from '../../dev/moderation.js';
import { addApprovedRoom } from '../../dev/rooms.js';
import { expect } from '../support/fixtures.js';
import { tour } from '../support/tour.js';

async function createPeople(person) {
  const createMember = (displayName, role) => person({ displayName, role, clubRulesAccepted: true });
  return {
    aigerim: await createMember('Айгерим'),
    dana: await createMember('Дана'),
    madina: await createMember('Мадина'),
    moderator: await createMember('Сәуле', 'moderator'),
    editor: await createMember('Әсел', 'editor'),
  };
}

tour('Moderation', async ({ system, person, openPhone, stopAt }) => {
  const people = await createPeople(person);
  await addApprovedRoom(people);
  await addDemoReports(system, people);
  const phone = await openPhone({ person: people.moderator, path: 'moderation' });
  const { t } = phone;
  const getCard = (reason) => phone.button(new RegExp(`^${t(`report.reasons.${reason}`)}`));

  await expect(getCard('at_risk')).toBeVisible();
  await stopAt(phone, 'moderation-queue');

  await getCard('at_risk').click();
  await expect(phone.text(t('moderation.target.anonymous'))).toBeVisible();
  await stopAt(phone, 'moderation-question');
  await phone.button(t('common.back')).click();

  await getCard('off_topic').click();
  await expect(phone.page.getByAltText(t('moderation.target.photo'))).toHaveJSProperty('naturalWidth', 1200);
  await stopAt(phone, 'moderation-photo');
  await phone.button(t('moderation.bans.addFor', { name: 'Карина' })).click();
  await phone.radio(t('ban.reasons.spam')).click();
  await stopAt(phone, 'moderation-ban');
  await phone.button(t('common.close')).click();
  await phone.button(t('common.back')).click();

  await phone.tab(t('moderation.tabs.bans')).click();
  await expect(phone.text(t('moderation.bans.lift'))).toBeVisible();
  await stopAt(phone, 'moderation-bans');

  await phone.tab(t('moderation.tabs.log')).click();
  await expect(phone.text(t('moderation.log.actions.auto_hide'))).toBeVisible();
  await stopAt(phone, 'moderation-log');
});

tour('Notices and reports', async ({ person, openPhone, stopAt }) => {
  const { aigerim, dana, madina, moderator, editor } = await createPeople(person);
  const phone = await openPhone({ person: aigerim, path: 'notices' });
  const { t } = phone;
  const getNotice = (kind) => phone.button(new RegExp(t(`notices.kinds.${kind}`)));
  await expect(phone.heading(t('notices.emptyTitle'))).toBeVisible();
  await stopAt(phone, 'notices-empty');

  const questionId = await postQuestion(dana, { title: 'Что взять с собой в роддом?' });
  const hiddenAnswer = { type: 'answer', id: await postAnswer(aigerim, questionId) };
  await postReport(dana, hiddenAnswer);
  await postDecision(moderator, hiddenAnswer, 'hide');
  await addApprovedRoom({ editor, author: aigerim });
  await postAnswer(dana, questionId, { replyToId: await postAnswer(aigerim, questionId) });
  const ownQuestionId = await postQuestion(aigerim);
  for (const answerer of [dana, madina]) await postAnswer(answerer, ownQuestionId);
  await expect(phone.text(t('notices.grouped.answer', { count: 2 }))).toBeVisible();
  await stopAt(phone, 'notices');

  await getNotice('reply').click();
  await phone.button(t('club.menu.question')).click();
  await phone.button(t('club.menu.report')).click();
  await phone.radio(t('report.reasons.at_risk')).click();
  await stopAt(phone, 'report-question');
  await phone.page
    .getByRole('dialog')
    .getByRole('button', { name: t('report.submit') })
    .click();
  await expect(phone.text(t('report.postSent'))).toBeVisible();
  await expect(phone.button(/112|103|111/)).toHaveCount(3);
  await stopAt(phone, 'report-sent');
  await phone.button(t('common.done')).click();
  await phone.button(t('common.back')).click();

  await getNotice('room_approved').click();
  await phone.button(t('room.reportProblem')).click();
  await phone.radio(t('report.reasons.wrong_hours')).click();
  await stopAt(phone, 'report-room');

  await banUser(moderator, aigerim);
  await expect(phone.radio(t('report.reasons.wrong_hours'))).toBeHidden();
  await stopAt(phone, 'report-banned');
});
