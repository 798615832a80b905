import { getRequestBounds, selectVisibleTargets } from '../aisArea';

const NOW_MS = Date.parse('2027-06-01T12:00:00Z');
const BOUNDS = { west: 10.101, south: 54.301, east: 10.201, north: 54.401 };
const VIEWPORT = { bounds: BOUNDS, center: { lat: 54.35, lon: 10.15 }, zoom: 12 };

function createTarget(fields = {}) {
  return {
    mmsi: '211000001',
    name: null,
    ...VIEWPORT.center,
    sogKn: 5,
    cogDeg: 0,
    headingDeg: 0,
    receivedAt: '2027-06-01T12:00:00Z',
    ...fields,
  };
}

test('a small pan keeps the request', () => {
  expect(getRequestBounds({ ...BOUNDS, west: 10.1012, east: 10.2012 })).toEqual(getRequestBounds(BOUNDS));
});

test('a view wider than the server allows makes no request', () => {
  expect(getRequestBounds({ ...BOUNDS, west: 8 })).toBeNull();
});

test('a cached target disappears after ten minutes', () => {
  expect(selectVisibleTargets([createTarget()], VIEWPORT, NOW_MS + 601_000).targets).toEqual([]);
});

test('a crowded view keeps the 40 targets nearest to its centre, and says so', () => {
  const nearestFirst = Array.from({ length: 45 }, (_, index) => createTarget({ lat: 54.35 + index / 1000 }));

  expect(selectVisibleTargets([...nearestFirst].reverse(), VIEWPORT, NOW_MS)).toEqual({
    targets: nearestFirst.slice(0, 40),
    isTruncated: true,
  });
});
