import { createForecastFeed } from '../openMeteo';
import { respondWithJson, startStubFeed } from './stubFeed';

const KIEL = { lat: 54.32, lon: 10.14 };
const MARSTAL = { lat: 54.86, lon: 10.52 };
const TIME_SEC = 1_811_851_200;

function createLocation(hourly = {}) {
  return { utc_offset_seconds: 0, hourly: { time: [TIME_SEC, TIME_SEC + 3600], ...hourly } };
}

async function setUp(body: unknown) {
  const server = await startStubFeed(respondWithJson(() => body));
  return { server, fetchSeries: createForecastFeed({ baseUrl: server.baseUrl, apiKey: 'key', getNowMs: Date.now }) };
}

test('requests Unix times for all positions with the API key', async () => {
  const { server, fetchSeries } = await setUp([createLocation(), createLocation()]);

  await fetchSeries([KIEL, MARSTAL], 50);

  expect(server.requests[0].pathname).toBe('/v1/forecast');
  expect(Object.fromEntries(server.requests[0].searchParams)).toMatchObject({
    latitude: '54.32,54.86',
    longitude: '10.14,10.52',
    forecast_hours: '50',
    timeformat: 'unixtime',
    apikey: 'key',
  });
});

test('keeps a null value unknown', async () => {
  const { fetchSeries } = await setUp(createLocation({ wind_speed_10m: [0, null] }));

  const [{ hourly }] = await fetchSeries([KIEL], 2);

  expect(hourly.map(step => step.windKmh)).toEqual([0, null]);
});

test('treats a missing variable as unknown', async () => {
  const { fetchSeries } = await setUp(createLocation());

  const [{ hourly }] = await fetchSeries([KIEL], 2);

  expect(hourly[0]).toMatchObject({ timeMs: TIME_SEC * 1000, gustKmh: null });
});

test('applies the UTC offset to local times', async () => {
  const { fetchSeries } = await setUp({ utc_offset_seconds: 7200, hourly: { time: ['2027-06-01T14:00'] } });

  const [{ hourly }] = await fetchSeries([KIEL], 1);

  expect(hourly[0].timeMs).toBe(Date.parse('2027-06-01T12:00:00Z'));
});

test('refuses fewer locations than positions', async () => {
  const { fetchSeries } = await setUp([createLocation()]);

  await expect(fetchSeries([KIEL, MARSTAL], 2)).rejects.toMatchObject({ code: 'FEED_UNAVAILABLE' });
});
