import { StatusBar } from 'expo-status-bar';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { THEME } from '../constants/theme.js';

/** Gives its children her language, and her `theme`: 'light', 'dark', or 'system' for the phone's. */
export default function LookProvider({ i18n, theme, children }) {
  const phoneIsDark = useColorScheme() === 'dark';
  const dark = theme === 'system' ? phoneIsDark : theme === 'dark';

  return (
    <I18nextProvider i18n={i18n}>
      <PaperProvider theme={dark ? THEME.dark : THEME.light}>
        <StatusBar style={dark ? 'light' : 'dark'} />
        {children}
      </PaperProvider>
    </I18nextProvider>
  );
}
