import { QueryClient } from '@tanstack/react-query';

const DAY_MS = 86_400_000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // A failure is shown at once, with a Retry button.
        retry: false,
        // An unused query stays in memory so that it stays in the persisted cache.
        gcTime: 7 * DAY_MS,
      },
      // The default mode would queue an offline mutation and send it later.
      mutations: { networkMode: 'always' },
    },
  });
}
