import Icon from '@botam/mobile/src/components/Icon.js';
import Touchable from '@botam/mobile/src/components/Touchable.js';
import { TOUCH_SIZE } from '@botam/mobile/src/constants/theme.js';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

/** A pin whose tip is at `point`. Without `onPress` it lets taps through to the map. */
export default function MapPin({ pin, point, onPress }) {
  const { colors } = useTheme();
  const Container = onPress ? Touchable : View;
  const props = onPress ? { label: pin.label, onPress } : { role: 'img', 'aria-label': pin.label };
  const offset = { left: point.x - TOUCH_SIZE / 2, top: point.y - TOUCH_SIZE };

  return (
    <Container {...props} style={[styles.pin, offset, !onPress && styles.inert]}>
      <svg width={TOUCH_SIZE} height={TOUCH_SIZE} aria-hidden style={{ position: 'absolute', top: 0 }}>
        <path d="M24 47 11 31a17 17 0 1 1 26 0z" fill={colors[pin.tone]} stroke={colors.card} strokeWidth={2} />
      </svg>
      <Icon name={pin.icon} size={22} tone="onPrimary" />
    </Container>
  );
}

const styles = StyleSheet.create({
  pin: { position: 'absolute', width: TOUCH_SIZE, height: TOUCH_SIZE, alignItems: 'center', paddingTop: 9 },
  inert: { pointerEvents: 'none' },
});
