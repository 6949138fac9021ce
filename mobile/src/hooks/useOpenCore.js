import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { openCore } from '../services/core.js';

/** Opens the core, and keeps it awake while the app is in front. Gives `{ core }`, or `{ retry }` if it failed. */
export function useOpenCore(services) {
  const [outcome, setOutcome] = useState({});
  const [attempt, setAttempt] = useState(0);
  const { core } = outcome;

  useEffect(() => {
    openCore(services).then(
      (opened) => setOutcome({ core: opened }),
      (error) => {
        services.crashReports.record(error);
        setOutcome({ retry: () => setAttempt(attempt + 1) });
      },
    );
  }, [services, attempt]);

  useEffect(() => {
    if (!core) return undefined;
    const follow = (state) => {
      if (state === 'active') core.wake();
      if (state === 'background') core.sleep();
    };
    const subscription = AppState.addEventListener('change', follow);
    core.wake();
    return () => {
      subscription.remove();
      core.sleep();
    };
  }, [core]);

  return outcome;
}
