import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useCore } from '../context/CoreContext.js';

/** What an action may need of her, and the screen that asks for it. That screen just goes back when it is done. */
const NEEDS = {
  account: { screen: 'SignIn', isMet: (account) => !account.isGuest },
  name: { screen: 'DisplayName', isMet: (account) => account.records.getState().profile.displayName },
  rules: { screen: 'ClubRules', isMet: (account) => account.records.getState().profile.clubRulesAccepted },
};

/**
 * Wraps `action` so that she is first asked for whichever of `needs` she lacks, in order. Back on this screen, the
 * action goes on by itself, unless she turned back.
 */
export function useGate(needs, action) {
  const { session } = useCore();
  const navigation = useNavigation();
  const waiting = useRef(null);

  function pass(values, justAsked) {
    const lacking = needs.find((need) => !NEEDS[need].isMet(session.getState().account));
    waiting.current = null;
    if (!lacking) return action(...values);
    if (lacking === justAsked) return;
    waiting.current = { values, asked: lacking };
    navigation.navigate(NEEDS[lacking].screen);
  }

  // Signing in swaps the account, so the action to go on with is the latest render's.
  const latestPass = useRef(pass);
  useEffect(() => {
    latestPass.current = pass;
  });
  useFocusEffect(
    useCallback(() => {
      if (waiting.current) latestPass.current(waiting.current.values, waiting.current.asked);
    }, []),
  );

  return (...values) => pass(values);
}
