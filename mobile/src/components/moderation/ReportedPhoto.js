import { Image } from 'expo-image';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { getReportedPhotoSource } from '../../api/moderation.js';
import { RADIUS } from '../../constants/theme.js';
import { useServices } from '../../context/CoreContext.js';
import { useAccount } from '../../hooks/useAccount.js';
import { useLocale } from '../../hooks/useLocale.js';
import Note from '../Note.js';

export default function ReportedPhoto({ id }) {
  const { t } = useLocale();
  const { colors } = useTheme();
  const { apiUrl } = useServices();
  const token = useAccount().getToken();
  const source = useMemo(() => getReportedPhotoSource(apiUrl, token, id), [apiUrl, token, id]);
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <Note
        icon="image-broken-variant"
        text={t('moderation.target.photoFailed')}
        action={t('common.retry')}
        onPress={() => setHasFailed(false)}
      />
    );
  }

  return (
    <Image
      accessible
      accessibilityLabel={t('moderation.target.photo')}
      source={source}
      cachePolicy="none"
      contentFit="contain"
      onError={() => setHasFailed(true)}
      style={[styles.photo, { backgroundColor: colors.mutedTint }]}
    />
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 1, borderRadius: RADIUS.control },
});
