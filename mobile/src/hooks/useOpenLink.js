import { openBrowserAsync } from 'expo-web-browser';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useFeedback } from '../context/FeedbackContext.js';

/** Opens an https, tel or mailto link. Where the phone has no app for it, she is shown the address. */
export function useOpenLink() {
  const { t } = useTranslation();
  const { toast } = useFeedback();

  return (url) =>
    (url.startsWith('https:') ? openBrowserAsync(url) : Linking.openURL(url)).catch(() =>
      toast(t('common.cannotOpen', { target: url.replace(/^(?:tel|mailto):/, '') })),
    );
}
