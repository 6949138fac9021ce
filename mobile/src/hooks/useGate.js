import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useCore } from '../context/CoreContext.js';
import { useDevice } from './useAccount.js';

/** Each requirement's `screen` collects it and then navigates back. */
const REQUIREMENTS = {
  account: { screen: 'SignIn', isMet: (account) => !account.isGuest },
  name: { screen: 'DisplayName', isMet: (account) => account.records.getState().profile.displayName },
  rules: { screen: 'ClubRules', isMet: (account) => account.records.getState().profile.clubRulesAccepted },
};

/**
 * Wraps `action` so that it first opens the screen of each unmet one of `requirements`, in order. The action resumes
 * when the calling screen regains focus, unless the user went back without meeting the requirement.
 */
export function useGate(requirements, action) {
  const { session } = useCore();
  const navigation = useNavigation();
  const isGuestDataDialogOpen = useDevice(({ askAboutGuestData }) => askAboutGuestData);
  const pendingCall = useRef(null);

  function runAction(args, requested) {
    const unmet = requirements.find((name) => !REQUIREMENTS[name].isMet(session.getState().account));
    pendingCall.current = null;
    if (!unmet) return action(...args);
    if (unmet === requested) return;
    pendingCall.current = { args, requested: unmet };
    navigation.navigate(REQUIREMENTS[unmet].screen);
  }

  // Signing in replaces the account, so the resumed action must be the latest render's.
  const latestRunAction = useRef(runAction);
  useEffect(() => {
    latestRunAction.current = runAction;
  });
  useFocusEffect(
    useCallback(() => {
      // The action may open a sheet, and iOS cannot present it while the dialog is open.
      if (!pendingCall.current || isGuestDataDialogOpen) return;
      latestRunAction.current(pendingCall.current.args, pendingCall.current.requested);
    }, [isGuestDataDialogOpen]),
  );

  return (...args) => runAction(args);
}
