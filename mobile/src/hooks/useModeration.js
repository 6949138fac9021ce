import { MODERATION_CHANNEL } from '@botam/domain';
import { useMutation } from '@tanstack/react-query';
import { useAccount } from './useAccount.js';
import { useChannel, useSocketEvent } from './useRealtime.js';
import { useShared, useSharedPages } from './useShared.js';

const KEY_PREFIX = 'moderation';
// The data names anonymous authors: it is never written to disk, and leaves memory when its screen closes.
const UNCACHED = { meta: { stored: false }, gcTime: 0 };

export const useModerationQuery = (key, load) => useShared([KEY_PREFIX, ...key], load, UNCACHED);

export const useModerationPages = (key, load) => useSharedPages([KEY_PREFIX, ...key], load, UNCACHED);

/** A mutation of `request(http, variables)` that bypasses the outbox and then refetches the moderation queries. */
export function useModerationMutation(request, options) {
  const { http, cache } = useAccount();
  return useMutation({
    mutationFn: (variables) => request(http, variables),
    onSettled: () => cache.refresh([KEY_PREFIX]),
    ...options,
  });
}

/** Refetches the moderation queries when a report arrives or another moderator acts. */
export function useModerationUpdates() {
  const { cache } = useAccount();
  const refreshQueries = () => cache.refresh([KEY_PREFIX]);
  useChannel(MODERATION_CHANNEL, refreshQueries);
  useSocketEvent('moderation:changed', refreshQueries);
}
