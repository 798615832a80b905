import { MS_PER_DAY } from '@keelway/domain/time';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { PersistedClient, PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';

import { deviceStorage } from '../stores/deviceStorage';

declare module '@tanstack/react-query' {
  interface Register {
    /** `isPersisted` keeps a query's last data on the device, as the fallback for a failed read. */
    queryMeta: { isPersisted?: boolean };
  }
}

type StoredQuery = PersistedClient['clientState']['queries'][number];

const STORAGE_KEY = 'keelway.queries';
/** Increment when a persisted response changes its shape: stored responses are not validated again. */
const FORMAT_VERSION = '1';
const MAX_AGE_MS = 14 * MS_PER_DAY;
/** Android's AsyncStorage cannot read a value above 2 MB. */
const MAX_CHARACTER_COUNT = 900_000;

/** The options of a query whose last data stays on the device. */
export const PERSISTED_QUERY_OPTIONS = { meta: { isPersisted: true }, gcTime: MAX_AGE_MS } as const;

/** Changes when the query's data does, and not with the status of its request. */
function getRevision({ queryHash, state }: StoredQuery): string {
  return `${queryHash}@${state.dataUpdatedAt}`;
}

function serializeQuery({ state, ...query }: StoredQuery): string {
  return JSON.stringify({ ...query, state: { ...state, status: 'success', error: null, fetchFailureReason: null } });
}

/** Returns a function that serialises the most recently updated queries that fit, each revision only once. */
function createCacheSerializer(): (client: PersistedClient) => string {
  let textByRevision = new Map<string, string>();
  return ({ buster, timestamp, clientState: { queries } }) => {
    const previousTextByRevision = textByRevision;
    textByRevision = new Map();
    let characterCount = 0;
    for (const query of [...queries].sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)) {
      const revision = getRevision(query);
      const text = previousTextByRevision.get(revision) ?? serializeQuery(query);
      characterCount += text.length;
      if (characterCount > MAX_CHARACTER_COUNT) {
        break;
      }
      textByRevision.set(revision, text);
    }
    const queriesText = [...textByRevision.values()].join(',');
    return `{"buster":"${buster}","timestamp":${timestamp},"clientState":{"mutations":[],"queries":[${queriesText}]}}`;
  };
}

export function createPersistOptions(): PersistQueryClientProviderProps['persistOptions'] {
  const persister = createAsyncStoragePersister({
    storage: deviceStorage,
    key: STORAGE_KEY,
    serialize: createCacheSerializer(),
  });
  let savedRevisions: string | undefined;

  /** The library calls this for every cache event, including each AIS poll and each change of a request's status. */
  async function persistChangedClient(client: PersistedClient): Promise<void> {
    const revisions = client.clientState.queries.map(getRevision).join();
    if (revisions !== savedRevisions) {
      savedRevisions = revisions;
      await persister.persistClient(client);
    }
  }

  return {
    persister: { ...persister, persistClient: persistChangedClient },
    buster: FORMAT_VERSION,
    maxAge: MAX_AGE_MS,
    dehydrateOptions: {
      shouldDehydrateQuery: query => query.meta?.isPersisted === true && query.state.data !== undefined,
    },
    hydrateOptions: { defaultOptions: { queries: { gcTime: MAX_AGE_MS } } },
  };
}

export function deleteStoredQueries(): Promise<void> {
  return deviceStorage.removeItem(STORAGE_KEY);
}
