import { formatInstant, MS_PER_DAY, MS_PER_HOUR } from '@keelway/domain/time';

import { respondWithJson, respondWithStatus, startStubFeed } from '../../feeds/__tests__/stubFeed';
import { createSettingReader } from '../../settings';
import { createWaterLevelGetter } from '../waterLevelGetter';

const NOW_MS = Date.parse('2027-06-01T12:00:00Z');
const POSITION = { lat: 53, lon: 10 };
const RISING_HISTORY = respondWithJson(() => [{ timestamp: formatInstant(NOW_MS - 5 * MS_PER_HOUR), value: 450 }]);

function createStation(uuid: string, latitude: number, ageMs = 0) {
  const currentMeasurement = { timestamp: formatInstant(NOW_MS - ageMs), value: 500 };
  return {
    uuid,
    longname: uuid,
    latitude,
    longitude: 10,
    timeseries: [{ shortname: 'W', unit: 'cm', currentMeasurement }],
  };
}

async function createGetter(stations: object[], respondWithHistory = RISING_HISTORY) {
  const server = await startStubFeed((response, url) =>
    (url.pathname === '/stations.json' ? respondWithJson(() => stations) : respondWithHistory)(response, url),
  );
  return createWaterLevelGetter({
    getSetting: createSettingReader({ PEGELONLINE_BASE_URL: server.baseUrl }),
    getNowMs: () => NOW_MS,
  });
}

test('lists the gauges within the radius, nearest first', async () => {
  const getLevels = await createGetter([
    createStation('second', 53.1),
    createStation('outside', 53.3),
    createStation('first', 53.01),
  ]);

  expect(await getLevels(POSITION, 25)).toMatchObject([{ gaugeId: 'first' }, { gaugeId: 'second' }]);
});

test('computes the trend from the history', async () => {
  const getLevels = await createGetter([createStation('gauge', 53)]);

  expect(await getLevels(POSITION, 1)).toMatchObject([{ valueCm: 500, trend: 'rising' }]);
});

test('keeps the level without a trend when the history fails', async () => {
  const getLevels = await createGetter([createStation('gauge', 53)], respondWithStatus(500));

  expect(await getLevels(POSITION, 1)).toMatchObject([{ valueCm: 500, trend: null }]);
});

test('gives an outdated reading its own time and no trend', async () => {
  const getLevels = await createGetter([createStation('gauge', 53, 4 * MS_PER_HOUR)]);

  expect(await getLevels(POSITION, 1)).toMatchObject([{ measuredAt: '2027-06-01T08:00:00.000Z', trend: null }]);
});

test('omits a discontinued gauge', async () => {
  const getLevels = await createGetter([createStation('gauge', 53, 31 * MS_PER_DAY)]);

  expect(await getLevels(POSITION, 1)).toEqual([]);
});

test('is unavailable, not empty, in a region whose feed has no address', async () => {
  const getLevels = await createGetter([]);

  await expect(getLevels({ lat: 38.6, lon: -90.2 }, 25)).rejects.toThrow('The USGS feed has no address');
});
