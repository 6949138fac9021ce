import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS } from '../constants/theme.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

/** `fill` is the colour of the theme that its circle has, if it has one. */
export default function IconButton({ icon, label, tone, fill, style, ...props }) {
  const { colors } = useTheme();

  return (
    <Touchable label={label} style={[styles.button, { backgroundColor: colors[fill] }, style]} {...props}>
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
});
