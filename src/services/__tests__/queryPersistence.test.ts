import { fuelPricesEndpoint } from '@keelway/domain/fuel';
import { newsEndpoint } from '@keelway/domain/notice';
import { areaPoisEndpoint, createTileTokenEndpoint, poiDetailEndpoint } from '@keelway/domain/places';
import { tidesEndpoint } from '@keelway/domain/tide';
import { waterLevelsEndpoint } from '@keelway/domain/waterLevel';
import { weatherEndpoint } from '@keelway/domain/weather';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';

import { createPersistOptions, PERSISTED_QUERY_OPTIONS } from '../queryPersistence';
// What version 1 wrote, with its lists shortened. When a schema no longer accepts it, increment FORMAT_VERSION.
import cacheV1 from './fixtures/queryCache.v1.json';

const SAVE_DELAY_MS = 2000;

async function restoreClient() {
  const queryClient = new QueryClient();
  const [, restored] = persistQueryClient({ queryClient, ...createPersistOptions() });
  await restored;
  return queryClient;
}

async function fetchAndSave(queryClient: QueryClient, name: string, queryFn, options = PERSISTED_QUERY_OPTIONS) {
  await queryClient.prefetchQuery({ ...options, queryKey: [name], queryFn });
  await jest.advanceTimersByTimeAsync(SAVE_DELAY_MS);
}

async function listRestoredNames() {
  const queries = (await restoreClient()).getQueryCache().getAll();
  return queries.map(query => query.queryKey[0]);
}

beforeEach(() => {
  jest.useFakeTimers({ now: cacheV1.timestamp });
  return AsyncStorage.clear();
});

afterEach(() => jest.useRealTimers());

test.each([
  [areaPoisEndpoint, ['pois', { kind: 'area' }]],
  [poiDetailEndpoint, ['pois', { kind: 'detail' }]],
  [createTileTokenEndpoint, ['createTileToken']],
  [fuelPricesEndpoint, ['fuelPrices']],
  [newsEndpoint, ['news', { noticeId: 'sample-rathausschleuse' }]],
  [tidesEndpoint, ['tides']],
  [waterLevelsEndpoint, ['waterLevels']],
  [weatherEndpoint, ['weather']],
])('a version 1 response opens and matches its schema (%#)', async ({ responseSchema }, queryKey) => {
  await AsyncStorage.setItem('keelway.queries', JSON.stringify(cacheV1));

  const [[, data]] = (await restoreClient()).getQueriesData({ queryKey });

  expect(responseSchema.parse(data)).toEqual(data);
});

test('the last data is restored although a later request failed', async () => {
  const queryClient = await restoreClient();
  await fetchAndSave(queryClient, 'weather', () => ({ windKmh: 20 }));
  await fetchAndSave(queryClient, 'weather', () => Promise.reject(new Error('Offline')));
  await fetchAndSave(queryClient, 'tides', () => ({}));

  const state = (await restoreClient()).getQueryState(['weather']);

  expect(state).toMatchObject({ status: 'success', data: { windKmh: 20 } });
});

test('new data replaces the stored data', async () => {
  const queryClient = await restoreClient();
  await fetchAndSave(queryClient, 'weather', () => ({ windKmh: 20 }));
  await fetchAndSave(queryClient, 'weather', () => ({ windKmh: 45 }));

  expect((await restoreClient()).getQueryData(['weather'])).toEqual({ windKmh: 45 });
});

test('unchanged data is serialised once', async () => {
  const queryClient = await restoreClient();
  const toJSON = jest.fn(() => ({}));
  await fetchAndSave(queryClient, 'weather', () => ({ toJSON }));

  await fetchAndSave(queryClient, 'tides', () => ({}));

  expect(toJSON).toHaveBeenCalledTimes(1);
});

test('a query that is not persisted causes no write', async () => {
  const queryClient = await restoreClient();
  await fetchAndSave(queryClient, 'weather', () => ({}));
  jest.mocked(AsyncStorage.setItem).mockClear();

  await fetchAndSave(queryClient, 'ais', () => ({}), {});

  expect(AsyncStorage.setItem).not.toHaveBeenCalled();
});

test('the oldest queries are left out beyond the size limit', async () => {
  const queryClient = await restoreClient();
  for (const name of ['first', 'second', 'third']) {
    await fetchAndSave(queryClient, name, () => ({ text: 'x'.repeat(400_000) }));
  }

  expect(await listRestoredNames()).toEqual(['third', 'second']);
});
