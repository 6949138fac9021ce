import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import TabButton from '../components/TabButton.js';
import { useUnreadNotices } from '../hooks/useUnreadNotices.js';
import { TABS } from './tabs.js';

export default function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const unread = useUnreadNotices();

  function open(position) {
    const { key, name } = state.routes[position];
    // The tab's stack hears this, and on a second tap goes back to its first screen.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (position !== state.index) navigation.navigate(name);
  }

  return (
    <View
      role="tablist"
      onLayout={({ nativeEvent }) => reportHeight(nativeEvent.layout.height)}
      style={[styles.bar, { backgroundColor: colors.card, paddingBottom: insets.bottom }]}
    >
      {TABS.map(({ home, label, icon }, position) => (
        <TabButton
          key={home}
          icon={icon}
          label={t(label)}
          count={home === 'Club' ? unread : 0}
          selected={position === state.index}
          onPress={() => open(position)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
});
