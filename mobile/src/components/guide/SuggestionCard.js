import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useGuideLink } from '../../hooks/useGuideLink.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import Icon from '../Icon.js';

const BASE_WIDTH = 212;
// Part of the next card stays visible, to show that the row scrolls.
const MAX_WINDOW_SHARE = 0.85;

export default function SuggestionCard({ suggestion }) {
  const { icon, tone, title, subtitle, onPress } = useGuideLink(suggestion);
  const window = useWindowDimensions();
  const width = Math.min(BASE_WIDTH * window.fontScale, window.width * MAX_WINDOW_SHARE);

  return (
    <Card label={`${title}, ${subtitle}`} onPress={onPress} style={[styles.card, { width }]}>
      <View style={styles.caption}>
        <Icon name={icon} tone={tone} size={20} />
        <AppText variant="caption" tone={tone} style={styles.subtitle}>
          {subtitle}
        </AppText>
      </View>
      <AppText variant="strong">{title}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingVertical: 12 },
  caption: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  subtitle: { flex: 1 },
});
