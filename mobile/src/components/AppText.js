import { Text } from 'react-native';
import { useTheme } from 'react-native-paper';
import { TYPE } from '../constants/theme.js';

// Large type grows less than body text does, as it does in the phone's own apps, so that long words still fit.
const MOST_GROWTH = { title: 1.3, heading: 1.5 };

/** `tone` is a colour of the theme. `level` makes it a heading for the screen reader. */
export default function AppText({ variant = 'body', tone = 'text', level, centered, style, ...props }) {
  const { colors } = useTheme();

  return (
    <Text
      role={level ? 'heading' : undefined}
      aria-level={level}
      maxFontSizeMultiplier={MOST_GROWTH[variant]}
      style={[TYPE[variant], { color: colors[tone] }, centered && { textAlign: 'center' }, style]}
      {...props}
    />
  );
}
