import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { THEME } from '../constants/theme.js';
import { LocaleContext } from '../context/LocaleContext.js';
import { createFormat } from '../i18n/format.js';
import { getTranslator } from '../i18n/getTranslator.js';

/** Provides `useLocale` and `useTheme`. `theme` is 'light', 'dark' or 'system'. Dates are formatted relative to `today`. */
export default function LookProvider({ language, theme, today, children }) {
  const isSystemDark = useColorScheme() === 'dark';
  const isDark = theme === 'system' ? isSystemDark : theme === 'dark';

  const locale = useMemo(() => {
    const t = getTranslator(language);
    return { t, language, format: createFormat({ t, language, today }) };
  }, [language, today]);

  return (
    <LocaleContext value={locale}>
      <PaperProvider theme={isDark ? THEME.dark : THEME.light}>
        <StatusBar style={isDark ? 'light' : 'dark'} />
        {children}
      </PaperProvider>
    </LocaleContext>
  );
}
