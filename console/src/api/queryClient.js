import { QueryClient } from '@tanstack/react-query';

// By default TanStack Query pauses offline requests silently. `networkMode: 'always'` makes them fail with a message.
export const queryClient = new QueryClient({
  defaultOptions: { queries: { retry: false, networkMode: 'always' }, mutations: { networkMode: 'always' } },
});
