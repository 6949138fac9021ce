import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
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

  function openTab(index) {
    const { key, name } = state.routes[index];
    // The stack navigator of an already focused tab pops to its first screen on this event.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (index !== state.index) navigation.navigate(name);
  }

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
          onPress={() => openTab(index)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
});
