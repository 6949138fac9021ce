import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useCore } from '../context/CoreContext.js';
import { useAccount } from './useAccount.js';
import { useNotices } from './useNotices.js';

/** Marks the notices about `targetId` (a question or room) as read while the calling screen is focused. */
export function useMarkNoticesRead(targetId) {
  const { reportFault } = useCore();
  const { outbox } = useAccount();
  const { notices } = useNotices();
  const isFocused = useIsFocused();

  useEffect(() => {
    // The target's screen does not say that a post was hidden, so that notice stays unread.
    const ids = notices
      .filter((notice) => notice.targetId === targetId && !notice.isRead && notice.kind !== 'post_hidden')
      .map(({ id }) => id);
    if (isFocused && ids.length > 0) outbox.add('noticesRead', { ids }).catch(reportFault);
  }, [isFocused, notices, outbox, reportFault, targetId]);
}
