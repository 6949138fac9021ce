import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import Button from './Button.js';

/** A screen's main action, drawn over a list or a map. The caller positions it. */
export default function FloatingButton({ style, ...props }) {
  const { colors } = useTheme();
  return <Button style={[styles.button, { boxShadow: `0 4px 12px ${colors.shade}` }, style]} {...props} />;
}

const styles = StyleSheet.create({
  button: { maxWidth: '100%', paddingHorizontal: 16, borderRadius: 16 },
});
