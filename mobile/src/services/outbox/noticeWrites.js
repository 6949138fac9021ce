export const NOTICE_WRITES = {};
