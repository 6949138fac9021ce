import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useTheme } from 'react-native-paper';
import { useServices } from '../context/CoreContext.js';
import { useDevice } from '../hooks/useAccount.js';
import { linking, stateFor } from './linking.js';
import MainNavigator from './MainNavigator.js';
import { ROUTES } from './routes/index.js';
import { FIRST_RUN_ROUTES, STEP_ROUTES } from './routes/onboarding.js';
import StackNavigator from './StackNavigator.js';

const ONBOARDING = { era: 'onboarding', first: 'Language', routes: [...FIRST_RUN_ROUTES, ...STEP_ROUTES] };
const MAIN = {
  era: 'main',
  first: 'Main',
  routes: [{ name: 'Main', screen: () => MainNavigator }, ...ROUTES, ...STEP_ROUTES],
};

export default function AppNavigator() {
  const { colors, dark } = useTheme();
  const { push } = useServices();
  const onboarded = useDevice((device) => device.onboarded);
  const navigation = useNavigationContainerRef();
  const [ready, setReady] = useState(false);

  const theme = useMemo(
    () => ({ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: colors.background } }),
    [colors, dark],
  );

  useEffect(() => {
    if (!ready || !onboarded) return undefined;
    return push.onMessage(({ link }) => navigation.resetRoot(stateFor(link) ?? stateFor('today')));
  }, [ready, onboarded, push, navigation]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      linking={linking}
      documentTitle={{ enabled: false }}
      onReady={() => setReady(true)}
    >
      <StackNavigator {...(onboarded ? MAIN : ONBOARDING)} />
    </NavigationContainer>
  );
}
