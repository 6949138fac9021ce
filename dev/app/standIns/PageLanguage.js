import { useLocale } from '@botam/mobile/src/hooks/useLocale.js';
import { useEffect } from 'react';

/** Tells a browser's screen reader which language it is reading. */
export default function PageLanguage() {
  const { language } = useLocale();

  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);
  return null;
}
