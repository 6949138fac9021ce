import { listChecklists, purgeDeletedEntries, restoreEntry, softDeleteEntry } from '@botam/domain';
import { useEffect, useMemo } from 'react';
import { UNDO_MS } from '../components/Toast.js';
import { useFeedback } from '../context/FeedbackContext.js';
import { useAccount, useDevice } from './useAccount.js';
import { useChange, useDeferredRecords } from './useRecords.js';
import { useStage } from './useStage.js';

const PURGE_DELAY_MS = UNDO_MS + 2000;

/** Returns the result of `listChecklists`, or no checklists after an ended pregnancy. Updates are deferred. */
export function useChecklists() {
  const checklists = useDeferredRecords('checklists');
  const checklistItems = useDeferredRecords('checklistItems');
  const isHidden = useStage().kind === 'ended';
  return useMemo(
    () => (isHidden ? [] : listChecklists({ checklists, checklistItems })),
    [isHidden, checklists, checklistItems],
  );
}

/** Returns `deleteEntry(collection, id, message)`, which shows `message` in a toast with Undo. */
export function useDeleteEntry() {
  const change = useChange();
  const { toast } = useFeedback();
  const installId = useDevice((device) => device.installId);

  return async function deleteEntry(collection, id, message) {
    const isSaved = await change(softDeleteEntry(collection, id, installId));
    if (isSaved) toast(message, { onUndo: () => change(restoreEntry(collection, id)) });
  };
}

/** Removes the checklists and items that this phone soft-deleted, once their Undo has expired. */
export function usePurgeDeletedEntries() {
  const change = useChange();
  const { records } = useAccount();
  const installId = useDevice((device) => device.installId);

  useEffect(() => {
    let timer;

    function purgeEntries() {
      const removals = purgeDeletedEntries(records.getState(), installId);
      if (removals.length > 0) change(removals);
    }

    function restartTimer() {
      clearTimeout(timer);
      timer = setTimeout(purgeEntries, PURGE_DELAY_MS);
    }

    restartTimer();
    const unsubscribe = records.subscribe(restartTimer);
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [records, installId, change]);
}
