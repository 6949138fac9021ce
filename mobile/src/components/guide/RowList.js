import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS } from '../../constants/theme.js';
import List from '../List.js';

/** A virtualized List whose rows are drawn as one continuous card. */
export default function RowList({ data, renderRow, ...props }) {
  const { colors } = useTheme();

  function renderItem({ item, index }) {
    const isFirst = index === 0;
    const isLast = index === data.length - 1;
    return (
      <View style={[styles.row, isFirst && styles.first, isLast && styles.last, { backgroundColor: colors.card }]}>
        {renderRow(item)}
        {!isLast && <View style={[styles.divider, { backgroundColor: colors.line }]} />}
      </View>
    );
  }

  return (
    <List data={data} renderItem={renderItem} ItemSeparatorComponent={null} keyboardDismissMode="on-drag" {...props} />
  );
}

const styles = StyleSheet.create({
  // Rows overlap by a point, so that fractional heights leave no gap between them.
  row: { paddingHorizontal: 16, paddingBottom: 1, marginBottom: -1 },
  first: { paddingTop: 4, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { paddingBottom: 4, borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  divider: { height: 1 },
});
