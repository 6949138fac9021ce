import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';
import { useFeedback } from '../context/FeedbackContext.js';
import { useLocale } from './useLocale.js';

/** Opens an https, tel or mailto link. Where the phone has no app for it, she is shown the address. */
export function useOpenLink() {
  const { t } = useLocale();
  const { toast } = useFeedback();

  return (url) =>
    (url.startsWith('https:') ? openBrowserAsync(url) : Linking.openURL(url)).catch(() =>
      toast(t('common.cannotOpen', { target: url.replace(/^(?:tel|mailto):/, '') })),
    );
}
