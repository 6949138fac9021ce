import polyglotI18nProvider from 'ra-i18n-polyglot';
import russianAdminMessages from 'ra-language-russian';
import kazakhAdminMessages from './kk/reactAdmin.js';
import { MESSAGES } from './messages.js';

const ADMIN_MESSAGES = { kk: kazakhAdminMessages, ru: russianAdminMessages };

export const createI18nProvider = (initialLanguage) =>
  polyglotI18nProvider((language) => ({ ...ADMIN_MESSAGES[language], ...MESSAGES[language] }), initialLanguage);
