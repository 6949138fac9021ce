import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useLogoutIfAccessDenied, useNotify } from 'react-admin';

/**
 * `useMutation` for an `api` call. It refetches the active queries afterwards, and opens the sign-in page when the
 * session has ended. Any other error goes to `onError`, which defaults to a notification.
 */
export function useApiMutation(mutationFn, { onSuccess, onError } = {}) {
  const queryClient = useQueryClient();
  const logoutIfAccessDenied = useLogoutIfAccessDenied();
  const notify = useNotify();

  async function handleError(error) {
    if (await logoutIfAccessDenied(error)) return;
    if (onError) onError(error);
    else notify(error.message, { type: 'error' });
  }

  function handleSettled(result, error) {
    if (error?.code !== 'offline') queryClient.invalidateQueries();
  }

  return useMutation({ mutationFn, onSuccess, onError: handleError, onSettled: handleSettled });
}
