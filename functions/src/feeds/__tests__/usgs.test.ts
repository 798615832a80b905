import { createUsgsFeed } from '../usgs';
import { respondWithJson, startStubFeed } from './stubFeed';

const POSITION = { lat: 38.6, lon: -90.2 };

function createObservation(properties = {}) {
  return {
    geometry: { type: 'Point', coordinates: [-90.18, 38.63] },
    properties: {
      time_series_id: 'series-1',
      monitoring_location_id: 'USGS-07010000',
      parameter_code: '00065',
      time: '2027-06-01T12:00:00+00:00',
      unit_of_measure: 'ft',
      value: '10.00',
      ...properties,
    },
  };
}

function createNextLinks(url: URL) {
  return [{ rel: 'next', href: `${url.origin}${url.pathname}?cursor=2` }];
}

async function setUp(getBody: (url: URL) => unknown) {
  const server = await startStubFeed(respondWithJson(getBody));
  return { server, feed: createUsgsFeed({ baseUrl: server.baseUrl, apiKey: 'key', getNowMs: Date.now }) };
}

test('converts feet to centimetres and keys on the time series', async () => {
  const { feed } = await setUp(() => ({ features: [createObservation()] }));

  expect(await feed.listGauges(POSITION)).toMatchObject([
    { gaugeId: 'series-1', valueCm: 304.8, position: { lat: 38.63, lon: -90.18 } },
  ]);
});

test.each([{ value: null }, { value: '' }, { value: 'Ice' }, { unit_of_measure: 'm' }, { parameter_code: '00060' }])(
  'skips an observation with %j',
  async properties => {
    const { feed } = await setUp(() => ({ features: [createObservation(properties)] }));

    expect(await feed.listGauges(POSITION)).toEqual([]);
  },
);

describe('paging', () => {
  function getPage(url: URL) {
    return url.searchParams.has('cursor')
      ? { features: [createObservation({ time_series_id: 'series-2' })] }
      : { features: [createObservation()], links: createNextLinks(url) };
  }

  test('follows the next link', async () => {
    const { feed } = await setUp(getPage);

    expect(await feed.listGauges(POSITION)).toMatchObject([{ gaugeId: 'series-1' }, { gaugeId: 'series-2' }]);
  });

  test('sends the API key with every page', async () => {
    const { server, feed } = await setUp(getPage);

    await feed.listGauges(POSITION);

    expect(server.requests.map(url => url.searchParams.get('api_key'))).toEqual(['key', 'key']);
  });

  test('stays at the configured address when the next link names another server', async () => {
    const otherServer = await startStubFeed(respondWithJson(getPage));
    const { feed } = await setUp(url => getPage(new URL(url.pathname + url.search, otherServer.baseUrl)));

    expect(await feed.listGauges(POSITION)).toHaveLength(2);
    expect(otherServer.requests).toEqual([]);
  });

  test('refuses pages without an end', async () => {
    const { feed } = await setUp(url => ({ features: [], links: createNextLinks(url) }));

    await expect(feed.listGauges(POSITION)).rejects.toThrow('more than 10 pages');
  });
});

test("reads a gauge's name from its monitoring location", async () => {
  const { feed } = await setUp(url => ({
    features: [
      url.searchParams.get('id') === 'USGS-07010000'
        ? { properties: { monitoring_location_name: 'Mississippi River at St. Louis, MO' } }
        : createObservation(),
    ],
  }));
  const [gauge] = await feed.listGauges(POSITION);

  expect(await feed.getName(gauge)).toBe('Mississippi River at St. Louis, MO');
});
