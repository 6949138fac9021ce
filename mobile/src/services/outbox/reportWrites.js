import { postReport } from '../../api/moderation.js';

export const REPORT_WRITES = {
  report: {
    // The limit is daily, so waiting for it would expire the entry with a misleading "no connection" message.
    neverWaits: true,
    subjects: ({ targetId }) => [`report:${targetId}`],
    preview: ({ note }) => note,
    async send(http, report) {
      try {
        return await postReport(http, report);
      } catch (error) {
        // The target was hidden or deleted in the meantime, so there is nothing left to report.
        if (error.code === 'not_found') return {};
        throw error;
      }
    },
  },
};
