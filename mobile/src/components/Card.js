import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS } from '../constants/theme.js';
import AppText from './AppText.js';
import Touchable from './Touchable.js';

/** `rows` tightens it for a list of Row. With `onPress` and a `label`, the whole card is one control. */
export default function Card({ title, subtitle, rows, style, children, ...props }) {
  const { colors } = useTheme();
  const Surface = props.onPress ? Touchable : View;
  const look = { backgroundColor: colors.card, boxShadow: `0 2px 8px ${colors.shade}` };

  return (
    <Surface style={[styles.card, rows && styles.rows, look, style]} {...props}>
      {title && (
        <View style={rows && styles.titleOverRows}>
          <AppText variant="subheading" level={2}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" tone="muted">
              {subtitle}
            </AppText>
          ) : null}
        </View>
      )}
      {children}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, padding: 16, gap: 12 },
  rows: { paddingVertical: 8, gap: 0 },
  titleOverRows: { paddingTop: 8, paddingBottom: 4 },
});
