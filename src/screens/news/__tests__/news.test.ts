import type { Notice } from '@keelway/domain/notice';
import { MS_PER_DAY } from '@keelway/domain/time';

import { listNewsItems } from '../newsItems';
import { createRouteProximityTest } from '../routeProximity';

const NOW_MS = Date.parse('2027-06-01T12:00:00Z');

function listItems(ageDays: number[]) {
  return listNewsItems(
    ageDays.map(days => ({ publishedAt: new Date(NOW_MS - days * MS_PER_DAY).toISOString() }) as Notice),
    NOW_MS,
  );
}

test('a cached notice is hidden once it is older than 30 days', () => {
  expect(listItems([30, 30.01])).toHaveLength(1);
});

test('notices are grouped into this week and earlier', () => {
  expect(listItems([0, 6, 8])).toMatchObject([
    { section: 'thisWeek', isFirstInSection: true, isLastInSection: false },
    { section: 'thisWeek', isFirstInSection: false, isLastInSection: true },
    { section: 'earlier', isFirstInSection: true, isLastInSection: true },
  ]);
});

test.each([
  [54.0008, true],
  [54.001, false],
])('a notice at latitude %d being on a route along 54° is %s', (lat, isExpectedOnRoute) => {
  const isOnRoute = createRouteProximityTest(
    Array.from({ length: 300 }, (_, index) => ({ lat: 54, lon: index / 100 })),
  );

  expect(isOnRoute({ positions: [{ lat, lon: 1.275 }] } as Notice)).toBe(isExpectedOnRoute);
});
