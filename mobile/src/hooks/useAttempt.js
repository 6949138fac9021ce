import { useCallback } from 'react';
import { useCore } from '../context/CoreContext.js';
import { useFeedback } from '../context/FeedbackContext.js';
import { useLocale } from './useLocale.js';

/** Gives `attempt(task)`, which gives whether the task worked. If it did not, she has been told why. */
export function useAttempt() {
  const { reportFault } = useCore();
  const { toast } = useFeedback();
  const { format } = useLocale();

  return useCallback(
    async (task) => {
      try {
        await task();
        return true;
      } catch (error) {
        reportFault(error);
        toast(format.error(error));
        return false;
      }
    },
    [format, reportFault, toast],
  );
}
