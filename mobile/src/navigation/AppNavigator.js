import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useTheme } from 'react-native-paper';
import { useStore } from 'zustand';
import { useCore } from '../context/CoreContext.js';
import { useDevice, useSessionExpired } from '../hooks/useAccount.js';
import { stateFor } from './linking.js';
import MainNavigator from './MainNavigator.js';
import { ROUTES } from './routes/index.js';
import { FIRST_RUN_ROUTES, STEP_ROUTES } from './routes/onboarding.js';
import StackNavigator from './StackNavigator.js';
import { useDeferredLinking } from './useDeferredLinking.js';

const ONBOARDING_ROUTES = [...FIRST_RUN_ROUTES, ...STEP_ROUTES];
const MAIN_ROUTES = [{ name: 'Main', screen: () => MainNavigator }, ...ROUTES, ...STEP_ROUTES];

export default function AppNavigator() {
  const { colors, dark } = useTheme();
  const { session, services } = useCore();
  const isOnboarded = useDevice((device) => device.onboarded);
  const isSessionExpired = useSessionExpired();
  const switchCount = useStore(session, (state) => state.switchCount);
  const navigation = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const linking = useDeferredLinking(navigation, isOnboarded);

  const theme = useMemo(
    () => ({ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: colors.background } }),
    [colors, dark],
  );

  useEffect(() => {
    if (!isReady || !isOnboarded) return undefined;
    return services.push.onMessage(({ link }) => navigation.resetRoot(stateFor(link) ?? stateFor('today')));
  }, [isReady, isOnboarded, services, navigation]);

  useEffect(() => {
    if (isReady && isSessionExpired) navigation.navigate('SignIn');
  }, [isReady, isSessionExpired, navigation]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      linking={linking}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      {isOnboarded ? (
        // Open forms and route params hold the previous user's data, so a user switch closes every screen.
        <StackNavigator routes={MAIN_ROUTES} initialRouteName="Main" resetKey={`main:${switchCount}`} />
      ) : (
        <StackNavigator routes={ONBOARDING_ROUTES} initialRouteName="Language" resetKey="onboarding" />
      )}
    </NavigationContainer>
  );
}
