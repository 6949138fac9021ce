import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useTheme } from 'react-native-paper';

/** Decoration: the screen reader passes over it, so its meaning must be in a label or a text nearby. */
export default function Icon({ name, size = 24, tone = 'text' }) {
  const { colors } = useTheme();
  return <MaterialCommunityIcons name={name} size={size} color={colors[tone]} aria-hidden />;
}
