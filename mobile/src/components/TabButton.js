import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { MAX_FONT_SCALE } from '../constants/theme.js';
import { useLocale } from '../hooks/useLocale.js';
import AppText from './AppText.js';
import CountBadge from './CountBadge.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

function TabButton({ icon, label, count, selected, index, onSelect }) {
  const { t } = useLocale();
  const { colors } = useTheme();
  const tone = selected ? 'rose' : 'muted';

  return (
    <Touchable
      role="tab"
      label={count > 0 ? t('tabs.withNew', { tab: label, number: count }) : label}
      selected={selected}
      onPress={() => onSelect(index)}
      style={styles.tab}
    >
      <View style={[styles.circle, { backgroundColor: selected ? colors.roseTint : colors.card }]}>
        <Icon name={icon} tone={tone} />
        <CountBadge count={count} />
      </View>
      <AppText
        variant={selected ? 'label' : 'caption'}
        tone={tone}
        maxFontSizeMultiplier={MAX_FONT_SCALE.tabBar}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

export default memo(TabButton);

const styles = StyleSheet.create({
  tab: { flexGrow: 1, minWidth: '22%', alignItems: 'center', paddingVertical: 6 },
  circle: { width: 38, height: 38, borderRadius: 19, alignItems: 'center', justifyContent: 'center' },
  label: { fontSize: 12, lineHeight: 18 },
});
