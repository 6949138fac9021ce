import { todayInAlmaty } from '@botam/domain';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Nunito_400Regular } from '@expo-google-fonts/nunito/400Regular';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import GuestDataQuestion from './src/components/auth/GuestDataQuestion.js';
import CrashNotice from './src/components/CrashNotice.js';
import ErrorBoundary from './src/components/ErrorBoundary.js';
import FeedbackProvider from './src/components/FeedbackProvider.js';
import LookProvider from './src/components/LookProvider.js';
import NoticeWatcher from './src/components/notices/NoticeWatcher.js';
import { CoreContext, useCore } from './src/context/CoreContext.js';
import { useOpenCore } from './src/hooks/useOpenCore.js';
import { useProfile } from './src/hooks/useRecords.js';
import { useToday } from './src/hooks/useToday.js';
import AppNavigator from './src/navigation/AppNavigator.js';

function OpenApp({ children }) {
  const { queryClient, reportFault } = useCore();
  const { language, theme } = useProfile();
  const today = useToday();

  return (
    <LookProvider language={language} theme={theme} today={today}>
      <ErrorBoundary onError={reportFault}>
        <QueryClientProvider client={queryClient}>
          <FeedbackProvider>
            <AppNavigator />
            <NoticeWatcher />
            <GuestDataQuestion />
            {children}
          </FeedbackProvider>
        </QueryClientProvider>
      </ErrorBoundary>
    </LookProvider>
  );
}

/** `services` is described in src/services/interfaces.js. `children` are drawn over the screens. */
export default function App({ services, children }) {
  const [fontsLoaded, fontsFailed] = useFonts({ Nunito_400Regular, Nunito_700Bold, ...MaterialCommunityIcons.font });
  const { core, retry } = useOpenCore(services);
  const ready = Boolean((fontsLoaded || fontsFailed) && (core || retry));

  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);
  if (!ready) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          {core ? (
            <CoreContext value={core}>
              <OpenApp>{children}</OpenApp>
            </CoreContext>
          ) : (
            <LookProvider language={services.language} theme="system" today={todayInAlmaty(services.clock.now())}>
              <CrashNotice onRetry={retry} />
            </LookProvider>
          )}
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
