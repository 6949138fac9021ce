import { useMemo } from 'react';
import { fetchNotices } from '../api/notices.js';
import { filterVisibleNotices } from '../services/noticeVisibility.js';
import { applyReadIds, NOTICES_KEY } from '../store/noticeCache.js';
import { useAccount } from './useAccount.js';
import { useOutboxEntries } from './useOutbox.js';
import { useShared } from './useShared.js';
import { useStage } from './useStage.js';

const isReadEntry = ({ kind }) => kind === 'noticesRead';

/** Returns `{ query, notices }`, newest first, with the read marks in the outbox applied. */
export function useNotices() {
  const { isGuest } = useAccount();
  // NoticeWatcher invalidates the query on every change, so a new observer does not need to refetch it.
  const query = useShared(NOTICES_KEY, fetchNotices, { enabled: !isGuest, staleTime: Infinity });
  const readEntries = useOutboxEntries(isReadEntry);
  const stageKind = useStage().kind;

  const notices = useMemo(() => {
    const readIds = readEntries.flatMap(({ payload }) => payload.ids);
    return applyReadIds(filterVisibleNotices(query.data ?? [], stageKind), readIds);
  }, [query.data, readEntries, stageKind]);

  return { query, notices };
}
