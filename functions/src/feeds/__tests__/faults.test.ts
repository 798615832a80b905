import type { FeedOptions } from '../feedClient';
import { createForecastFeed, createMarineFeed } from '../openMeteo';
import { createPegelonlineFeed } from '../pegelonline';
import { createUsgsFeed } from '../usgs';
import { type Responder, respondWithJson, respondWithStatus, startStubFeed } from './stubFeed';

const POSITION = { lat: 54.3, lon: 10.1 };
const NOW_MS = Date.parse('2027-06-01T12:00:00Z');

const ADAPTERS: Record<string, (options: FeedOptions) => () => Promise<unknown>> = {
  weather: options => createForecastFeed(options).bind(null, [POSITION], 48),
  marine: options => createMarineFeed(options).bind(null, [POSITION], 48),
  PEGELONLINE: options => createPegelonlineFeed(options).listGauges.bind(null, POSITION),
  USGS: options => createUsgsFeed(options).listGauges.bind(null, POSITION),
};

describe.each(Object.entries(ADAPTERS))('the %s adapter', (feedName, createReader) => {
  async function setUp(respond: Responder, options: Partial<FeedOptions> = {}) {
    const server = await startStubFeed(respond);
    const clock = { nowMs: NOW_MS };
    const readFeed = createReader({ baseUrl: server.baseUrl, getNowMs: () => clock.nowMs, ...options });
    return { server, clock, readFeed };
  }

  function describeError(cause: string) {
    return { code: 'FEED_UNAVAILABLE', message: expect.stringContaining(`The ${feedName} feed ${cause}`) };
  }

  test('is unavailable without an address', async () => {
    const readFeed = createReader({ baseUrl: undefined, getNowMs: () => NOW_MS });

    await expect(readFeed()).rejects.toMatchObject(describeError('has no address'));
  });

  test.each([400, 403, 500, 503])('reports HTTP %d', async status => {
    const { readFeed } = await setUp(respondWithStatus(status));

    await expect(readFeed()).rejects.toMatchObject(describeError(`answered HTTP ${status}`));
  });

  test.each([
    ['seconds', { 'Retry-After': '120' }, 120],
    ['a date', { 'Retry-After': new Date(NOW_MS + 90_000).toUTCString() }, 90],
    ['no header', {}, 60],
  ])('reports the delay of a 429 with %s', async (_label, headers, retryAfterSec) => {
    const { readFeed } = await setUp(respondWithStatus(429, headers));

    await expect(readFeed()).rejects.toMatchObject({ code: 'FEED_UNAVAILABLE', context: { retryAfterSec } });
  });

  test('sends no request after a 429 until Retry-After has passed', async () => {
    const { server, clock, readFeed } = await setUp(respondWithStatus(429, { 'Retry-After': '120' }));
    await expect(readFeed()).rejects.toThrow();

    clock.nowMs += 119_000;
    await expect(readFeed()).rejects.toMatchObject(describeError('is rate limited'));
    clock.nowMs += 1000;
    await expect(readFeed()).rejects.toThrow();

    expect(server.requests).toHaveLength(2);
  });

  test('times out when no response arrives', async () => {
    const { readFeed } = await setUp(() => {}, { timeoutMs: 50 });

    await expect(readFeed()).rejects.toMatchObject(describeError('timed out'));
  });

  test('times out when the body stalls', async () => {
    const { readFeed } = await setUp(response => response.writeHead(200).write('[{"'), { timeoutMs: 50 });

    await expect(readFeed()).rejects.toMatchObject(describeError('timed out'));
  });

  test.each([
    ['is truncated', '[{"latitude":54.3,"hourly":{"time":[17'],
    ['ends in text', '[{"latitude":54.3}Unexpected error while streaming data'],
  ])('refuses a body that %s', async (_label, body) => {
    const { readFeed } = await setUp(response => response.end(body));

    await expect(readFeed()).rejects.toMatchObject(describeError('sent a body that is not valid JSON'));
  });

  test('reports a connection that closes in the body', async () => {
    const { readFeed } = await setUp(response =>
      response.writeHead(200, { 'Content-Length': 1000 }).write('[{"', () => response.destroy()),
    );

    await expect(readFeed()).rejects.toMatchObject(describeError('had a connection failure'));
  });

  test('refuses JSON of another format', async () => {
    const { readFeed } = await setUp(respondWithJson(() => ({ status: 'ok' })));

    await expect(readFeed()).rejects.toMatchObject(describeError('sent an invalid'));
  });

  test('keeps the API key out of its error', async () => {
    const { readFeed } = await setUp(respondWithStatus(403), { apiKey: 'operator-key' });

    await expect(readFeed()).rejects.not.toMatchObject({ message: expect.stringContaining('operator-key') });
  });
});
