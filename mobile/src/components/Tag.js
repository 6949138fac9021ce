import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import AppText from './AppText.js';
import Icon from './Icon.js';

/** A small label of a state or a topic. It cannot be tapped. */
export default function Tag({ text, icon, tone = 'muted', style }) {
  const { colors } = useTheme();

  return (
    <View style={[styles.tag, { backgroundColor: colors[`${tone}Tint`] }, style]}>
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <AppText variant="label" tone={tone} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: 4,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: 16,
  },
  text: { flexShrink: 1 },
});
