import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { FONT, RADIUS, TOUCH_SIZE } from '../constants/theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

/** The iOS picker is a 216-point wheel, so it stays collapsed behind a button that shows the selected option. */
function CollapsibleWheel({ label, selectedLabel, children }) {
  const [isExpanded, setIsExpanded] = useState(false);

  function handleToggle() {
    Keyboard.dismiss();
    setIsExpanded(!isExpanded);
  }

  return (
    <>
      <Touchable label={label} expanded={isExpanded} onPress={handleToggle} style={styles.toggle}>
        <AppText style={[styles.text, styles.selectedLabel]}>{selectedLabel}</AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} tone="primary" />
      </Touchable>
      {isExpanded && children}
    </>
  );
}

/** A react-hook-form field that selects one of `options`, each `{ value, label }`. Its value must be one of them. */
export default function PickerField({ control, name, label, options }) {
  const { colors, dark } = useTheme();
  const { value, onChange } = useController({ control, name }).field;
  const isWheel = Platform.OS === 'ios';
  const selectedLabel = options.find((option) => option.value === value).label;
  const spokenLabel = `${label}, ${selectedLabel}`;
  // Without explicit colours, the native picker follows the system theme, which can differ from the app's.
  const optionStyle = isWheel ? undefined : { color: colors.text, backgroundColor: colors.card };
  const platformProps = isWheel
    ? {
        accessibilityLabel: label,
        itemStyle: [styles.text, { color: colors.text }],
        themeVariant: dark ? 'dark' : 'light',
      }
    : {
        accessibilityLabel: spokenLabel,
        mode: 'dropdown',
        dropdownIconColor: colors.primary,
        style: [styles.text, styles.dropdown, optionStyle],
      };

  const picker = (
    <Picker
      selectedValue={value}
      onValueChange={(selectedValue, index) => onChange(options[index].value)}
      {...platformProps}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} label={option.label} value={option.value} style={optionStyle} />
      ))}
    </Picker>
  );

  return (
    <View style={styles.field}>
      <AppText variant="caption" tone="muted" aria-hidden>
        {label}
      </AppText>
      <View style={[styles.box, { borderColor: colors.outline, backgroundColor: colors.card }]}>
        {isWheel ? (
          <CollapsibleWheel label={spokenLabel} selectedLabel={selectedLabel}>
            {picker}
          </CollapsibleWheel>
        ) : (
          picker
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  box: { paddingHorizontal: 8, borderWidth: 1, borderRadius: RADIUS.control, overflow: 'hidden' },
  text: { fontFamily: FONT.regular, fontSize: 18 },
  dropdown: { minHeight: TOUCH_SIZE, borderWidth: 0 },
  toggle: { flexDirection: 'row', alignItems: 'center', gap: 8, padding: 4 },
  selectedLabel: { flex: 1 },
});
