import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { startTransition, useEffect, useState } from 'react';
import TabBar from './TabBar.js';
import { tabName, TABS } from './tabs.js';
import TabStack from './TabStack.js';

const Tab = createBottomTabNavigator();

/** Returns how many tabs are mounted without a visit. It grows by one each time the JavaScript thread is idle. */
function usePreloadedTabCount() {
  const [tabCount, setTabCount] = useState(0);

  useEffect(() => {
    if (tabCount === TABS.length) return undefined;
    const handle = requestIdleCallback(() => startTransition(() => setTabCount(tabCount + 1)));
    return () => cancelIdleCallback(handle);
  }, [tabCount]);

  return tabCount;
}

export default function MainNavigator() {
  const preloadedTabCount = usePreloadedTabCount();

  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ home }, index) => (
        <Tab.Screen
          key={home}
          name={tabName(home)}
          component={TabStack}
          options={{ lazy: index >= preloadedTabCount }}
        />
      ))}
    </Tab.Navigator>
  );
}
