import { aisEndpoint, getAisFreshness } from '..';

test.each([
  [180, 'fresh'],
  [181, 'stale'],
  [600, 'stale'],
  [601, 'expired'],
])('a report that is %d s old is %s', (ageSec, expectedFreshness) => {
  expect(getAisFreshness({ receivedAt: '1970-01-01T00:00:00Z' }, ageSec * 1000)).toBe(expectedFreshness);
});

test('bounds wider than two degrees are refused', () => {
  const request = { bounds: { west: 8, south: 54, east: 10.1, north: 55 } };

  expect(aisEndpoint.requestSchema.safeParse(request).error?.message).toContain('at most 2 degrees');
});
