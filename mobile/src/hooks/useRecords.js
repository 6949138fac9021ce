import { startTransition, useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useAccount } from './useAccount.js';
import { useAttempt } from './useAttempt.js';

/**
 * Returns a private collection as `{ [id]: record }`, with the unsent changes applied. With `select`, it returns
 * `select(collection)` and re-renders only when that changes.
 */
export const useRecords = (collection, select = (recordsById) => recordsById) =>
  useStore(useAccount().records, (records) => select(records[collection]));

/**
 * `useRecords` that re-renders in a transition, so that it does not delay the frame that shows a change.
 * `useDeferredValue` would still render the caller once in that frame.
 */
export function useDeferredRecords(collection) {
  const { records } = useAccount();
  const recordsById = records.getState()[collection];
  // The state only schedules a render. A render reads the store, so it never shows the previous account's records.
  const [, setRecordsById] = useState(recordsById);

  useEffect(() => {
    const scheduleRender = () => startTransition(() => setRecordsById(records.getState()[collection]));
    scheduleRender();
    return records.subscribe(scheduleRender);
  }, [records, collection]);

  return recordsById;
}

export const useProfile = () => useRecords('profile');

/** Gives `change(...changes)`, which gives whether they were saved. If not, she has been told why. */
export function useChange() {
  const { records } = useAccount();
  const attempt = useAttempt();
  return useCallback((...changes) => attempt(() => records.change(changes.flat())), [attempt, records]);
}
