import type { RouteResponse } from '@keelway/domain/route';

import { createRoutingNoticeGetter, markNoticesUnavailable } from '../routingNotices';

const NOW_MS = Date.parse('2027-06-01T12:00:00Z');

test('calls on one day share one read and one array', async () => {
  const getNotices = createRoutingNoticeGetter(async () => []);

  expect(await getNotices(NOW_MS)).toBe(await getNotices(NOW_MS + 1000));
});

test('a failed read gives null, not an empty list', async () => {
  const getNotices = createRoutingNoticeGetter(() => Promise.reject(new Error('UNAVAILABLE')));

  expect(await getNotices(NOW_MS)).toBeNull();
});

test('a read that never ends gives null after the timeout', async () => {
  const getNotices = createRoutingNoticeGetter(() => new Promise(() => {}), 20);

  expect(await getNotices(NOW_MS)).toBeNull();
});

test('a failed read is not cached', async () => {
  const getNotices = createRoutingNoticeGetter(
    jest.fn().mockRejectedValueOnce(new Error('UNAVAILABLE')).mockResolvedValue([]),
  );
  await getNotices(NOW_MS);

  expect(await getNotices(NOW_MS)).toEqual([]);
});

test.each([
  ['passable', 'unverified'],
  ['blocked', 'blocked'],
])('a %s route without notices is %s, with a data gap over its whole length', (navigability, expectedNavigability) => {
  const route = { navigability, distanceKm: 12, dataGaps: [], stops: [{ snapped: { lat: 54, lon: 10 } }] };

  expect(markNoticesUnavailable(route as unknown as RouteResponse)).toMatchObject({
    navigability: expectedNavigability,
    dataGaps: [{ kind: 'noticesUnavailable', startKm: 0, endKm: 12 }],
  });
});
