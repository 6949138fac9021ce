import { useNotices } from './useNotices.js';

/** Returns the number of unread notices. */
export const useUnreadNotices = () => useNotices().notices.filter(({ isRead }) => !isRead).length;
