import { QueryClient } from '@tanstack/react-query';

// Calls are always tried, whatever the system says of the connection. None is retried unseen: a rider
// learns of a failure within the 10 s time-out, and the next poll or Retry tries again.
export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: 5000,
        refetchOnWindowFocus: false,
      },
      mutations: { networkMode: 'always' },
    },
  });
}
