import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS } from '../../constants/theme.js';
import AppText from '../AppText.js';
import IconBadge from '../IconBadge.js';

const TONES = ['rose', 'green', 'amber', 'primary'];

/** The colour is derived from `authorId`, which helps to tell apart users with the same name. */
export default function Avatar({ post: { anonymous, authorId, authorName } }) {
  const { colors } = useTheme();
  if (!authorName) return <IconBadge name={anonymous ? 'incognito' : 'account-off-outline'} tone="muted" />;

  const tone = TONES[Number.parseInt(authorId.slice(0, 8), 16) % TONES.length];
  const [initial] = authorName.toUpperCase();

  return (
    <View aria-hidden style={[styles.circle, { backgroundColor: colors[`${tone}Tint`] }]}>
      <AppText variant="subheading" tone={tone} maxFontSizeMultiplier={1}>
        {initial}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { width: 40, height: 40, borderRadius: RADIUS.round, alignItems: 'center', justifyContent: 'center' },
});
