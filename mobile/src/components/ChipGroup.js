import { ScrollView, StyleSheet, View } from 'react-native';
import { GUTTER } from '../constants/theme.js';
import Chip from './Chip.js';

/**
 * A choice among `options`, each `{ value, label, icon }`: of several if `value` is an array, else of one.
 * The chips wrap, or with `scroll` stay on one line that runs to the screen's edges.
 */
export default function ChipGroup({ label, options, value, onChange, scroll }) {
  const several = Array.isArray(value);
  const toggled = (one) => (value.includes(one) ? value.filter((other) => other !== one) : [...value, one]);

  const chips = (
    <View role={several ? 'group' : 'radiogroup'} aria-label={label} style={[styles.chips, !scroll && styles.wrapped]}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          icon={option.icon}
          role={several ? 'checkbox' : 'radio'}
          checked={several ? value.includes(option.value) : value === option.value}
          onPress={() => onChange(several ? toggled(option.value) : option.value)}
        />
      ))}
    </View>
  );
  if (!scroll) return chips;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.line}
      contentContainerStyle={styles.lineContent}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', columnGap: 8 },
  wrapped: { flexWrap: 'wrap' },
  line: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER },
  lineContent: { paddingHorizontal: GUTTER },
});
