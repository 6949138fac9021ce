import { useEffect, useEffectEvent } from 'react';
import { useIsPreloaded } from '../context/PreloadContext.js';
import { useAccount } from './useAccount.js';

/** Listens to a channel, such as 'thread:<id>'. `catchUp` runs after each join, to fetch what was missed. */
export function useChannel(channel, catchUp) {
  const { realtime } = useAccount();
  const onJoined = useEffectEvent(catchUp);
  const isPreloaded = useIsPreloaded();

  useEffect(() => {
    if (!channel || isPreloaded) return undefined;
    return realtime.listen(channel, () => onJoined());
  }, [realtime, channel, isPreloaded]);
}

export function useSocketEvent(event, handler) {
  const { realtime } = useAccount();
  const onEvent = useEffectEvent(handler);
  useEffect(() => realtime.on(event, (payload) => onEvent(payload)), [realtime, event]);
}
