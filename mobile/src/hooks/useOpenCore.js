import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { openCore } from '../services/core.js';

/** Opens the core and keeps it active while the app is in the foreground. Returns `{ core }`, or `{ retry }` on failure. */
export function useOpenCore(services) {
  const [result, setResult] = useState({});
  const [attemptCount, setAttemptCount] = useState(0);
  const { core } = result;

  useEffect(() => {
    const corePromise = openCore(services).then(
      (openedCore) => {
        setResult({ core: openedCore });
        return openedCore;
      },
      (error) => {
        services.crashReports.record(error);
        setResult({ retry: () => setAttemptCount(attemptCount + 1) });
      },
    );
    // Android can remount the app in a live JavaScript runtime, where two cores would share one stored outbox.
    return () => corePromise.then((openedCore) => openedCore?.close());
  }, [services, attemptCount]);

  useEffect(() => {
    if (!core) return undefined;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') core.wake();
      if (state === 'background') core.sleep();
    });
    core.wake();
    return () => subscription.remove();
  }, [core]);

  return result;
}
