import { dehydrate, hydrate, QueryClient } from '@tanstack/react-query';
import * as z from 'zod';

const MAX_QUERIES = 100;
const MAX_STORED_LENGTH = 400_000;
const STORED_PAGES = 3;
const SAVE_DELAY_MS = 500;

const storedSchema = z.array(
  z.looseObject({ queryKey: z.array(z.unknown()), queryHash: z.string(), state: z.looseObject({}) }),
);

// A request is the only sure test of a weak signal, so one is always made. Going back online refetches what shows.
export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, gcTime: Infinity },
      // A pending mutation with no observer is re-checked every gcTime, so 0 would be a busy loop.
      mutations: { networkMode: 'always', gcTime: 100 },
    },
  });

const newestFirst = (a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt;

/** A query as it is stored: its last good data, and of a paged one only the first pages. */
function storable({ queryKey, queryHash, state }) {
  const { pages, pageParams } = state.data ?? {};
  const data = pages
    ? { pages: pages.slice(0, STORED_PAGES), pageParams: pageParams.slice(0, STORED_PAGES) }
    : state.data;
  return { queryKey, queryHash, state: { ...state, data, status: 'success', error: null, fetchFailureReason: null } };
}

/** One account's part of the query cache, whose keys all begin with its id. Bounded in memory and on disk. */
export async function openSharedCache({ accountId, area, queryClient }) {
  const hers = (key = []) => ({ queryKey: [accountId, ...key] });
  const queries = queryClient.getQueryCache();
  hydrate(queryClient, { queries: (await area.read('queries', storedSchema)) ?? [] });

  function save() {
    const unwatched = queries.findAll(hers()).filter((query) => query.getObserversCount() === 0);
    for (const query of unwatched.sort(newestFirst).slice(MAX_QUERIES)) queries.remove(query);

    const shouldDehydrateQuery = ({ queryKey, state, meta }) =>
      queryKey[0] === accountId && state.data !== undefined && meta?.stored !== false;
    let length = 0;
    const kept = dehydrate(queryClient, { shouldDehydrateQuery })
      .queries.sort(newestFirst)
      .map(storable)
      .filter((query) => (length += JSON.stringify(query).length) <= MAX_STORED_LENGTH);
    return area.write('queries', kept);
  }

  let timer = null;
  const unsubscribe = queries.subscribe(({ type, action }) => {
    if (type !== 'removed' && action?.type !== 'success') return;
    timer ??= setTimeout(() => {
      timer = null;
      save();
    }, SAVE_DELAY_MS);
  });

  return {
    /** Refetches what is showing under `key`, and marks the rest as stale. */
    refresh: (key) => queryClient.invalidateQueries(hers(key)),
    /** Rewrites the data of every loaded query under `key`. */
    patch: (key, update) => queryClient.setQueriesData(hers(key), (data) => data && update(data)),
    /** The data of every loaded query under `key`, the newest first. */
    peek: (key) =>
      queries
        .findAll(hers(key))
        .sort(newestFirst)
        .flatMap(({ state }) => (state.data === undefined ? [] : [state.data])),
    close() {
      unsubscribe();
      clearTimeout(timer);
      queryClient.removeQueries(hers());
    },
  };
}
