import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

export default function Spinner() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return <ActivityIndicator size="large" color={colors.rose} aria-label={t('common.loading')} style={styles.spinner} />;
}

const styles = StyleSheet.create({
  spinner: { padding: 24 },
});
