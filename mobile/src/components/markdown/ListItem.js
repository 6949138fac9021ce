import { StyleSheet, View } from 'react-native';
import AppText from '../AppText.js';

/** An indented list item, marked with its `number` or else with a bullet. */
export default function ListItem({ number, children }) {
  const isNumbered = number !== undefined;

  return (
    <View style={styles.item}>
      <AppText variant="strong" tone="rose" aria-hidden={!isNumbered}>
        {isNumbered ? `${number}.` : '•'}
      </AppText>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: 8 },
  content: { flex: 1 },
});
