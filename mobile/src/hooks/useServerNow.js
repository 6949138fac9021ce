import { useMemo } from 'react';
import { useNow } from './useToday.js';

const TICK_MS = 10_000;

/** Returns the server's time, so that a wrong phone clock cannot age a status early or keep it fresh. */
export function useServerNow(clockOffsetMs = 0) {
  const now = useNow(TICK_MS);
  return useMemo(() => new Date(now.getTime() + clockOffsetMs), [now, clockOffsetMs]);
}
