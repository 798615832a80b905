import { hasErrorCode } from '@keelway/domain/api';
import { MS_PER_MINUTE } from '@keelway/domain/time';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useIsOnline } from '../hooks/useIsOnline';
import { createPersistOptions } from './queryPersistence';

function createQueryClient(): QueryClient {
  // `always`: while offline, a request fails at once instead of pausing, so a screen never waits on a skeleton.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        staleTime: MS_PER_MINUTE,
        retry: (failureCount, error) => failureCount < 1 && onlineManager.isOnline() && hasErrorCode(error, 'NETWORK'),
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export function QueryProvider({ children }: { children: ReactNode }): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(createPersistOptions);
  const isOnline = useIsOnline();

  useEffect(() => onlineManager.setOnline(isOnline), [isOnline]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => focusManager.setFocused(state === 'active'));
    return () => subscription.remove();
  }, []);

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}
