import { useMemo } from 'react';
import { fetchNotices } from '../api/notices.js';
import { applyReadIds, NOTICES_KEY } from '../services/outbox/noticeWrites.js';
import { useAccount } from './useAccount.js';
import { useOutboxEntries } from './useOutbox.js';
import { useShared } from './useShared.js';

const isReadEntry = ({ kind }) => kind === 'noticesRead';

/** Returns `{ query, notices }`, newest first, with the read marks in the outbox applied. */
export function useNotices() {
  const { isGuest } = useAccount();
  // NoticeWatcher invalidates the query on every change, so a new observer does not need to refetch it.
  const query = useShared(NOTICES_KEY, fetchNotices, { enabled: !isGuest, staleTime: Infinity });
  const readEntries = useOutboxEntries(isReadEntry);

  const notices = useMemo(() => {
    const readIds = readEntries.flatMap(({ payload }) => payload.ids);
    return applyReadIds(query.data ?? [], readIds);
  }, [query.data, readEntries]);

  return { query, notices };
}
