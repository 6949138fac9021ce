export const GUIDE_COLLECTIONS = {};
