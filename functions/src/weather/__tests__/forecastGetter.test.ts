import { getUtcOffsetMin, MS_PER_HOUR, MS_PER_MINUTE } from '@keelway/domain/time';

import { respondWithJson, respondWithStatus, startStubFeed } from '../../feeds/__tests__/stubFeed';
import { createSettingReader } from '../../settings';
import { createForecastGetter } from '../forecastGetter';

const KIEL = { lat: 54.321, lon: 10.141 };
const MARSTAL = { lat: 54.86, lon: 10.52 };
// Central European clocks go forward at 01:00 UTC on the next day.
const START_MS = Date.parse('2027-03-27T12:00:00Z');

/** Answers each requested latitude with a constant series of `variable`. */
function respondWithSeries(variable: string, getValue: (lat: number) => number | null) {
  return respondWithJson(({ searchParams }) => {
    const time = Array.from(
      { length: Number(searchParams.get('forecast_hours')) },
      (_, index) => START_MS / 1000 + index * 3600,
    );
    return String(searchParams.get('latitude'))
      .split(',')
      .map(lat => getValue(Number(lat)))
      .map(value => ({
        utc_offset_seconds: 0,
        current: { time: time[0], [variable]: value },
        hourly: { time, [variable]: time.map(() => value) },
      }));
  });
}

async function setUp() {
  const weather = await startStubFeed(respondWithSeries('wind_speed_10m', lat => lat));
  const marine = await startStubFeed(respondWithSeries('wave_height', () => 0.8));
  const clock = { nowMs: START_MS + 20 * MS_PER_MINUTE };
  const getForecasts = createForecastGetter({
    getSetting: createSettingReader({ WEATHER_BASE_URL: weather.baseUrl, MARINE_BASE_URL: marine.baseUrl }),
    getNowMs: () => clock.nowMs,
  });
  return { weather, marine, clock, getForecasts };
}

test('joins wind and waves for each position, in order', async () => {
  const { getForecasts } = await setUp();

  expect(await getForecasts([MARSTAL, KIEL], 48)).toMatchObject([
    { position: MARSTAL, current: { windKmh: 54.86, waveHeightM: 0.8 }, waveStatus: 'available' },
    { position: KIEL, current: { windKmh: 54.32, waveHeightM: 0.8 }, waveStatus: 'available' },
  ]);
});

test('reads twelve positions with one request', async () => {
  const { weather, getForecasts } = await setUp();

  await getForecasts(
    Array.from({ length: 12 }, (_, index) => ({ lat: 54 + index / 10, lon: 10 })),
    48,
  );

  expect(weather.requests).toHaveLength(1);
});

test.each([48, 168])('covers the next %d hours', async forecastHours => {
  const { getForecasts } = await setUp();

  const [{ hourly }] = await getForecasts([KIEL], forecastHours);

  expect(hourly.at(-1)?.timeMs).toBe(START_MS + (forecastHours + 1) * MS_PER_HOUR);
});

test("gives the location's UTC offsets across a daylight-saving change", async () => {
  const { getForecasts } = await setUp();

  const [{ utcOffsets }] = await getForecasts([KIEL], 48);

  expect(getUtcOffsetMin(utcOffsets, Date.parse('2027-03-28T00:59:00Z'))).toBe(60);
  expect(getUtcOffsetMin(utcOffsets, Date.parse('2027-03-28T01:00:00Z'))).toBe(120);
});

test('marks a position without wave values as not covered', async () => {
  const { marine, getForecasts } = await setUp();
  marine.respond = respondWithSeries('wave_height', () => null);

  expect(await getForecasts([KIEL], 48)).toMatchObject([{ waveStatus: 'notCovered' }]);
});

test('keeps the wind and marks the waves as unavailable when the marine feed fails', async () => {
  const { marine, getForecasts } = await setUp();
  marine.respond = respondWithStatus(503);

  expect(await getForecasts([KIEL], 48)).toMatchObject([
    { current: { windKmh: 54.32, waveHeightM: null }, waveStatus: 'unavailable' },
  ]);
});

test.each([
  [14, 1],
  [15, 2],
])('a second call after %d minutes makes %d requests in all', async (elapsedMin, requestCount) => {
  const { weather, clock, getForecasts } = await setUp();
  await getForecasts([KIEL], 48);

  clock.nowMs += elapsedMin * MS_PER_MINUTE;
  await getForecasts([KIEL], 48);

  expect(weather.requests).toHaveLength(requestCount);
});

describe('when the feed fails after a successful call', () => {
  async function callAfter(elapsedMs: number) {
    const { weather, clock, getForecasts } = await setUp();
    await getForecasts([KIEL], 48);
    weather.respond = respondWithStatus(503);
    clock.nowMs += elapsedMs;
    return getForecasts([KIEL], 48);
  }

  test('the cached forecast is served with its own time', async () => {
    expect(await callAfter(2 * MS_PER_HOUR)).toMatchObject([{ fetchedAt: '2027-03-27T12:20:00.000Z' }]);
  });

  test('a forecast older than six hours is not served', async () => {
    await expect(callAfter(7 * MS_PER_HOUR)).rejects.toMatchObject({ code: 'FEED_UNAVAILABLE' });
  });
});
