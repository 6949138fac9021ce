import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import sql from 'sql-template-tag';
import { startTestSystem } from '../../dev/testSystem.js';
import { FEATURES } from '../src/features.js';
import { sendBetweenLocks } from './support/locks.js';
import { createQuestionTarget, createReviewTarget } from './support/moderation.js';

const system = await startTestSystem();
after(system.stop);

test("deletes an account that deadlocks with an answer to the user's question", async () => {
  const { id, author } = await createQuestionTarget(system);
  // An answer locks the question, and then the asker for the notice.
  const { status } = await sendBetweenLocks(system, {
    firstLock: sql`select from questions where id = ${id} for no key update`,
    sendRequest: () => author.delete('/me'),
    secondLock: sql`select from users where id = ${author.id} for key share`,
  });

  assert.equal(status, 204);
});

test('locks the room before the review when deleting a review, as hiding and merging do', async () => {
  const { id, author, room } = await createReviewTarget(system);
  const { status } = await sendBetweenLocks(system, {
    firstLock: sql`select from rooms where id = ${room.id} for no key update`,
    sendRequest: () => author.delete(`/rooms/${room.id}/reviews/mine`),
    secondLock: sql`select from reviews where id = ${id} for update nowait`,
  });

  assert.equal(status, 200);
});

test('has a rate limit on every write that a mother can repeat', () => {
  const unlimitedRoutes = FEATURES.flatMap(({ routes }) => routes)
    .filter(({ method, access, limit }) => method !== 'get' && ['account', 'poster'].includes(access) && !limit)
    .map(({ method, path }) => `${method} ${path}`);

  // The first two end the session. The upload applies its limit before the transaction.
  assert.deepEqual(unlimitedRoutes, ['delete /auth/session', 'delete /me', 'post /rooms/:id/photos']);
});
