import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS } from '../constants/theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

/** A 'checkbox' or a 'radio'. Not Paper's Chip, which is under 48 points high and truncates a label at large text. */
export default function Chip({ label, icon, role = 'checkbox', checked, borderTone, ...props }) {
  const { colors } = useTheme();
  const tone = checked ? 'primary' : 'text';
  const iconName = checked ? 'check' : icon;
  const colorStyle = {
    backgroundColor: colors[checked ? 'primaryTint' : 'card'],
    borderColor: colors[checked ? 'primary' : borderTone],
  };

  return (
    <Touchable label={label} role={role} checked={checked} style={styles.control} {...props}>
      <View style={[styles.chip, iconName && styles.withIcon, colorStyle]}>
        {iconName && <Icon name={iconName} size={18} tone={tone} />}
        <AppText variant="label" tone={tone} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  control: { justifyContent: 'center', maxWidth: '100%', paddingVertical: 4 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  withIcon: { paddingLeft: 8 },
  label: { flexShrink: 1 },
});
