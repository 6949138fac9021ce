import { createMember, postAnswer, postQuestion } from '../club.js';
import { banUser, postDecision, postReport } from '../moderation.js';
import { buildPhotoUpload, DOWNTOWN_ALMATY } from '../rooms.js';
import { drawRoomPicture } from './roomPicture.js';

async function addClubReports(system, { aigerim, dana, madina, moderator }, seller) {
  const askerAtRisk = await createMember(system, { displayName: 'Гүлнар' });
  const riskId = await postQuestion(askerAtRisk, {
    title: 'Третьи сутки не сплю и всё время плачу',
    body: 'Дома никого, кроме нас с малышом. Кажется, я не справляюсь, а рассказать некому.',
    topic: 'other',
    anonymous: true,
  });
  await postReport(dana, { type: 'question', id: riskId }, 'at_risk');

  const questionId = await postQuestion(madina, { title: 'Как понять, что молока хватает?', topic: 'feeding' });
  const promotionId = await postAnswer(seller, questionId, {
    body: 'Переходите на нашу смесь, она лучше молока. Пишите мне, первая банка в подарок!',
  });
  for (const reporter of [aigerim, dana, madina]) {
    await postReport(reporter, { type: 'answer', id: promotionId }, 'who_code');
  }

  const spammer = await createMember(system, { displayName: 'Работа на дому' });
  const spamId = await postQuestion(spammer, { title: 'Заработок в декрете без вложений', topic: 'other' });
  await postReport(aigerim, { type: 'question', id: spamId }, 'spam');
  await postDecision(moderator, { type: 'question', id: spamId }, 'hide');
  await banUser(moderator, spammer, 'spam');
}

async function addRoomReports({ dana, madina }, seller) {
  const [{ id: roomId }] = (await seller.must.get(`/rooms?${new URLSearchParams(DOWNTOWN_ALMATY)}`)).items;
  await seller.must.post(`/rooms/${roomId}/reviews`, { stars: 5, text: 'Коляски со скидкой, бутик напротив!' });
  await seller.must.post(`/rooms/${roomId}/photos`, buildPhotoUpload(await drawRoomPicture(2)));

  const { ownReview, photos } = (await seller.must.get(`/rooms/${roomId}`)).room;
  await postReport(madina, { type: 'review', id: ownReview.id }, 'spam');
  await postReport(madina, { type: 'photo', id: photos.find(({ isOwn }) => isOwn).id }, 'off_topic');
  await postReport(dana, { type: 'room', id: roomId }, 'wrong_hours', 'По воскресеньям закрывают в 20:00.');
}

/** Reports one target of each type and bans one user. Needs an approved room in Almaty. */
export async function addDemoReports(system, people) {
  const seller = await createMember(system, { displayName: 'Карина' });
  await addClubReports(system, people, seller);
  await addRoomReports(people, seller);
}
