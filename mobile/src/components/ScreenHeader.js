import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { GUTTER, MAX_FONT_SCALE } from '../constants/theme.js';
import { useLargeText } from '../hooks/useLargeText.js';
import { useLocale } from '../hooks/useLocale.js';
import AppText from './AppText.js';
import IconButton from './IconButton.js';

// A longer title wraps at the largest type size on a 320-point screen.
const MAX_LARGE_TITLE_LENGTH = 16;

export default function ScreenHeader({ title, subtitle, home, actions }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { key } = useRoute();
  const isFirst = useNavigationState(({ routes }) => routes[0].key === key);
  const isLargeText = useLargeText();
  const titleVariant = home && !isLargeText && title.length <= MAX_LARGE_TITLE_LENGTH ? 'title' : 'heading';

  return (
    <View style={[styles.header, !isFirst && styles.withBack]}>
      {!isFirst && <IconButton icon="arrow-left" label={t('common.back')} onPress={() => navigation.goBack()} />}
      <View style={styles.titles}>
        {title ? (
          <AppText variant={titleVariant} level={1} maxFontSizeMultiplier={MAX_FONT_SCALE.header}>
            {title}
          </AppText>
        ) : null}
        {subtitle ? (
          <AppText variant="caption" tone="muted" maxFontSizeMultiplier={MAX_FONT_SCALE.header}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {actions}
      {home && (
        <IconButton
          icon="account"
          fill="card"
          label={t('profile.title')}
          onPress={() => navigation.navigate('Profile')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingTop: 12,
    paddingBottom: 4,
  },
  withBack: { gap: 0, paddingHorizontal: 4 },
  titles: { flex: 1 },
});
