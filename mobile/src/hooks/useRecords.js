import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useAccount } from './useAccount.js';
import { useAttempt } from './useAttempt.js';

/** One of her collections, as `{ [id]: record }`, with what she has not yet sent already in it. */
export const useRecords = (collection) => useStore(useAccount().records, (records) => records[collection]);

export const useProfile = () => useRecords('profile');

/** Gives `change(...changes)`, which gives whether they were saved. If not, she has been told why. */
export function useChange() {
  const { records } = useAccount();
  const attempt = useAttempt();
  return useCallback((...changes) => attempt(() => records.change(changes.flat())), [attempt, records]);
}
