export const VACCINE_COLLECTIONS = {};
