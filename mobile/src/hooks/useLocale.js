import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormat } from '../i18n/format.js';
import { useToday } from './useToday.js';

/** `t`, her `language`, and `format` for dates, numbers and errors in it. */
export function useLocale() {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const today = useToday();
  return useMemo(() => ({ t, language, format: createFormat({ t, language, today }) }), [t, language, today]);
}
