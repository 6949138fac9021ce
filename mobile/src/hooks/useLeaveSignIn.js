import { StackActions, useNavigation } from '@react-navigation/native';
import { useCore } from '../context/CoreContext.js';
import { useAttempt } from './useAttempt.js';

/** Leaves the sign-in screens, signed in or not: on with onboarding, or back to what she was doing. */
export function useLeaveSignIn() {
  const { device, session } = useCore();
  const navigation = useNavigation();
  const attempt = useAttempt();

  return () => {
    const { isGuest, records } = session.getState().account;
    const { routes } = navigation.getState();

    if (device.getState().onboarded) {
      const first = routes.findIndex(({ name }) => name === 'SignIn');
      if (first > 0) navigation.dispatch(StackActions.pop(routes.length - first));
    } else if (Object.keys(records.getState().pregnancies).length > 0) attempt(() => device.save({ onboarded: true }));
    else if (isGuest) navigation.navigate('Stage');
    else navigation.reset({ routes: [{ name: 'Language' }, { name: 'Stage' }] });
  };
}
