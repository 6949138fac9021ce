import { useQuery } from '@tanstack/react-query';
import { useLogoutIfAccessDenied } from 'react-admin';
import { api } from './client.js';

/** `useQuery` for `GET /api<path>`, with `[path]` as its key. It opens the sign-in page when the session has ended. */
export function useApiQuery(path, options) {
  const logoutIfAccessDenied = useLogoutIfAccessDenied();

  async function fetchData() {
    try {
      return await api.get(path);
    } catch (error) {
      await logoutIfAccessDenied(error);
      throw error;
    }
  }

  return useQuery({ queryKey: [path], queryFn: fetchData, ...options });
}
