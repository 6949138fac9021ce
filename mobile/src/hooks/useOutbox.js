import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAccount } from './useAccount.js';
import { useAttempt } from './useAttempt.js';

/** The outbox entries that pass `test`, oldest first. */
export const useOutboxEntries = (test) =>
  useStore(
    useAccount().outbox,
    useShallow(({ entries }) => entries.filter(test)),
  );

/** Gives `send(kind, payload)`, which gives whether the write is safely in the outbox. If not, she knows why. */
export function useSend() {
  const { outbox } = useAccount();
  const attempt = useAttempt();
  return useCallback((...write) => attempt(() => outbox.add(...write)), [attempt, outbox]);
}
