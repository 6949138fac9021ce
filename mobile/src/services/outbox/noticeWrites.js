import { postNoticesRead } from '../../api/notices.js';

export const NOTICES_KEY = ['notices'];

export const applyReadIds = (notices, ids) =>
  notices.map((notice) => (ids.includes(notice.id) ? { ...notice, isRead: true } : notice));

export const NOTICE_WRITES = {
  noticesRead: {
    isPrivate: true,
    subjects: () => ['notices'],
    send: postNoticesRead,
    settle: ({ ids }, { cache }) => cache.patch(NOTICES_KEY, (notices) => applyReadIds(notices, ids)),
  },
};
