import { useRef } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, MAX_FONT_SCALE } from '../constants/theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

/** `kind` is 'filled' for a screen's main action, 'tonal' or 'plain'. `spokenLabel` may say more than `label` shows. */
export default function Button({
  label,
  spokenLabel = label,
  icon,
  kind = 'filled',
  tone = 'primary',
  busy,
  style,
  onPress,
  ...props
}) {
  const { colors } = useTheme();
  const labelTone = kind === 'filled' ? 'onPrimary' : tone;
  const backgroundColor = { filled: colors[tone], tonal: colors[`${tone}Tint`] }[kind];
  const isPendingRef = useRef(false);

  // A double tap must not save or send twice.
  async function handlePress() {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    try {
      await onPress();
    } finally {
      isPendingRef.current = false;
    }
  }

  return (
    <Touchable
      label={spokenLabel}
      onPress={handlePress}
      busy={busy}
      style={[styles.button, kind !== 'plain' && styles.solid, { backgroundColor }, style]}
      {...props}
    >
      {busy && <ActivityIndicator color={colors[labelTone]} aria-hidden />}
      {icon && !busy && <Icon name={icon} tone={labelTone} size={22} />}
      <AppText
        variant="strong"
        tone={labelTone}
        centered
        maxFontSizeMultiplier={MAX_FONT_SCALE.control}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADIUS.control,
  },
  solid: { minHeight: 52 },
  label: { flexShrink: 1 },
});
