import { StyleSheet, View } from 'react-native';

/** Lays out Tag children in wrapping rows. */
export default function TagList({ children }) {
  return <View style={styles.tags}>{children}</View>;
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
