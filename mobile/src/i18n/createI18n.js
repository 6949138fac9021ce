// Hermes has no Intl.PluralRules, and without it i18next silently picks the wrong Russian forms.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/kk.js';
import '@formatjs/intl-pluralrules/locale-data/ru.js';
import { createInstance } from 'i18next';
import kk from './kk/index.js';
import ru from './ru/index.js';

const TEXT_FILES = { kk, ru };

/** Returns an i18next instance that holds only the texts of `language`. */
export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: false,
    resources: {},
    initAsync: false,
    interpolation: { escapeValue: false },
  });

  // Merged deeply, so that each feature's file can add its own `errors`, `fields`, `writes` and `reminders`.
  for (const texts of TEXT_FILES[language]) i18n.addResourceBundle(language, 'translation', texts, true);
  return i18n;
}
