import { DAY_MS } from '@botam/domain';
import { deleteNoticesBefore } from './queries.js';
import { noticeRoutes } from './routes.js';

const RETENTION_MS = 90 * DAY_MS;

export const notices = {
  routes: noticeRoutes,
  cleanUp: ({ db, now }) => deleteNoticesBefore(db, new Date(now - RETENTION_MS)),
};
