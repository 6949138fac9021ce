import { StyleSheet, View } from 'react-native';
import { Chip as PaperChip, useTheme } from 'react-native-paper';
import { RADIUS, TYPE } from '../constants/theme.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

/** Paper's chip is too low for a thumb, so it is only the face of a taller control: a 'checkbox' or a 'radio'. */
export default function Chip({ label, icon, role = 'checkbox', checked, ...props }) {
  const { colors } = useTheme();
  const tone = checked ? 'primary' : 'text';
  const mark = checked ? 'check' : icon;
  const look = {
    backgroundColor: colors[checked ? 'primaryTint' : 'card'],
    borderColor: colors[checked ? 'primary' : 'line'],
  };

  return (
    <Touchable label={label} role={role} checked={checked} style={styles.control} {...props}>
      <View aria-hidden style={styles.face}>
        <PaperChip
          mode="outlined"
          accessibilityRole="none"
          icon={mark && (() => <Icon name={mark} size={18} tone={tone} />)}
          style={[styles.chip, look]}
          textStyle={[TYPE.label, { color: colors[tone] }]}
        >
          {label}
        </PaperChip>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  control: { justifyContent: 'center', maxWidth: '100%' },
  face: { pointerEvents: 'none' },
  chip: { borderRadius: RADIUS.round, paddingVertical: 2 },
});
