import { createMember, postQuestion, setBlock } from '../../dev/club.js';
import { addDemoThreads } from '../../dev/demo/club.js';
import { expect, inDays } from '../support/fixtures.js';
import { tour } from '../support/tour.js';

async function createDemoMembers(system, language) {
  const details = { language, dueDate: inDays(50), districtId: 'almaty-almaly' };
  const [aigerim, dana, madina] = await Promise.all(
    ['Айгерим', 'Дана', 'Мадина'].map((displayName) => createMember(system, { ...details, displayName })),
  );
  await addDemoThreads(system, { aigerim, dana, madina });
  return { aigerim, dana, madina };
}

tour('Club for a member', async ({ system, language, openPhone, stopAt }) => {
  const { aigerim, dana, madina } = await createDemoMembers(system, language);
  const phone = await openPhone({ person: aigerim, path: 'club' });
  const { t } = phone;
  const goBack = () => phone.button(t('common.back')).click();
  await expect(phone.button(/укладываете/)).toBeVisible();
  await stopAt(phone, 'club-feed');

  await phone.button(/укладываете/).click();
  await phone.button(`${t('club.thread.reply')}, Жанар`).click();
  await stopAt(phone, 'club-thread');
  await phone.button(t('club.menu.question')).click();
  await expect(phone.button(t('club.menu.report'))).toBeInViewport();
  await stopAt(phone, 'club-post-menu');
  await phone.button(t('common.close')).click();
  await goBack();

  await phone.tab(t('club.tabs.clubs')).click();
  await expect(phone.button(t('club.clubs.findDistrict'))).toBeVisible();
  await stopAt(phone, 'club-my-clubs');
  await phone.button(t('club.clubs.findDistrict')).click();
  await phone.searchbox(t('district.search')).fill('Астана');
  await stopAt(phone, 'club-join-district');
  await goBack();

  await phone.button(t('profile.posts')).click();
  await phone.tab(t('club.tabs.answers')).click();
  await expect(phone.button(/Про провод/)).toBeVisible();
  await stopAt(phone, 'club-my-posts');
  await goBack();

  await phone.button(/2027/).click();
  await expect(phone.button(/^Что из сумки/)).toBeVisible();
  await stopAt(phone, 'club-month');
  await phone.button(t('club.ask.open')).click();
  await phone.field(t('club.ask.titleLabel')).fill('Как вы справлялись со страхом родов?');
  await phone.switch(new RegExp(t('club.ask.anonymous'))).click();
  await stopAt(phone, 'club-ask');

  await phone.setSignal(false);
  await phone.button(t('club.ask.submitAnonymously')).click();
  await expect(phone.text(t('club.composer.anonymous'))).toBeVisible();
  await stopAt(phone, 'club-thread-queued');
  await phone.setSignal(true);

  await setBlock(aigerim, 'user', dana.id);
  await setBlock(aigerim, 'thread', await postQuestion(madina, { anonymous: true }));
  await phone.open('profile/blocked');
  await expect(phone.text('Дана')).toBeVisible();
  await stopAt(phone, 'club-blocked');
});

tour('Club for a guest', async ({ openPhone, stopAt }) => {
  const phone = await openPhone({ guest: { dueDate: inDays(50) }, path: 'club' });
  const { t } = phone;
  await expect(phone.heading(t('club.invitation.title'))).toBeVisible();
  await stopAt(phone, 'club-guest');

  await phone.button(t('profile.clubRules')).click();
  await expect(phone.button(new RegExp(t('profile.support')))).toBeVisible();
  await stopAt(phone, 'club-rules');
});
