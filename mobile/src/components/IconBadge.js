import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS } from '../constants/theme.js';
import Icon from './Icon.js';

export default function IconBadge({ name, tone = 'primary', size = 40 }) {
  const { colors } = useTheme();

  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={name} tone={tone} size={size * 0.6} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: RADIUS.round, alignItems: 'center', justifyContent: 'center' },
});
