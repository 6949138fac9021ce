import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useLocale } from '../hooks/useLocale.js';

export default function Spinner() {
  const { t } = useLocale();
  const { colors } = useTheme();
  return <ActivityIndicator size="large" color={colors.rose} aria-label={t('common.loading')} style={styles.spinner} />;
}

const styles = StyleSheet.create({
  spinner: { padding: 24 },
});
