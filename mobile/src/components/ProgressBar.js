import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS } from '../constants/theme.js';

/** Decoration: say the same in words beside it. `track` is 'card' on the gradient and 'line' on a card. */
export default function ProgressBar({ share, tone = 'rose', track = 'card' }) {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors[track] }]}>
      <View style={[styles.bar, { width: `${share * 100}%`, backgroundColor: colors[tone] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: RADIUS.round },
});
