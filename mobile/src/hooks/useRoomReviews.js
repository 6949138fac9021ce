import { fetchBlocks } from '../api/club.js';
import { fetchOwnReviews, fetchReviews } from '../api/rooms.js';
import { getListKey } from '../store/clubCache.js';
import { ROOM_REVIEWS_KEY } from '../store/roomCache.js';
import { useAccount } from './useAccount.js';
import { useQueuedUpdates } from './useClubList.js';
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

/** The server omits blocked users' reviews. This covers a block made after the reviews were cached. */
function useBlockedIds() {
  const { isGuest } = useAccount();
  const { items } = useSharedPages(getListKey('blocks'), fetchBlocks, { enabled: !isGuest });
  return useQueuedUpdates('blocks', items).map(({ id }) => id);
}

/** Returns the room's `reviews`, starting with the user's `ownReview` when there is one. */
export function useRoomReviews(room) {
  const { query, items, loadMore } = useSharedPages([...ROOM_REVIEWS_KEY, room.id], (http, cursor) =>
    fetchReviews(http, room.id, cursor),
  );
  const entries = useRoomEntries(room.id, REVIEW_WRITE_KINDS);
  const savedReviews = room.ownReview ? [{ ...room.ownReview, roomId: room.id }] : [];
  const ownReviews = applyReviewEntries(savedReviews, entries).map((review) => ({ ...review, isOwn: true }));
  const blockedIds = useBlockedIds();
  const otherReviews = items.filter(({ isOwn, authorId }) => !isOwn && !blockedIds.includes(authorId));

  return {
    query,
    reviews: [...ownReviews, ...otherReviews],
    ownReview: ownReviews[0],
    loadMore,
  };
}

export function useOwnReviews() {
  const query = useShared([...ROOM_REVIEWS_KEY, 'own'], fetchOwnReviews);
  const entries = useOutboxEntries(({ kind }) => REVIEW_WRITE_KINDS.includes(kind));
  return { query, reviews: applyReviewEntries(query.data?.items ?? [], entries) };
}
