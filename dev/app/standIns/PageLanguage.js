import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

/** Tells a browser's screen reader which language it is reading. */
export default function PageLanguage() {
  const { language } = useTranslation().i18n;

  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);
  return null;
}
