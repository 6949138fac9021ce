import { StyleSheet, View } from 'react-native';
import AppText from './AppText.js';
import RowIcon from './RowIcon.js';

/** A non-interactive row: an icon beside `text`, with an optional `title` above the text. */
export default function IconText({ icon, tone, title, text }) {
  return (
    <View style={styles.row}>
      <RowIcon name={icon} tone={tone} />
      <View style={styles.content}>
        {title ? <AppText variant="strong">{title}</AppText> : null}
        <AppText tone={title ? 'muted' : 'text'}>{text}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12 },
  content: { flex: 1, justifyContent: 'center' },
});
