import { createRoutingNoticeGetter } from '../routingNotices';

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
