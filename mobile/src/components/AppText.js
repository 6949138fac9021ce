import { Text } from 'react-native';
import { useTheme } from 'react-native-paper';
import { TYPE } from '../constants/theme.js';

// Headings scale less than body text, as in the platforms' own apps, so that long words still fit on a line.
const MAX_FONT_SCALES = { title: 1.3, heading: 1.5, subheading: 1.8 };

/** `tone` is a colour of the theme. `level` makes it a heading for the screen reader. */
export default function AppText({ variant = 'body', tone = 'text', level, centered, style, ...props }) {
  const { colors } = useTheme();

  return (
    <Text
      role={level ? 'heading' : undefined}
      aria-level={level}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[TYPE[variant], { color: colors[tone] }, centered && { textAlign: 'center' }, style]}
      {...props}
    />
  );
}
