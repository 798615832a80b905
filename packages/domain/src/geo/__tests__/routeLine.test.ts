import { encodePolyline, getRouteLine } from '..';

const createLine = (lon: number) => [54, 55].map(lat => ({ lat, lon }));

test('the same geometry is decoded once', () => {
  expect(getRouteLine(encodePolyline(createLine(10)))).toBe(getRouteLine(encodePolyline(createLine(10))));
});

test('another geometry does not get the cached line', () => {
  getRouteLine(encodePolyline(createLine(10)));

  expect(getRouteLine(encodePolyline(createLine(11))).points).toEqual(createLine(11));
});
