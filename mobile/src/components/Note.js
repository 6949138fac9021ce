import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS } from '../constants/theme.js';
import { useLargeText } from '../hooks/useLargeText.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

/** A tinted remark within a screen. With `onPress` it is a control, and `action` says what a tap does. */
export default function Note({ icon = 'information-outline', tone = 'amber', text, action, onPress }) {
  const { colors } = useTheme();
  const isLargeText = useLargeText();
  const Surface = onPress ? Touchable : View;
  const control = onPress && { onPress, label: action ? `${text} ${action}` : text };

  return (
    <Surface {...control} style={[styles.note, { backgroundColor: colors[`${tone}Tint`] }]}>
      {!isLargeText && <Icon name={icon} tone={tone} size={20} />}
      <View style={styles.content}>
        <AppText variant="caption">{text}</AppText>
        {action && (
          <AppText variant="label" tone={tone}>
            {action}
          </AppText>
        )}
      </View>
      {onPress && <Icon name="chevron-right" tone={tone} size={20} />}
    </Surface>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: 8, padding: 12, borderRadius: RADIUS.control },
  content: { flex: 1, gap: 4 },
});
