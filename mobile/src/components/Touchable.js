import { useMemo, useState } from 'react';
import { Animated, Platform, Pressable, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { TOUCH_SIZE } from '../constants/theme.js';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** What every control is made of. `label` is what the screen reader says, and the linter insists on it. */
export default function Touchable({
  label,
  role = 'button',
  checked,
  selected,
  expanded,
  busy,
  disabled,
  style,
  ...props
}) {
  const [pressed] = useState(() => new Animated.Value(0));
  const pressedScale = useReducedMotion() ? 1 : 0.97;

  const springTo = (toValue) => () =>
    Animated.spring(pressed, { toValue, speed: 40, bounciness: 6, useNativeDriver: Platform.OS !== 'web' }).start();

  // New interpolations on each render would rebuild the control's native animation graph.
  const animatedStyle = useMemo(() => {
    const interpolateTo = (...outputRange) => pressed.interpolate({ inputRange: [0, 1], outputRange });
    return { opacity: interpolateTo(disabled ? 0.6 : 1, 0.7), transform: [{ scale: interpolateTo(1, pressedScale) }] };
  }, [pressed, disabled, pressedScale]);

  return (
    <AnimatedPressable
      role={role}
      aria-label={label}
      aria-checked={checked}
      aria-selected={selected}
      aria-expanded={expanded}
      aria-busy={busy}
      disabled={Boolean(disabled || busy)}
      onPressIn={springTo(1)}
      onPressOut={springTo(0)}
      style={[styles.reach, style, animatedStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  reach: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE },
});
