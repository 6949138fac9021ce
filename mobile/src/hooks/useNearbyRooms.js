import { mergeRoomLists, roundPosition, sortRoomsByDistance } from '@botam/domain';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { ROOM_LISTS_KEY } from '../store/roomCache.js';
import { useAccount } from './useAccount.js';
import { usePosition } from './usePosition.js';
import { useProfile } from './useRecords.js';
import { useFilteredRoomSearch, useOwnRooms, useRoomSearch } from './useRoomQueries.js';
import { useServerNow } from './useServerNow.js';

/** Returns `data`, or while it is undefined the last defined value. That is stored under a key without a position. */
function useLastSeenData(data) {
  const { id: accountId } = useAccount();
  const queryClient = useQueryClient();
  const queryKey = useMemo(() => [accountId, ...ROOM_LISTS_KEY, 'lastSeen'], [accountId]);
  const lastSeen = useQuery({ queryKey, queryFn: skipToken });

  useEffect(() => {
    if (data) queryClient.setQueryData(queryKey, data);
  }, [data, queryClient, queryKey]);

  return data ?? lastSeen.data;
}

function buildSearch({ position, isLocating, districtId }) {
  if (position) return roundPosition(position);
  return districtId && !isLocating ? { districtId } : null;
}

/**
 * Returns the rooms around the position, or without one the rooms of a district, and the user's pending rooms.
 * `filters` adds the matching rooms beyond that list's limit, and removes none.
 */
export function useNearbyRooms(filters) {
  const { cache } = useAccount();
  const profile = useProfile();
  const { position, errorCode, isLocating, refreshPosition } = usePosition();
  // The selection does not change the profile: the user may be away from home.
  const [selectedDistrictId, selectDistrict] = useState(null);
  const districtId = selectedDistrictId ?? profile.districtId;

  const search = buildSearch({ position, isLocating, districtId });
  const { data: fetchedData, error, refetch } = useRoomSearch(search);
  const matches = useFilteredRoomSearch(search, filters);
  const data = useLastSeenData(fetchedData);
  const now = useServerNow(data?.clockOffsetMs);
  const pendingRooms = useOwnRooms().rooms.filter(({ status }) => status === 'pending');
  const rooms = data ? mergeRoomLists(mergeRoomLists(data.items, matches.rooms), pendingRooms) : [];

  return {
    query: { data, error, refetch },
    rooms: position ? sortRoomsByDistance(rooms, position) : rooms,
    isLoadingMatches: matches.isLoading,
    now,
    position,
    locationErrorCode: errorCode,
    districtId,
    selectDistrict,
    refresh: () => Promise.all([refreshPosition(), cache.refresh(ROOM_LISTS_KEY)]),
  };
}
