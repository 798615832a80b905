import { getBounds } from '@keelway/domain/geo';
import { projectToGrid } from '@keelway/router/format/mesh';

import { listWaterPolygons } from '../waterPolygons';

const BOUNDS = { west: 10, south: 54, east: 10.3, north: 54.3 };

/** A mesh with two triangles for each cell of 0.1°, given by its column and row from the corner of BOUNDS. */
function createMesh(cells: number[][]) {
  const getCorner = (column, row) => {
    const { x, y } = projectToGrid({ lat: 54 + row / 10, lon: 10 + column / 10 });
    return { x: Math.round(x), y: Math.round(y) };
  };
  const triangles = cells.flatMap(([column, row]) => [
    [getCorner(column, row), getCorner(column + 1, row), getCorner(column + 1, row + 1)],
    [getCorner(column, row), getCorner(column + 1, row + 1), getCorner(column, row + 1)],
  ]);
  return { findTriangles: () => [...triangles.keys()], getCorners: triangle => triangles[triangle] };
}

it('merges the water around an island into one polygon with a hole', () => {
  const cells = [0, 1, 2].flatMap(column => [0, 1, 2].map(row => [column, row]));
  const mesh = createMesh(cells.filter(([column, row]) => column !== 1 || row !== 1));
  expect(listWaterPolygons(mesh, BOUNDS).map(rings => rings.length)).toEqual([2]);
});

it('cuts the water at the bounds', () => {
  const [[outerRing]] = listWaterPolygons(
    createMesh([
      [2, 0],
      [3, 0],
    ]),
    BOUNDS,
  );
  expect(getBounds(outerRing).east).toBeCloseTo(BOUNDS.east, 5);
});
