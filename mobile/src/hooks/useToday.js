import { MINUTE_MS } from '@botam/domain';
import { useNavigation } from '@react-navigation/native';
import { startTransition, useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';
import { useCore, useServices } from '../context/CoreContext.js';

export const useToday = () => useStore(useCore().today, ({ today }) => today);

/** Returns the time, updated every `intervalMs`. A hidden screen is updated at most once a minute. */
export function useNow(intervalMs) {
  const { clock } = useServices();
  const navigation = useNavigation();
  const [now, setNow] = useState(() => clock.now());

  const updateNow = useEffectEvent(() => {
    if (navigation.isFocused() || clock.now() - now >= MINUTE_MS) startTransition(() => setNow(clock.now()));
  });

  useEffect(() => {
    const timer = setInterval(() => updateNow(), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return now;
}
