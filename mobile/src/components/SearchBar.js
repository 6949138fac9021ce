import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { FONT, RADIUS, MAX_FONT_SCALE } from '../constants/theme.js';
import { useLocale } from '../hooks/useLocale.js';
import Icon from './Icon.js';
import IconButton from './IconButton.js';

/** Not Paper's Searchbar, whose magnifier is a 40-point button that a screen reader stops at. */
export default function SearchBar({ label, value, onChange, ...props }) {
  const { t } = useLocale();
  const { colors, dark } = useTheme();

  return (
    <View style={[styles.bar, { backgroundColor: colors.card, borderColor: colors.line }]}>
      <Icon name="magnify" tone="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoCorrect={false}
        maxLength={100}
        maxFontSizeMultiplier={MAX_FONT_SCALE.control}
        returnKeyType="search"
        placeholderTextColor={colors.muted}
        cursorColor={colors.primary}
        keyboardAppearance={dark ? 'dark' : 'light'}
        style={[styles.input, { color: colors.text }]}
        {...props}
      />
      {value !== '' && <IconButton icon="close" label={t('common.clear')} onPress={() => onChange('')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingLeft: 16, borderRadius: RADIUS.round, borderWidth: 1 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: 12,
    fontFamily: FONT.regular,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
