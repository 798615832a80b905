import { hasErrorCode } from '@keelway/domain/api';
import { MS_PER_DAY, MS_PER_MINUTE } from '@keelway/domain/time';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import {
  type PersistedClient,
  PersistQueryClientProvider,
  type PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useIsOnline } from '../hooks/useIsOnline';

declare module '@tanstack/react-query' {
  interface Register {
    /** `isPersisted` keeps a query's last data on the device, as the fallback for a failed read. */
    queryMeta: { isPersisted?: boolean };
  }
}

const CACHE_FORMAT_VERSION = '1';
const CACHE_MAX_AGE_MS = 14 * MS_PER_DAY;
/** Android's AsyncStorage cannot read a value above 2 MB. */
const CACHE_MAX_CHARACTER_COUNT = 900_000;

/** Serialises the most recently updated queries that fit the size limit. */
function serializeCache(client: PersistedClient): string {
  let characterCount = 0;
  const queries = [...client.clientState.queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .map(query => ({ ...query, state: { ...query.state, status: 'success', error: null, fetchFailureReason: null } }))
    .filter(query => {
      characterCount += JSON.stringify(query).length;
      return characterCount <= CACHE_MAX_CHARACTER_COUNT;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

const persistOptions: PersistQueryClientProviderProps['persistOptions'] = {
  persister: createAsyncStoragePersister({ storage: AsyncStorage, key: 'keelway.queries', serialize: serializeCache }),
  buster: CACHE_FORMAT_VERSION,
  maxAge: CACHE_MAX_AGE_MS,
  dehydrateOptions: {
    shouldDehydrateQuery: query => query.meta?.isPersisted === true && query.state.data !== undefined,
  },
};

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
      hydrate: { queries: { gcTime: CACHE_MAX_AGE_MS } },
    },
  });
}

/** The options of a query whose last data stays on the device. */
export const PERSISTED_QUERY_OPTIONS = { meta: { isPersisted: true }, gcTime: CACHE_MAX_AGE_MS } as const;

export function QueryProvider({ children }: { children: ReactNode }): ReactElement {
  const [queryClient] = useState(createQueryClient);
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
