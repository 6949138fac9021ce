import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import AppText from './AppText.js';
import Icon from './Icon.js';

/** Shows and speaks `text`, if there is any. */
export default function ErrorText({ text }) {
  useAnnouncement(text);
  if (!text) return null;

  return (
    <View role="alert" style={styles.line}>
      <Icon name="alert-circle-outline" size={20} tone="rose" />
      <AppText variant="caption" tone="rose" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: 4 },
  text: { flex: 1 },
});
