import { useEffect, useEffectEvent } from 'react';
import { useAccount } from './useAccount.js';

/** Listens to a channel, such as 'thread:<id>'. `catchUp` runs after each join, to fetch what was missed. */
export function useChannel(channel, catchUp) {
  const { realtime } = useAccount();
  const onJoined = useEffectEvent(catchUp);
  useEffect(() => (channel ? realtime.listen(channel, () => onJoined()) : undefined), [realtime, channel]);
}

export function useSocketEvent(event, handler) {
  const { realtime } = useAccount();
  const onEvent = useEffectEvent(handler);
  useEffect(() => realtime.on(event, (payload) => onEvent(payload)), [realtime, event]);
}
