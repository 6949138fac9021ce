import { getLatestReport } from '@botam/domain';

// The data under ROOM_LISTS_KEY is `{ items }`, and under ROOM_DETAILS_KEY `{ room }`. A detail's key ends with the
// requested id, which differs from `room.id` after a merge.
export const ROOMS_KEY = ['rooms'];
export const ROOM_LISTS_KEY = [...ROOMS_KEY, 'lists'];
export const ROOM_DETAILS_KEY = [...ROOMS_KEY, 'details'];
export const ROOM_REVIEWS_KEY = [...ROOMS_KEY, 'reviews'];

const mergeReport = (room, report) => ({ ...room, lastReport: getLatestReport(room.lastReport, report) });

/** Applies a `room:status` event to every cached list and detail. */
export function applyStatusEvent(cache, { roomId, value, at }) {
  const updateRoom = (room) => (room.id === roomId ? mergeReport(room, { value, at }) : room);
  // An updater that returns undefined leaves its query untouched.
  cache.patch(ROOM_DETAILS_KEY, (data) =>
    data.room.id === roomId ? { ...data, room: updateRoom(data.room) } : undefined,
  );
  cache.patch(ROOM_LISTS_KEY, (data) =>
    data.items.some(({ id }) => id === roomId) ? { ...data, items: data.items.map(updateRoom) } : undefined,
  );
}

/** Returns fetched `rooms` with any newer cached reports, because a socket event can overtake a slow reply. */
export function mergeCachedReports(cache, rooms) {
  const cachedRooms = [
    ...cache.peek(ROOM_LISTS_KEY).flatMap(({ items }) => items),
    ...cache.peek(ROOM_DETAILS_KEY).map(({ room }) => room),
  ];
  const reports = new Map();
  for (const { id, lastReport } of cachedRooms) reports.set(id, getLatestReport(reports.get(id), lastReport));
  return rooms.map((room) => mergeReport(room, reports.get(room.id)));
}

/** Returns detail data built from the newest cached list that contains the room, or undefined. */
export function findListedRoom(cache, roomId) {
  for (const { items, clockOffsetMs } of cache.peek(ROOM_LISTS_KEY)) {
    const room = items.find(({ id }) => id === roomId);
    if (room) return { room: { photos: [], ownReview: null, ownReportAt: null, ...room }, clockOffsetMs };
  }
  return undefined;
}
