import { getBounds, getDestinationPoint, isWithinBounds, padBounds } from '..';

test.each([0, 45, 90, 180, 270])(
  'padded bounds contain the point at the padding distance on bearing %d',
  bearingDeg => {
    const origin = { lat: 60, lon: 10 };

    const bounds = padBounds(getBounds([origin]), 50_000);

    expect(isWithinBounds(getDestinationPoint(origin, bearingDeg, 49_999), bounds)).toBe(true);
  },
);

test('padded bounds stay within valid coordinates', () => {
  expect(padBounds({ west: -180, south: -90, east: 180, north: 90 }, 1000)).toEqual({
    west: -180,
    south: -90,
    east: 180,
    north: 90,
  });
});
