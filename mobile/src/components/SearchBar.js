import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { Searchbar, useTheme } from 'react-native-paper';
import { FONT } from '../constants/theme.js';
import Icon from './Icon.js';
import IconButton from './IconButton.js';

export default function SearchBar({ label, value, onChange, ...props }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Searchbar
      placeholder={label}
      aria-label={label}
      role="searchbox"
      value={value}
      onChangeText={onChange}
      autoCorrect={false}
      maxLength={100}
      icon={() => <Icon name="magnify" tone="muted" />}
      searchAccessibilityLabel={t('common.search')}
      onIconPress={Keyboard.dismiss}
      clearAccessibilityLabel={t('common.clear')}
      // Paper's own clear button stays within the screen reader's reach while it is invisible.
      right={() => value !== '' && <IconButton icon="close" label={t('common.clear')} onPress={() => onChange('')} />}
      style={{ backgroundColor: colors.card }}
      inputStyle={styles.input}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: FONT.regular, minHeight: 52 },
});
