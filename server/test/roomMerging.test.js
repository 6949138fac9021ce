import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MINUTE_MS } from '@botam/domain';
import { drawRoomPicture } from '../../dev/demo/roomPicture.js';
import { addPendingRoom, buildPhotoUpload } from '../../dev/rooms.js';
import { startTestSystem } from '../../dev/testSystem.js';
import { addReports } from './support/moderation.js';
import { createRoomFixture, reportRoomProblem } from './support/roomAdmin.js';
import { createUsers, fetchRoom } from './support/rooms.js';

const system = await startTestSystem();
const { guest, clock } = system;
after(system.stop);

async function createRoomPair() {
  const fixture = await createRoomFixture(system);
  const [user] = await createUsers(system, 1);
  return { ...fixture, user, target: await fixture.addRoom(0), duplicate: await fixture.addRoom(10) };
}

async function postReview(user, room, stars) {
  clock.advance(MINUTE_MS);
  return user.post(`/rooms/${room.id}/reviews`, { stars });
}

async function getRating(room) {
  const { rating, reviewCount } = await fetchRoom(guest, room.id);
  return { rating, reviewCount };
}

test('removes the duplicate', async () => {
  const { editor, mergeRoom, target, duplicate } = await createRoomPair();
  await mergeRoom(duplicate, target);

  assert.equal((await editor.get(`/console/rooms/${duplicate.id}`)).status, 404);
});

test("returns the target for the duplicate's id", async () => {
  const { mergeRoom, target, duplicate, user } = await createRoomPair();
  await postReview(user, duplicate, 4);
  await mergeRoom(duplicate, target);

  assert.deepEqual(await fetchRoom(user, duplicate.id), await fetchRoom(user, target.id));
});

test("returns the target's reviews for the duplicate's id", async () => {
  const { mergeRoom, target, duplicate, user } = await createRoomPair();
  await postReview(user, target, 4);
  await mergeRoom(duplicate, target);

  assert.equal((await guest.must.get(`/rooms/${duplicate.id}/reviews`)).items.length, 1);
});

test('moves reviews and recomputes the rating', async () => {
  const { mergeRoom, target, duplicate } = await createRoomPair();
  const users = await createUsers(system, 3);
  await postReview(users[0], target, 5);
  await postReview(users[1], duplicate, 3);
  await postReview(users[2], duplicate, 1);
  await mergeRoom(duplicate, target);

  assert.deepEqual(await getRating(target), { rating: 3, reviewCount: 3 });
});

for (const [olderRoom, newerRoom] of [
  ['target', 'duplicate'],
  ['duplicate', 'target'],
]) {
  test(`keeps only the newer review of a user when it is on the ${newerRoom}`, async () => {
    const pair = await createRoomPair();
    await postReview(pair.user, pair[olderRoom], 5);
    await postReview(pair.user, pair[newerRoom], 2);
    await pair.mergeRoom(pair.duplicate, pair.target);

    assert.deepEqual(await getRating(pair.target), { rating: 2, reviewCount: 1 });
  });
}

test("prefers a user's visible review to a newer hidden one", async () => {
  const { mergeRoom, user, target, duplicate } = await createRoomPair();
  await postReview(user, target, 5);
  await postReview(user, duplicate, 1);
  const { ownReview } = await fetchRoom(user, duplicate.id);
  await addReports(system, { type: 'review', id: ownReview.id }, 3);
  await mergeRoom(duplicate, target);

  assert.deepEqual(await getRating(target), { rating: 5, reviewCount: 1 });
  assert.equal((await user.must.get('/me/reviews')).items.length, 1);
});

test('keeps the reviews of different deleted users', async () => {
  const { mergeRoom, target, duplicate } = await createRoomPair();
  const users = await createUsers(system, 2);
  await postReview(users[0], target, 5);
  await postReview(users[1], duplicate, 4);
  await Promise.all(users.map((user) => user.must.delete('/me')));
  await mergeRoom(duplicate, target);

  assert.deepEqual(await getRating(target), { rating: 4.5, reviewCount: 2 });
});

