import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { MAX_FONT_SCALE } from '../constants/theme.js';
import AppText from './AppText.js';
import Touchable from './Touchable.js';

/** One of two or three `options`, each `{ value, label }`. With `tabs` it switches a view instead of setting a value. */
export default function Segments({ label, options, value, onChange, tabs }) {
  const { colors } = useTheme();
  const selectedStyle = { backgroundColor: colors.primaryTint, borderColor: colors.primary };

  return (
    <View
      role={tabs ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.card, borderColor: colors.line }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            label={option.label}
            {...(tabs ? { role: 'tab', selected: isSelected } : { role: 'radio', checked: isSelected })}
            onPress={() => onChange(option.value)}
            style={[styles.segment, { minWidth: `${Math.floor(90 / options.length)}%` }, isSelected && selectedStyle]}
          >
            <AppText
              variant="strong"
              tone={isSelected ? 'primary' : 'text'}
              centered
              maxFontSizeMultiplier={MAX_FONT_SCALE.header}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', padding: 3, borderRadius: 28, borderWidth: 1 },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: 24,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
