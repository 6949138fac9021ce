import { useEffect } from 'react';
import { useCore } from '../context/CoreContext.js';
import { usePushPermission } from './useAccount.js';

/** Shows the system's notification prompt when `isNeeded` and the user has not answered it yet. */
export function useReminderPrompt(isNeeded) {
  const { reminders, reportFault } = useCore();
  const permission = usePushPermission();

  useEffect(() => {
    if (isNeeded && permission === 'undetermined') reminders.askPermissionOnce().catch(reportFault);
  }, [isNeeded, permission, reminders, reportFault]);
}
