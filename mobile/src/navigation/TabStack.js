import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import Backdrop from '../components/Backdrop.js';
import { PreloadContext } from '../context/PreloadContext.js';
import { ROUTES } from './routes/index.js';
import StackNavigator from './StackNavigator.js';
import { tabName, TABS } from './tabs.js';

const TAB_ROUTES = ROUTES.filter(({ tab }) => tab);

/** The stack of one tab. */
export default function TabStack({ navigation, route }) {
  const { home } = TABS.find((tab) => tabName(tab.home) === route.name);
  // Today is part of the app's first frame. Another tab mounts in the render after the tab bar has responded.
  const [isVisited, setIsVisited] = useState(home === 'Today' && navigation.isFocused());
  useFocusEffect(useCallback(() => setIsVisited(true), []));
  const [isMountedHidden] = useState(!navigation.isFocused());
  const stack = useMemo(() => <StackNavigator routes={TAB_ROUTES} initialRouteName={home} />, [home]);

  return <PreloadContext value={!isVisited}>{isVisited || isMountedHidden ? stack : <Backdrop />}</PreloadContext>;
}
