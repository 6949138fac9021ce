import { StyleSheet, View } from 'react-native';
import AppText from '../AppText.js';
import Icon from '../Icon.js';

/** Renders nothing when `text` is empty. */
export default function IconLine({ icon, tone = 'muted', text }) {
  if (!text) return null;

  return (
    <View style={styles.line}>
      <Icon name={icon} tone={tone} size={22} />
      <AppText style={styles.text}>{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: 12 },
  text: { flex: 1 },
});
