import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, before, beforeEach, test } from 'node:test';
import sql from 'sql-template-tag';
import { startTestSystem } from '../../dev/testSystem.js';
import { addReports } from './support/moderation.js';
import { createRoom, createUsers, fetchRoom } from './support/rooms.js';

let system;
let room;
let author;

before(async () => {
  system = await startTestSystem();
});
beforeEach(async () => {
  [room, author] = await Promise.all([createRoom(system), system.person({ displayName: 'Айгерим' })]);
});
after(() => system.stop());

const postReview = (client, body) => client.post(`/rooms/${room.id}/reviews`, body);
const fetchReviews = async (client = system.guest) => (await client.must.get(`/rooms/${room.id}/reviews`)).items;

async function fetchRating() {
  const { rating, reviewCount } = await fetchRoom(system.guest, room.id);
  return { rating, reviewCount };
}

async function hideOwnReview() {
  const { ownReview } = await fetchRoom(author, room.id);
  await addReports(system, { type: 'review', id: ownReview.id }, 3);
}

test('a review exposes only the id and display name of its author', async () => {
  await postReview(author, { stars: 5, text: ' Чисто и тихо ' });
  const [{ id, cursor, createdAt, ...fields }] = await fetchReviews();
  assert.deepEqual(fields, {
    stars: 5,
    text: 'Чисто и тихо',
    authorId: author.id,
    authorName: 'Айгерим',
    isOwn: false,
  });
});

test('rejects a user without a display name', async () => {
  const { body } = await postReview(await system.person(), { stars: 5 });
  assert.equal(body.error.code, 'display_name_required');
});

test('rejects 6 stars and a text over 1000 characters', async () => {
  const { body } = await postReview(author, { stars: 6, text: 'а'.repeat(1001) });
  assert.deepEqual(body.error.fields, { stars: 'stars_required', text: 'too_long' });
});

test('an edit replaces the stars in the rating', async () => {
  await postReview(author, { stars: 5 });
  await postReview(author, { stars: 2 });
  assert.deepEqual(await fetchRating(), { rating: 2, reviewCount: 1 });
});

test('an edit moves the review to the top of the list', async () => {
  const [other] = await createUsers(system, 1);
  await postReview(author, { stars: 5 });
  await postReview(other, { stars: 4 });
  await postReview(author, { stars: 2 });
  assert.equal((await fetchReviews())[0].authorId, author.id);
});

test('simultaneous reviews by one user leave one review', async () => {
  await Promise.all([1, 2, 3, 4, 5].map((stars) => postReview(author, { stars })));
  const reviews = await fetchReviews();
  assert.equal(reviews.length, 1);
  assert.deepEqual(await fetchRating(), { rating: reviews[0].stars, reviewCount: 1 });
});

test('simultaneous reviews by different users are all counted', async () => {
  const users = await createUsers(system, 8);
  await Promise.all(users.map((user, index) => postReview(user, { stars: (index % 4) + 2 })));
  assert.deepEqual(await fetchRating(), { rating: 3.5, reviewCount: 8 });
});

test('deleting the only review clears the rating', async () => {
  await postReview(author, { stars: 4 });
  await author.must.delete(`/rooms/${room.id}/reviews/mine`);
  assert.deepEqual(await fetchRating(), { rating: null, reviewCount: 0 });
});

test('a hidden review leaves the list and the rating', async () => {
  const [other] = await createUsers(system, 1);
  await postReview(other, { stars: 5 });
  await postReview(author, { stars: 1 });
  await hideOwnReview();

  assert.equal((await fetchReviews()).length, 1);
  assert.deepEqual(await fetchRating(), { rating: 5, reviewCount: 1 });
});

test("a blocked user's review is left out for the blocker", async () => {
  const [blocker] = await createUsers(system, 1);
  await postReview(author, { stars: 1 });
  await blocker.must.put(`/me/blocks/user/${author.id}`, { blocked: true });
  assert.deepEqual(await fetchReviews(blocker), []);
});

test('hiding a review emits room:changed', async () => {
  await postReview(author, { stars: 1 });
  const socket = await system.connect();
  await socket.emitWithAck('join', `room:${room.id}`);
  const [[event]] = await Promise.all([once(socket, 'room:changed'), hideOwnReview()]);
  assert.deepEqual(event, { roomId: room.id });
});

test('an edit does not restore a hidden review', async () => {
  await postReview(author, { stars: 1 });
  await hideOwnReview();
  await postReview(author, { stars: 2 });

  const [{ stars, hidden }] = (await author.must.get('/me/reviews')).items;
  assert.deepEqual({ stars, hidden }, { stars: 2, hidden: true });
});

test('pages through reviews with equal timestamps without gaps or repeats', async () => {
  await system.db.run(sql`
    insert into reviews (room_id, stars, created_at) select ${room.id}, 4, now() from generate_series(1, 25)`);
  const first = await system.guest.must.get(`/rooms/${room.id}/reviews`);
  const second = await system.guest.must.get(`/rooms/${room.id}/reviews?cursor=${first.nextCursor}`);

  const ids = [...first.items, ...second.items].map(({ id }) => id);
  assert.deepEqual([ids.length, new Set(ids).size, second.nextCursor], [25, 25, null]);
});

test('rejects a malformed cursor with 400', async () => {
  assert.equal((await system.guest.get(`/rooms/${room.id}/reviews?cursor=abc`)).status, 400);
});

test("a deleted account's review stays without a name", async () => {
  await postReview(author, { stars: 4 });
  await author.must.delete('/me');
  const [{ stars, authorName }] = await fetchReviews();
  assert.deepEqual({ stars, authorName }, { stars: 4, authorName: null });
});

test('deleting an account with erasePosts removes its review from the rating', async () => {
  await postReview(author, { stars: 4 });
  await author.must.delete('/me?erasePosts=true');
  assert.deepEqual(await fetchRating(), { rating: null, reviewCount: 0 });
});
