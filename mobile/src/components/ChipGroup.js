import { ScrollView, StyleSheet, View } from 'react-native';
import { GUTTER } from '../constants/theme.js';
import AppText from './AppText.js';
import Chip from './Chip.js';

/**
 * Selects from `options`, each `{ value, label, icon }`: several when `value` is an array, otherwise one. The chips
 * wrap, or with `scroll` stay on one line. `label` is spoken, and with `showLabel` also drawn above wrapping chips.
 */
export default function ChipGroup({ label, showLabel, options, value, onChange, scroll }) {
  const isMultiple = Array.isArray(value);
  const isSelected = (optionValue) => (isMultiple ? value.includes(optionValue) : value === optionValue);

  function selectOption(optionValue) {
    if (!isMultiple) onChange(optionValue);
    else if (isSelected(optionValue)) onChange(value.filter((other) => other !== optionValue));
    else onChange([...value, optionValue]);
  }

  const chips = (
    <View
      role={isMultiple ? 'group' : 'radiogroup'}
      aria-label={label}
      style={[styles.chips, !scroll && styles.wrapped]}
    >
      {showLabel && (
        <AppText variant="caption" tone="muted" aria-hidden style={styles.label}>
          {label}
        </AppText>
      )}
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          icon={option.icon}
          borderTone={scroll ? 'line' : 'outline'}
          role={isMultiple ? 'checkbox' : 'radio'}
          checked={isSelected(option.value)}
          onPress={() => selectOption(option.value)}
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
  label: { width: '100%' },
  line: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER },
  lineContent: { paddingHorizontal: GUTTER },
});