test('applies every review that is sent during the merge', async () => {
  const { mergeRoom, target, duplicate } = await createRoomPair();
  const users = await createUsers(system, 6);
  const reviewRequests = users.map((user) => postReview(user, duplicate, 4));
  assert.equal((await mergeRoom(duplicate, target)).status, 204);
  await Promise.all(reviewRequests);

  assert.equal((await getRating(target)).reviewCount, users.length);
});

test('publishes the photos of a pending duplicate on the target', async () => {
  const { mergeRoom, position, user, target } = await createRoomPair();
  const pendingRoom = await addPendingRoom(user, position);
  await user.must.post(`/rooms/${pendingRoom.id}/photos`, buildPhotoUpload(await drawRoomPicture()));
  await mergeRoom(pendingRoom, target);
  const [photo] = (await fetchRoom(guest, target.id)).photos;

  assert.equal((await guest.get(`/photos/${photo.id}/full`)).status, 200);
});

test('notifies the author of a pending duplicate with a link to the target', async () => {
  const { mergeRoom, position, user, target } = await createRoomPair();
  await mergeRoom(await addPendingRoom(user, position), target);
  const [{ kind, targetId }] = (await user.must.get('/notices')).items;

  assert.deepEqual({ kind, targetId }, { kind: 'room_approved', targetId: target.id });
});

test('shows the later of the two live statuses', async () => {
  const { mergeRoom, user, target, duplicate } = await createRoomPair();
  await user.must.post(`/rooms/${target.id}/status`, { value: 'free', ageMs: MINUTE_MS });
  await user.must.post(`/rooms/${duplicate.id}/status`, { value: 'occupied' });
  await mergeRoom(duplicate, target);

  assert.equal((await fetchRoom(guest, target.id)).lastReport.value, 'occupied');
});

test('resolves the duplicate reports and moves the other problems', async () => {
  const { mergeRoom, getRoom, user, target, duplicate } = await createRoomPair();
  await reportRoomProblem(user, duplicate, 'duplicate');
  await reportRoomProblem(user, duplicate, 'wrong_hours');
  await mergeRoom(duplicate, target);

  assert.deepEqual(
    (await getRoom(target)).problems.map(({ reason }) => reason),
    ['wrong_hours'],
  );
});

test('combines the notes of a problem that one user reported on both rooms', async () => {
  const { mergeRoom, getRoom, user, target, duplicate } = await createRoomPair();
  await reportRoomProblem(user, target, 'dirty_or_broken', 'Нет воды.');
  await reportRoomProblem(user, duplicate, 'dirty_or_broken', 'Сломан замок.');
  await mergeRoom(duplicate, target);

  assert.deepEqual(
    (await getRoom(target)).problems.map(({ note }) => note),
    ['Нет воды. Сломан замок.'],
  );
});

test('accepts a repeated request', async () => {
  const { mergeRoom, target, duplicate } = await createRoomPair();
  await mergeRoom(duplicate, target);

  assert.equal((await mergeRoom(duplicate, target)).status, 204);
});

test('applies one of two concurrent merges in opposite directions', async () => {
  const { mergeRoom, target, duplicate } = await createRoomPair();
  const responses = await Promise.all([mergeRoom(duplicate, target), mergeRoom(target, duplicate)]);

  assert.deepEqual(responses.map(({ status }) => status).sort(), [204, 404]);
});

test('rejects merging a room into itself', async () => {
  const { mergeRoom, target } = await createRoomPair();

  assert.equal((await mergeRoom(target, target)).status, 400);
});

test('rejects a target that is not approved', async () => {
  const { mergeRoom, position, user, duplicate } = await createRoomPair();
  const { body } = await mergeRoom(duplicate, await addPendingRoom(user, position));

  assert.equal(body.error.code, 'room_not_approved');
});

test('rejects a duplicate that an editor has rejected', async () => {
  const { editor, mergeRoom, position, user, target } = await createRoomPair();
  const room = await addPendingRoom(user, position);
  await editor.must.post(`/console/rooms/${room.id}/reject`, { reason: 'На фото люди' });

  assert.equal((await mergeRoom(room, target)).body.error.code, 'room_not_approved');
});
