import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { FONT, RADIUS, TOUCH_SIZE, MAX_FONT_SCALE } from '../constants/theme.js';
import { useLocale } from '../hooks/useLocale.js';
import AppText from './AppText.js';
import ErrorText from './ErrorText.js';

/**
 * A field of a react-hook-form, with its label above and its error or `hint` below. Near its `limit` it counts
 * characters, but never cuts the value. `bare` keeps the label for the screen reader only.
 */
export default function TextField({ control, name, label, hint, limit, bare, trailing, onLeave, style, ...props }) {
  const { t } = useLocale();
  const { colors, dark } = useTheme();
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const [focused, setFocused] = useState(false);

  const error = fieldState.error && t([`fields.${fieldState.error.message}`, 'fields.invalid']);
  const validBorderColor = focused ? colors.primary : colors.outline;
  const borderColor = error ? colors.rose : validBorderColor;
  const note = value.length > limit * 0.8 ? `${value.length} / ${limit}` : !error && hint;

  function handleBlur() {
    setFocused(false);
    onBlur();
    onLeave?.();
  }

  return (
    <View style={styles.field}>
      {!bare && (
        <AppText variant="caption" tone="muted" aria-hidden>
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.box,
          { borderColor, backgroundColor: colors.card },
          focused && { boxShadow: `0 0 0 1px ${borderColor}` },
        ]}
      >
        <TextInput
          ref={ref}
          aria-label={label}
          accessibilityHint={error ?? hint}
          value={value}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={handleBlur}
          maxFontSizeMultiplier={MAX_FONT_SCALE.input}
          placeholderTextColor={colors.muted}
          cursorColor={colors.primary}
          keyboardAppearance={dark ? 'dark' : 'light'}
          style={[styles.input, props.multiline && styles.multiline, { color: colors.text }, style]}
          {...props}
        />
        {trailing}
      </View>
      <ErrorText text={error} />
      {note ? (
        <AppText variant="caption" tone="muted">
          {note}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  box: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: RADIUS.control },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: 12,
    paddingVertical: 12,
    fontFamily: FONT.regular,
    fontSize: 18,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 120, fontSize: 16, textAlignVertical: 'top' },
});
