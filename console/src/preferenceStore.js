import { localStorageStore } from 'react-admin';

/** react-admin resets its store on sign-out. This one keeps the language, the theme and the list filters. */
export const preferenceStore = { ...localStorageStore(), reset() {} };
