import { createLineSimplifier, getBounds } from '..';

const meander = Array.from({ length: 20_000 }, (_, index) => ({
  lat: 45 + index / 2000,
  lon: 8 + Math.sin(index / 9) / 50,
}));

test('a straight line keeps only its ends', () => {
  const line = [0, 1, 2, 3].map(lat => ({ lat, lon: 5 }));
  expect(createLineSimplifier(line).selectIndexes(getBounds(line), 10, 100)).toEqual([0, 3]);
});

test('one bend in a long straight line is kept', () => {
  const line = Array.from({ length: 5000 }, (_, index) => ({ lat: index / 1000, lon: index === 1234 ? 5.01 : 5 }));
  expect(createLineSimplifier(line).selectIndexes(getBounds(line), 10, 100)).toContain(1234);
});

test('a closed loop keeps its corners', () => {
  const loop = [
    [0, 0],
    [0, 1],
    [1, 1],
    [0, 0],
  ].map(([lat, lon]) => ({ lat, lon }));
  expect(createLineSimplifier(loop).selectIndexes(getBounds(loop), 10, 100)).toEqual([0, 1, 2, 3]);
});

test.each([3, 8, 12, 18])('the count stays within the limit at zoom %d', zoom => {
  expect(createLineSimplifier(meander).selectIndexes(getBounds(meander), zoom, 500).length).toBeLessThanOrEqual(500);
});

test('every bend in a close view is kept', () => {
  const indexes = createLineSimplifier(meander).selectIndexes(getBounds(meander.slice(9000, 9040)), 17, 750);
  expect(indexes.filter(index => index >= 9000 && index < 9040).length).toBeGreaterThan(35);
});

test('no shortcut is drawn across a view that the line goes round', () => {
  const detour = [
    [0, -1],
    [0.01, -0.5],
    [0.01, 0.5],
    [0, 1],
  ].map(([lat, lon]) => ({ lat, lon }));
  const view = { west: -0.001, south: -0.001, east: 0.001, north: 0.001 };
  expect(createLineSimplifier(detour).selectIndexes(view, 18, 100)).toEqual([0, 1, 2, 3]);
});
