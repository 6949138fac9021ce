// The data under NOTICES_KEY is an array of notices, newest first.
export const NOTICES_KEY = ['notices'];

export const applyReadIds = (notices, ids) =>
  notices.map((notice) => (ids.includes(notice.id) ? { ...notice, isRead: true } : notice));
