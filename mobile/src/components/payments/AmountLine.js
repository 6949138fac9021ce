import { StyleSheet, useWindowDimensions, View } from 'react-native';
import AppText from '../AppText.js';

const MIN_LABEL_WIDTH = 116;

/** A label with its amount, which wraps below the label when both do not fit. A screen reader reads it as one item. */
export default function AmountLine({
  label,
  detail,
  value,
  labelVariant = 'caption',
  valueVariant = 'label',
  ...props
}) {
  const { fontScale } = useWindowDimensions();

  return (
    <View accessible {...props}>
      <View style={styles.line}>
        <AppText variant={labelVariant} style={[styles.label, { flexBasis: MIN_LABEL_WIDTH * fontScale }]}>
          {label}
        </AppText>
        <AppText variant={valueVariant}>{value}</AppText>
      </View>
      {detail && (
        <AppText variant="caption" tone="muted">
          {detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 12 },
  label: { flexGrow: 1, flexShrink: 1 },
});
