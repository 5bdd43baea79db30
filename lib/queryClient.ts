import { MutationCache, QueryClient } from '@tanstack/react-query';
import { hasCode } from '@/domain/errors/AppError';

export const queryClient: QueryClient = new QueryClient({
  // Any write makes every read stale. Only the screen in view refetches, so no screen has to know which
  // others show what it changed.
  mutationCache: new MutationCache({ onSuccess: () => queryClient.invalidateQueries() }),
  defaultOptions: {
    queries: {
      staleTime: 5_000,
      retry: (failures, error) => failures < 2 && hasCode(error, 'offline', 'unexpected'),
    },
    // A write with no connection fails at once rather than running unseen later.
    mutations: { networkMode: 'always' },
  },
});
