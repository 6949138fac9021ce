import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS } from '../constants/theme.js';
import AppText from './AppText.js';

/** A number on the corner of its parent, whose spoken label has to say it too. */
export default function CountBadge({ count }) {
  const { colors } = useTheme();
  if (count === 0) return null;

  return (
    <View aria-hidden style={[styles.badge, { backgroundColor: colors.rose }]}>
      <AppText variant="label" tone="onPrimary" centered allowFontScaling={false}>
        {count > 9 ? '9+' : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -2,
    right: -8,
    minWidth: 20,
    paddingHorizontal: 4,
    borderRadius: RADIUS.round,
    pointerEvents: 'none',
  },
});
