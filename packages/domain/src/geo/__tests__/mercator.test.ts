import { getTileBounds, isWithinBounds, listTiles, projectToMercator, unprojectFromMercator } from '..';

const KIEL = { lat: 54.3233, lon: 10.1394 };

describe('Web Mercator', () => {
  it('returns a projected position unchanged', () => {
    expect(unprojectFromMercator(projectToMercator(KIEL))).toEqual({
      lat: expect.closeTo(KIEL.lat, 9),
      lon: expect.closeTo(KIEL.lon, 9),
    });
  });

  it('clamps the poles to the edge of the world', () => {
    expect(projectToMercator({ lat: 90, lon: 0 }).y).toBeCloseTo(0, 9);
  });

  it('finds the tile that contains a position', () => {
    const tiles = listTiles({ west: KIEL.lon, east: KIEL.lon, south: KIEL.lat, north: KIEL.lat }, 10);

    expect(tiles).toEqual([{ zoom: 10, x: 540, y: 327 }]);
    expect(isWithinBounds(KIEL, getTileBounds(tiles[0]))).toBe(true);
  });

  it('lists no tile outside the world', () => {
    expect(listTiles({ west: -180, south: -90, east: 180, north: 90 }, 1)).toHaveLength(4);
  });
});
