import { useMemo } from 'react';
import { CLUB_WRITES } from '../services/outbox/clubWrites.js';
import { getListKey } from '../store/clubCache.js';
import { useOutboxEntries } from './useOutbox.js';
import { useSharedPages } from './useShared.js';

/** Returns `items` with the queued deletions, thanks, blocks and memberships that affect `listName` applied. */
export function useQueuedUpdates(listName, items) {
  const entries = useOutboxEntries(({ kind, state }) => state !== 'failed' && CLUB_WRITES[kind]?.updates?.[listName]);
  return useMemo(
    () => entries.reduce((result, { kind, payload }) => CLUB_WRITES[kind].updates[listName](result, payload), items),
    [entries, items, listName],
  );
}

/** Returns the queued posts that match `isIncluded(entry)` and are not in `loadedPosts`, each with its `entry`. */
export function useQueuedPosts(isIncluded, loadedPosts) {
  const entries = useOutboxEntries(isIncluded);
  return useMemo(
    () =>
      entries
        .filter(({ payload }) => !loadedPosts.some(({ id }) => id === payload.id))
        .map((entry) => ({ ...entry.payload, entry })),
    [entries, loadedPosts],
  );
}

/** `useSharedPages` for a Club list without parameters, with the queued updates applied. */
export function useClubList(listName, load) {
  const list = useSharedPages(getListKey(listName), load);
  return { ...list, items: useQueuedUpdates(listName, list.items) };
}
