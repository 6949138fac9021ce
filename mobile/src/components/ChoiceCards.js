import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { GAP } from '../constants/theme.js';
import AppText from './AppText.js';
import Card from './Card.js';
import Icon from './Icon.js';

/** The big buttons of a step's one question. `options` are `{ value, label, icon }`. */
export default function ChoiceCards({ label, options, value, onChange }) {
  const { colors } = useTheme();

  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {options.map((option) => {
        const chosen = option.value === value;
        const tone = chosen ? 'primary' : 'text';
        return (
          <Card
            key={option.value}
            role="radio"
            label={option.label}
            checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.choice, chosen && { backgroundColor: colors.primaryTint, borderColor: colors.primary }]}
          >
            {option.icon && <Icon name={option.icon} size={44} tone={tone} />}
            <AppText variant="strong" tone={tone} centered maxFontSizeMultiplier={1.6}>
              {option.label}
            </AppText>
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: GAP },
  choice: {
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: 8,
    paddingVertical: 20,
    borderWidth: 2,
    borderColor: 'transparent',
  },
});
