import { useRef } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS } from '../constants/theme.js';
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
  const ink = kind === 'filled' ? 'onPrimary' : tone;
  const backgroundColor = { filled: colors[tone], tonal: colors[`${tone}Tint`] }[kind];
  const working = useRef(false);

  // A double tap must not save or send twice.
  async function press() {
    if (working.current) return;
    working.current = true;
    try {
      await onPress();
    } finally {
      working.current = false;
    }
  }

  return (
    <Touchable
      label={spokenLabel}
      onPress={press}
      busy={busy}
      style={[styles.button, kind !== 'plain' && styles.solid, { backgroundColor }, style]}
      {...props}
    >
      {busy && <ActivityIndicator color={colors[ink]} aria-hidden />}
      {icon && !busy && <Icon name={icon} tone={ink} size={22} />}
      <AppText variant="strong" tone={ink} centered style={styles.label}>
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
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADIUS.control,
  },
  solid: { minHeight: 52 },
  label: { flexShrink: 1 },
});
