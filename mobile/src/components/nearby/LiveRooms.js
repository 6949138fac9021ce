import { useEffect, useRef } from 'react';
import { useAccount } from '../../hooks/useAccount.js';
import { useChannel, useSocketEvent } from '../../hooks/useRealtime.js';
import { applyStatusEvent } from '../../store/roomCache.js';

// A list joins up to 100 channels, and their acknowledgements must cause one request.
const REFRESH_DEBOUNCE_MS = 300;

function RoomChannel({ roomId, onJoin }) {
  useChannel(`room:${roomId}`, onJoin);
  return null;
}

/** Keeps the cached status of `rooms` live. Refetches `queryKeys` after each join and when one of `rooms` changes. */
export default function LiveRooms({ rooms, queryKeys }) {
  const { cache } = useAccount();
  const timerRef = useRef(null);

  function scheduleRefresh() {
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(() => queryKeys.forEach((key) => cache.refresh(key)), REFRESH_DEBOUNCE_MS);
  }

  useEffect(() => () => clearTimeout(timerRef.current), []);
  useSocketEvent('room:status', (event) => applyStatusEvent(cache, event));
  useSocketEvent('room:changed', ({ roomId }) => {
    if (rooms.some(({ id }) => id === roomId)) scheduleRefresh();
  });

  return rooms.map(({ id }) => <RoomChannel key={id} roomId={id} onJoin={scheduleRefresh} />);
}
