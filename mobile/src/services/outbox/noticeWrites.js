import { postNoticesRead } from '../../api/notices.js';
import { applyReadIds, NOTICES_KEY } from '../../store/noticeCache.js';

export const NOTICE_WRITES = {
  noticesRead: {
    isPrivate: true,
    subjects: () => ['notices'],
    send: postNoticesRead,
    settle: ({ ids }, { cache }) => cache.patch(NOTICES_KEY, (notices) => applyReadIds(notices, ids)),
  },
};
