export const REPORT_WRITES = {};
