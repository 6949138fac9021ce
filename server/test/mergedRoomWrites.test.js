import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createMember } from '../../dev/club.js';
import { drawRoomPicture } from '../../dev/demo/roomPicture.js';
import { postReport } from '../../dev/moderation.js';
import { addPendingRoom, buildPhotoUpload } from '../../dev/rooms.js';
import { startTestSystem } from '../../dev/testSystem.js';
import { createRoom, fetchRoom } from './support/rooms.js';

// A phone can hold a queued write for a room that an editor has merged since.

const system = await startTestSystem();
after(system.stop);

const editor = await system.person({ role: 'editor' });
const user = await createMember(system);

/** Returns the new room that `duplicate` was merged into. */
async function mergeIntoNewRoom(duplicate) {
  const target = await createRoom(system);
  await editor.must.post(`/console/rooms/${duplicate.id}/merge`, { targetId: target.id });
  return target;
}

test('adds a review to the target', async () => {
  const duplicate = await createRoom(system);
  const target = await mergeIntoNewRoom(duplicate);
  await user.post(`/rooms/${duplicate.id}/reviews`, { stars: 4 });

  assert.equal((await fetchRoom(user, target.id)).rating, 4);
});

test('deletes a review that moved to the target', async () => {
  const duplicate = await createRoom(system);
  await user.must.post(`/rooms/${duplicate.id}/reviews`, { stars: 4 });
  const target = await mergeIntoNewRoom(duplicate);
  await user.must.delete(`/rooms/${duplicate.id}/reviews/mine`);

  assert.equal((await fetchRoom(user, target.id)).ownReview, null);
});

test('adds a photo of a pending duplicate to the target', async () => {
  const duplicate = await addPendingRoom(user);
  const target = await mergeIntoNewRoom(duplicate);
  await user.post(`/rooms/${duplicate.id}/photos`, buildPhotoUpload(await drawRoomPicture()));

  assert.equal((await fetchRoom(user, target.id)).photos.length, 1);
});

test('sets the status of the last target after two merges', async () => {
  const duplicate = await createRoom(system);
  const target = await mergeIntoNewRoom(await mergeIntoNewRoom(duplicate));
  await user.post(`/rooms/${duplicate.id}/status`, { value: 'occupied' });

  assert.equal((await fetchRoom(user, target.id)).lastReport?.value, 'occupied');
});

test('adds a problem to the target', async () => {
  const duplicate = await createRoom(system);
  const target = await mergeIntoNewRoom(duplicate);
  await postReport(user, { type: 'room', id: duplicate.id }, 'wrong_hours');

  assert.equal((await editor.must.get(`/console/rooms/${target.id}`)).problems.length, 1);
});

test('responds with 404 when an editor closes the duplicate', async () => {
  const duplicate = await createRoom(system);
  await mergeIntoNewRoom(duplicate);

  assert.equal((await editor.post(`/console/rooms/${duplicate.id}/close`)).status, 404);
});
