import { useMutation } from '@tanstack/react-query';
import { useLocaleState } from 'react-admin';
import { api } from '../api/client.js';

/** Returns a mutation that sends a sign-in code to the email address passed to `mutate`. */
export function useCodeRequest() {
  const [language] = useLocaleState();
  return useMutation({ mutationFn: (email) => api.post('/auth/code', { email, language }) });
}
