import { useEffect, useMemo, useRef } from 'react';
import { linking, stateFor } from './linking.js';

/** Returns the container's `linking` options. While `canOpenLinks` is false, the last link is kept to open later. */
export function useDeferredLinking(navigation, canOpenLinks) {
  const deferredStateRef = useRef(undefined);

  useEffect(() => {
    if (!canOpenLinks || !deferredStateRef.current) return;
    navigation.resetRoot(deferredStateRef.current);
    deferredStateRef.current = undefined;
  }, [canOpenLinks, navigation]);

  return useMemo(() => {
    function deferLink(path) {
      deferredStateRef.current = stateFor(path) ?? deferredStateRef.current;
    }
    return canOpenLinks ? linking : { ...linking, getStateFromPath: deferLink };
  }, [canOpenLinks]);
}
