import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useCore, useServices } from '../context/CoreContext.js';

export const useToday = () => useStore(useCore().today, ({ today }) => today);

/** The time, read again every `everyMs`, for what ages on an open screen. */
export function useNow(everyMs) {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), everyMs);
    return () => clearInterval(timer);
  }, [clock, everyMs]);

  return now;
}
