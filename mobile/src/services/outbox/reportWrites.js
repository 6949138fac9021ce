import { postReport } from '../../api/moderation.js';

export const REPORT_WRITES = {
  report: {
    // The limit is daily, so waiting for it would expire the entry with a misleading "no connection" message.
    neverWaits: true,
    subjects: ({ targetId }) => [`report:${targetId}`],
    preview: ({ note }) => note,
    send: postReport,
  },
};
