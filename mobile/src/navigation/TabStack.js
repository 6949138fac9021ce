import { useFocusEffect } from '@react-navigation/native';
import { startTransition, useCallback, useDeferredValue, useMemo, useState } from 'react';
import Backdrop from '../components/Backdrop.js';
import { PreloadContext } from '../context/PreloadContext.js';
import { ROUTES } from './routes/index.js';
import StackNavigator from './StackNavigator.js';
import { tabName, TABS } from './tabs.js';

const TAB_ROUTES = ROUTES.filter(({ tab }) => tab);

/** The stack of one tab. */
export default function TabStack({ navigation, route }) {
  const { home } = TABS.find((tab) => tabName(tab.home) === route.name);
  // The tab bar responds first, and the stack mounts in the next render. Today is part of the app's first frame.
  const isMounted = useDeferredValue(true, home === 'Today');
  const [isPreloaded, setIsPreloaded] = useState(!navigation.isFocused());
  useFocusEffect(useCallback(() => startTransition(() => setIsPreloaded(false)), []));
  const stack = useMemo(() => <StackNavigator routes={TAB_ROUTES} initialRouteName={home} />, [home]);

  return <PreloadContext value={isPreloaded}>{isMounted ? stack : <Backdrop />}</PreloadContext>;
}
