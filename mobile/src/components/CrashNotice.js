import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GUTTER } from '../constants/theme.js';
import Steppe from './art/Steppe.js';
import Backdrop from './Backdrop.js';
import Placeholder from './Placeholder.js';

export default function CrashNotice({ onRetry }) {
  const { t } = useTranslation();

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
