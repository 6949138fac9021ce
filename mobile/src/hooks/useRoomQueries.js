import { mergeRoomLists } from '@botam/domain';
import { fetchOwnRooms, fetchRoom, fetchRooms } from '../api/rooms.js';
import { useServices } from '../context/CoreContext.js';
import { GUEST } from '../services/account.js';
import { findListedRoom, mergeCachedReports, ROOM_DETAILS_KEY, ROOM_LISTS_KEY } from '../store/roomCache.js';
import { useAccount } from './useAccount.js';
import { useOutboxEntries } from './useOutbox.js';
import { useShared } from './useShared.js';

// Query keys match partially, so an empty object matches the key of every search.
const ANY_SEARCH = {};

const getClockOffsetMs = (serverTime, clock) => new Date(serverTime) - clock.now();

/** Queries `{ items, isByDistrict, clockOffsetMs }` for `search` (see `fetchRooms`). Disabled when `search` is null. */
export function useRoomSearch(search, options) {
  const { clock } = useServices();
  const { cache } = useAccount();

  async function loadRooms(http) {
    const { items, serverTime } = await fetchRooms(http, search);
    return {
      items: mergeCachedReports(cache, items),
      isByDistrict: Boolean(search.districtId),
      clockOffsetMs: getClockOffsetMs(serverTime, clock),
    };
  }

  // A key that contains a position must not reach the disk.
  const meta = { stored: Boolean(search?.districtId) };
  return useShared([...ROOM_LISTS_KEY, search], loadRooms, { enabled: search !== null, meta, ...options });
}

/**
 * Returns the `rooms` of `search` that match `filters`, which the unfiltered list may not reach, or none without
 * filters. While `isLoading`, and offline, they are the cached rooms of the district, or for a position those of every
 * area, so callers must apply `filterRooms`.
 */
export function useFilteredRoomSearch(search, filters) {
  const { cache } = useAccount();
  const isEnabled = search !== null && filters.length > 0;
  const filteredSearch = isEnabled ? { ...search, filters: [...filters].sort() } : null;
  const { data, isPending } = useRoomSearch(filteredSearch);
  if (!isEnabled) return { rooms: [], isLoading: false };

  const lists = data ? [data] : cache.peek([...ROOM_LISTS_KEY, search.districtId ? search : ANY_SEARCH]);
  return { rooms: lists.map(({ items }) => items).reduce(mergeRoomLists, []), isLoading: isPending };
}

/**
 * Queries `{ room, clockOffsetMs }`. Until it loads, and offline, `data` comes from a cached list. When `roomId` was
 * merged into another room, `room` is that room.
 */
export function useRoom(roomId) {
  const { clock } = useServices();
  const { cache } = useAccount();

  async function loadRoom(http) {
    const { room, serverTime } = await fetchRoom(http, roomId);
    return { room: mergeCachedReports(cache, [room])[0], clockOffsetMs: getClockOffsetMs(serverTime, clock) };
  }

  // Signing in switches caches. The guest's data keeps the screen mounted, so the interrupted action continues.
  const keepGuestData = (previousData, previousQuery) =>
    previousQuery?.queryKey[0] === GUEST && previousQuery.queryKey.at(-1) === roomId ? previousData : undefined;

  const { data, error, refetch } = useShared([...ROOM_DETAILS_KEY, roomId], loadRoom, {
    placeholderData: keepGuestData,
  });
  return { data: data ?? findListedRoom(cache, roomId), error, refetch };
}

/** Returns the rooms that the user added, without those whose deletion is queued. */
export function useOwnRooms() {
  const { isGuest } = useAccount();
  const query = useShared([...ROOM_LISTS_KEY, 'own'], fetchOwnRooms, {
    enabled: !isGuest,
    initialData: isGuest ? { items: [] } : undefined,
  });
  const deletions = useOutboxEntries(({ kind, state }) => kind === 'roomDeletion' && state !== 'failed');
  const rooms = (query.data?.items ?? []).filter(({ id }) => !deletions.some(({ payload }) => payload.roomId === id));
  return { query, rooms };
}

/** Returns the outbox entries of `kinds` for one room, oldest first. */
export const useRoomEntries = (roomId, kinds) =>
  useOutboxEntries(({ kind, payload }) => kinds.includes(kind) && payload.roomId === roomId);
