import { getOwnReviews, getReviews } from '../api/rooms.js';
import { ROOM_REVIEWS_KEY } from '../store/roomCache.js';
import { useOutboxEntries } from './useOutbox.js';
import { useRoomEntries } from './useRoomQueries.js';
import { useShared, useSharedPages } from './useShared.js';

const REVIEW_WRITE_KINDS = ['review', 'reviewDeletion'];

/** Applies outbox `entries` to the user's `reviews`, which have a `roomId`. A queued review carries its `entry`. */
function applyReviewEntries(reviews, entries) {
  let result = reviews;
  for (const entry of entries) {
    const others = result.filter(({ roomId }) => roomId !== entry.payload.roomId);
    if (entry.kind === 'review')
      result = [{ ...entry.payload, id: entry.id, createdAt: entry.createdAt, entry }, ...others];
    else if (entry.state !== 'failed') result = others;
  }
  return result;
}

/** Returns the room's `reviews`, starting with the user's `ownReview` when there is one. */
export function useRoomReviews(room) {
  const { query, items, loadMore } = useSharedPages([...ROOM_REVIEWS_KEY, room.id], (http, cursor) =>
    getReviews(http, room.id, cursor),
  );
  const entries = useRoomEntries(room.id, REVIEW_WRITE_KINDS);
  const savedReviews = room.ownReview ? [{ ...room.ownReview, roomId: room.id }] : [];
  const ownReviews = applyReviewEntries(savedReviews, entries).map((review) => ({ ...review, isOwn: true }));

  return {
    query,
    reviews: [...ownReviews, ...items.filter(({ isOwn }) => !isOwn)],
    ownReview: ownReviews[0],
    loadMore,
  };
}

export function useOwnReviews() {
  const query = useShared([...ROOM_REVIEWS_KEY, 'own'], getOwnReviews);
  const entries = useOutboxEntries(({ kind }) => REVIEW_WRITE_KINDS.includes(kind));
  return { query, reviews: applyReviewEntries(query.data?.items ?? [], entries) };
}
