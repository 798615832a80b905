import { fitCamera } from '../mapCamera';

const BOUNDS = { west: 0, south: -1, east: 45, north: 1 };

test('an eighth of the world fits 256 points at zoom 3', () => {
  expect(fitCamera(BOUNDS, { width: 256, height: 400 })).toMatchObject({
    zoom: 3,
    center: { lat: expect.closeTo(0), lon: 22.5 },
  });
});

test('a bottom margin moves the camera south', () => {
  expect(fitCamera(BOUNDS, { width: 256, height: 400 }, { top: 0, bottom: 100 }).center.lat).toBeCloseTo(-8.75, 1);
});

test('a single point is fitted at the closest zoom', () => {
  expect(fitCamera({ west: 10, south: 54, east: 10, north: 54 }, { width: 300, height: 300 }).zoom).toBe(16);
});
