import { findFirstIndex, sliceByDistance } from '..';

test.each([
  [0, 0],
  [2, 1],
  [3, 3],
  [9, 4],
])('the first of 1, 2, 2, 5 that is at least %d has index %d', (minValue, expectedIndex) => {
  expect(findFirstIndex([1, 2, 2, 5], value => value >= minValue)).toBe(expectedIndex);
});

test('a slice includes its start and excludes its end', () => {
  const items = [1, 2, 3, 4].map(distanceKm => ({ distanceKm }));

  expect(sliceByDistance(items, 2, 4)).toEqual([{ distanceKm: 2 }, { distanceKm: 3 }]);
});
