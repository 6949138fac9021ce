import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useIsPreloaded } from '../context/PreloadContext.js';
import { useAccount } from './useAccount.js';

/** A TanStack query of `load(http)`, cached for this account. `meta: { stored: false }` keeps it off the disk. */
export function useShared(key, load, options) {
  const { id, http } = useAccount();
  const subscribed = !useIsPreloaded();
  return useQuery({ queryKey: [id, ...key], queryFn: () => load(http), subscribed, ...options });
}

/** The same for `load(http, cursor)`, which gives `{ items, nextCursor }`. Gives `{ query, items, loadMore }`. */
export function useSharedPages(key, load, options) {
  const { id, http } = useAccount();
  const query = useInfiniteQuery({
    queryKey: [id, ...key],
    queryFn: ({ pageParam }) => load(http, pageParam),
    initialPageParam: null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    subscribed: !useIsPreloaded(),
    ...options,
  });
  const { data, hasNextPage, isFetching, fetchNextPage } = query;
  const items = useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]);

  return { query, items, loadMore: () => hasNextPage && !isFetching && fetchNextPage() };
}
