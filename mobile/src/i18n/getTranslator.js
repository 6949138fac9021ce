import { createI18n } from './createI18n.js';

const translatorsByLanguage = {};

/** Returns the `t` function of `language`. Its texts are loaded on the first call. */
export const getTranslator = (language) => (translatorsByLanguage[language] ??= createI18n(language).t);
