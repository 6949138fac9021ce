import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

const START = { x: 0, y: 0 };
const END = { x: 1, y: 1 };

export default function Backdrop({ style, children }) {
  const { colors } = useTheme();

  return (
    <LinearGradient colors={colors.gradient} start={START} end={END} style={[styles.backdrop, style]}>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
});
