import { StyleSheet } from 'react-native';
import { GUTTER } from '../constants/theme.js';
import { useLocale } from '../hooks/useLocale.js';
import Steppe from './art/Steppe.js';
import Backdrop from './Backdrop.js';
import Placeholder from './Placeholder.js';

export default function CrashNotice({ onRetry }) {
  const { t } = useLocale();

  return (
    <Backdrop style={styles.page}>
      <Placeholder
        art={Steppe}
        title={t('crash.title')}
        text={t('crash.text')}
        action={{ label: t('crash.retry'), onPress: onRetry }}
      />
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  page: { justifyContent: 'center', padding: GUTTER },
});
