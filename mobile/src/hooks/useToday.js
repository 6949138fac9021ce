import { useFocusEffect } from '@react-navigation/native';
import { startTransition, useCallback, useState } from 'react';
import { useStore } from 'zustand';
import { useCore, useServices } from '../context/CoreContext.js';

export const useToday = () => useStore(useCore().today, ({ today }) => today);

/** Returns the time. It is read again when the screen gains focus, and every `intervalMs` while it has it. */
export function useNow(intervalMs) {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.now());

  useFocusEffect(
    useCallback(() => {
      const updateNow = () => startTransition(() => setNow(clock.now()));
      updateNow();
      const timer = setInterval(updateNow, intervalMs);
      return () => clearInterval(timer);
    }, [clock, intervalMs]),
  );

  return now;
}
