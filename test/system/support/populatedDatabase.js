import { randomUUID } from 'node:crypto';
import { cp } from 'node:fs/promises';
import { CONTENT_KINDS, removeRecord } from '@botam/domain';
import { readStarterContent } from '@botam/server/src/content/starterFiles.js';
import { buildName, createContentClient } from '@botam/server/test/support/content.js';
import sharp from 'sharp';
import { createMember, postAnswer, postQuestion, setBlock, setThanks } from '../../../dev/club.js';
import { banUser, getReportedTarget, postDecision, postReport } from '../../../dev/moderation.js';
import { addApprovedRoom, addPendingRoom, buildPhotoUpload } from '../../../dev/rooms.js';
import { startTestSystem } from '../../../dev/testSystem.js';
import { buildPrivateRecords } from './privateRecords.js';

export const JPEG_BYTES = await sharp({ create: { width: 400, height: 300, channels: 3, background: 'pink' } })
  .jpeg()
  .toBuffer();

async function addRoomData({ owner, editor }) {
  const { id: roomId } = await addApprovedRoom({ editor, author: owner });
  await owner.must.post(`/rooms/${roomId}/status`, { value: 'free' });
  await owner.must.post(`/rooms/${roomId}/reviews`, { stars: 5, text: 'Чисто' });
  await owner.must.post(`/rooms/${roomId}/photos`, buildPhotoUpload(JPEG_BYTES));
  await postReport(owner, { type: 'room', id: roomId });

  const { room } = await owner.must.get(`/rooms/${roomId}`);
  const problems = await editor.must.get('/console/room-problems');
  const pendingRoom = await addPendingRoom(owner);
  return { roomId, photoId: room.photos[0].id, problemId: problems.items[0].id, pendingRoomId: pendingRoom.id };
}

async function addClubData({ owner, otherUser, moderator }, photoId) {
  const questionId = await postQuestion(owner);
  const answerId = await postAnswer(owner, questionId);
  await setThanks(owner, await postAnswer(otherUser, questionId));
  await setBlock(owner, 'thread', await postQuestion(otherUser, { anonymous: true }));

  const hiddenQuestionId = await postQuestion(owner);
  for (const id of [questionId, hiddenQuestionId]) await postReport(otherUser, { type: 'question', id });
  await postReport(otherUser, { type: 'photo', id: photoId });
  await postDecision(moderator, { type: 'question', id: hiddenQuestionId }, 'hide');

  const { textHash } = await getReportedTarget(moderator, { type: 'question', id: questionId });
  return { questionId, answerId, hiddenQuestionId, textHash };
}

async function addPushDelivery(user) {
  const path = `/push-tokens/${randomUUID()}`;
  await user.must.put(path, { platform: 'android' });
  const { items } = await user.must.get('/notices');
  await user.must.post(`${path}/deliveries`, { ids: items.map(({ id }) => id) });
}

/** Returns one draft of each content kind, by kind. */
async function addDrafts(editor) {
  const starterItems = await readStarterContent();
  await createContentClient(editor, 'names').createPublished(buildName('Сынақ'));

  const drafts = {};
  for (const kind of Object.keys(CONTENT_KINDS)) {
    const [first, second] = starterItems.filter((item) => item.kind === kind);
    const { id } = await createContentClient(editor, kind).create(first.data);
    drafts[kind] = { id, otherData: second.data };
  }
  return drafts;
}

/** Adds one user of each role, and every kind of row for `users.owner`. Returns the `users` and the rows' `ids`. */
export async function populateSystem(system) {
  const users = {
    owner: await createMember(system, { displayName: 'Айгерим' }),
    otherUser: await createMember(system),
    mother: await createMember(system),
    banned: await createMember(system),
    moderator: await createMember(system, { role: 'moderator' }),
    editor: await createMember(system, { role: 'editor' }),
  };

  await users.owner.change(buildPrivateRecords(system.clock.now()), removeRecord('excludedAllergens', 'fish'));
  await banUser(users.moderator, users.banned);
  await setBlock(users.owner, 'user', (await createMember(system)).id);
  const roomIds = await addRoomData(users);
  const clubIds = await addClubData(users, roomIds.photoId);
  await addPushDelivery(users.owner);
  const drafts = await addDrafts(users.editor);

  return { users, ids: { ...roomIds, ...clubIds, drafts, ownerId: users.owner.id, otherUserId: users.otherUser.id } };
}

/** Returns the result of `populateSystem`, `startCopy()`, which starts a test system on a copy, and `discard()`. */
export async function createPopulatedDatabase() {
  const system = await startTestSystem();
  const { users, ids } = await populateSystem(system);
  await system.freeze();

  return {
    users,
    ids,
    async startCopy() {
      const copy = await startTestSystem({ template: system.database });
      await cp(system.photoFolder, copy.photoFolder, { recursive: true });
      return copy;
    },
    discard: system.discard,
  };
}
