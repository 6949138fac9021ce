import { createMember, postAnswer, postQuestion } from '../../../dev/club.js';
import { drawRoomPicture } from '../../../dev/demo/roomPicture.js';
import { postReport } from '../../../dev/moderation.js';
import { buildPhotoUpload } from '../../../dev/rooms.js';
import { createRoom, fetchRoom } from './rooms.js';

// Each function creates a post by a new user, and returns it as a target: `{ type, id, author }`.

export async function createQuestionTarget(system, fields, authorDetails) {
  const author = await createMember(system, authorDetails);
  return { type: 'question', id: await postQuestion(author, fields), author };
}

export async function createAnswerTarget(system, fields) {
  const [question, author] = await Promise.all([createQuestionTarget(system), createMember(system)]);
  return { type: 'answer', id: await postAnswer(author, question.id, fields), author, question };
}

export async function createReviewTarget(system, text = 'Тесно и шумно.') {
  const [room, author] = await Promise.all([createRoom(system), createMember(system)]);
  const saveReview = (fields) => author.must.post(`/rooms/${room.id}/reviews`, { stars: 1, text, ...fields });
  await saveReview();
  return { type: 'review', id: (await fetchRoom(author, room.id)).ownReview.id, author, room, saveReview };
}

export async function createPhotoTarget(system) {
  const [room, author] = await Promise.all([createRoom(system), createMember(system)]);
  await author.must.post(`/rooms/${room.id}/photos`, buildPhotoUpload(await drawRoomPicture()));
  return { type: 'photo', id: (await fetchRoom(author, room.id)).photos[0].id, author, room };
}

/** Reports `target` concurrently as `count` new users. Returns their API clients. */
export async function addReports(system, target, count, reason) {
  const reporters = await Promise.all(Array.from({ length: count }, () => system.person()));
  await Promise.all(reporters.map((reporter) => postReport(reporter, target, reason)));
  return reporters;
}
