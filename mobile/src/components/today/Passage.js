import { StyleSheet, View } from 'react-native';
import AppText from '../AppText.js';
import IconBadge from '../IconBadge.js';
import Markdown from '../Markdown.js';

export default function Passage({ icon, tone, title, text }) {
  return (
    <View style={styles.passage}>
      <View style={styles.head}>
        <IconBadge name={icon} tone={tone} size={36} />
        <AppText variant="subheading" level={2}>
          {title}
        </AppText>
      </View>
      <Markdown text={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  passage: { gap: 4 },
  head: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
