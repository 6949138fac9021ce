import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { use, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import TabButton from '../components/TabButton.js';
import { useLocale } from '../hooks/useLocale.js';
import { useUnreadNotices } from '../hooks/useUnreadNotices.js';
import { TABS } from './tabs.js';

export default function TabBar({ state, navigation, insets }) {
  const { t } = useLocale();
  const { colors } = useTheme();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const unread = useUnreadNotices();

  const openTab = useCallback(
    (tabIndex) => {
      const { routes, index: focusedIndex } = navigation.getState();
      const { key, name } = routes[tabIndex];
      // The stack navigator of an already focused tab pops to its first screen on this event.
      navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
      if (tabIndex !== focusedIndex) navigation.navigate(name);
    },
    [navigation],
  );

  return (
    <View
      role="tablist"
      onLayout={({ nativeEvent }) => reportHeight(nativeEvent.layout.height)}
      style={[
        styles.bar,
        { backgroundColor: colors.card, boxShadow: `0 -2px 12px ${colors.shade}`, paddingBottom: insets.bottom },
      ]}
    >
      {TABS.map(({ home, label, icon }, index) => (
        <TabButton
          key={home}
          icon={icon}
          label={t(label)}
          count={home === 'Club' ? unread : 0}
          selected={index === state.index}
          index={index}
          onSelect={openTab}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
});
