export const LANGUAGE_NAMES = { kk: 'Қазақша', ru: 'Русский' };
