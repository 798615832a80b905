import { createPegelonlineFeed } from '../pegelonline';
import { respondWithJson, startStubFeed } from './stubFeed';

const POSITION = { lat: 53.5, lon: 10 };
const TIMESTAMP = '2027-06-01T14:00:00+02:00';

function createStation(series = {}, station = {}) {
  const timeseries = [
    { shortname: 'W', unit: 'cm', currentMeasurement: { timestamp: TIMESTAMP, value: 512 }, ...series },
  ];
  return { uuid: 'a1', longname: 'HAMBURG ST. PAULI', latitude: 53.5, longitude: 10, timeseries, ...station };
}

async function setUp(station: object, measurements: object[] = []) {
  const server = await startStubFeed(
    respondWithJson(url => (url.pathname === '/stations.json' ? [station] : measurements)),
  );
  return { server, feed: createPegelonlineFeed({ baseUrl: server.baseUrl, getNowMs: Date.now }) };
}

test('reads a level, its time and the highest navigable level', async () => {
  const { feed } = await setUp(createStation({ characteristicValues: [{ shortname: 'HSW', unit: 'cm', value: 650 }] }));

  expect(await feed.listGauges(POSITION)).toMatchObject([
    { name: 'Hamburg St. Pauli', valueCm: 512, measuredAt: '2027-06-01T12:00:00.000Z', highestNavigableCm: 650 },
  ]);
});

test.each([
  ['m+NN', 'seaLevel'],
  ['m+PNP', 'gaugeZero'],
])('converts %s to centimetres above %s', async (unit, datum) => {
  const { feed } = await setUp(createStation({ unit, currentMeasurement: { timestamp: TIMESTAMP, value: 56.07 } }));

  expect(await feed.listGauges(POSITION)).toMatchObject([{ valueCm: 5607, datum }]);
});

test.each([
  ['no coordinates', createStation({}, { latitude: undefined, longitude: undefined })],
  ['no time series', createStation({}, { timeseries: undefined })],
  ['no measurement', createStation({ currentMeasurement: undefined })],
  ['a null value', createStation({ currentMeasurement: { timestamp: TIMESTAMP, value: null } })],
  ['an unknown unit', createStation({ unit: 'dm' })],
  ['only a bridge clearance', createStation({ shortname: 'DFH' })],
])('skips a station with %s', async (_label, station) => {
  const { feed } = await setUp(station);

  expect(await feed.listGauges(POSITION)).toEqual([]);
});

test("reads the history in the gauge's unit and skips null values", async () => {
  const measurements = [
    { timestamp: '2027-06-01T13:45:00+02:00', value: null },
    { timestamp: TIMESTAMP, value: 56.07 },
  ];
  const { feed } = await setUp(createStation({ unit: 'm+NN' }), measurements);
  const [gauge] = await feed.listGauges(POSITION);

  expect(await feed.listReadings(gauge)).toEqual([{ timeMs: Date.parse(TIMESTAMP), valueCm: 5607 }]);
});

test('requests the station list once for concurrent and later calls', async () => {
  const { server, feed } = await setUp(createStation());

  await Promise.all([feed.listGauges(POSITION), feed.listGauges(POSITION)]);
  await feed.listGauges(POSITION);

  expect(server.requests).toHaveLength(1);
});
