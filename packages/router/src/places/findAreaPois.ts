import { ApiError } from '@keelway/domain/api';
import { type Bounds, TILE_SIZE } from '@keelway/domain/geo';
import { selectTightestLimits } from '@keelway/domain/navigability';
import { type AreaPois, MAX_AREA_SIZE_POINTS, type PoiType, UNCLUSTERED_ZOOM } from '@keelway/domain/places';

import { GRID_SIZE, projectBoundsToGrid, unprojectFromGrid } from '../format/places/grid';
import type { Places } from './Places';

/** POIs in one square of this side, in points, form a cluster. The squares are aligned with the map's tiles. */
const CELL_SIZE_POINTS = 64;
/** Below this zoom a cluster spans kilometres: nearly each would hold an obstacle, and its POIs are too many to read. */
const MIN_LIMITS_ZOOM = 11;

interface AreaQuery {
  bounds: Bounds;
  zoom: number;
  types: readonly PoiType[];
}

interface Cell {
  id: string;
  firstEntry: number;
  poiCount: number;
  sumX: number;
  sumY: number;
  /** The POIs whose limits the cluster reports. */
  limitEntries: number[];
}

/** Returns the POIs in `bounds`, clustered for display at `zoom`. The east and south edges are exclusive. */
export function findAreaPois(places: Places, { bounds, zoom, types }: AreaQuery): AreaPois {
  const [minX, minY, endX, endY] = projectBoundsToGrid(bounds);
  const unitsPerPoint = GRID_SIZE / (TILE_SIZE * 2 ** zoom);
  const sizePoints = Math.round(Math.max(endX - minX, endY - minY) / unitsPerPoint);
  if (sizePoints > MAX_AREA_SIZE_POINTS) {
    throw new ApiError(
      'INVALID_REQUEST',
      `bounds span ${sizePoints} points at zoom ${zoom}; the limit is ${MAX_AREA_SIZE_POINTS}`,
    );
  }

  const hasType = places.createTypeFilter(types);
  if (zoom >= UNCLUSTERED_ZOOM) {
    const entries = places.poiIndex?.search(minX, minY, endX - 1, endY - 1, hasType) ?? [];
    return { pois: entries.map(entry => places.getPoi(entry)), clusters: [] };
  }

  const hasLimits = places.createTypeFilter(zoom >= MIN_LIMITS_ZOOM ? ['bridge', 'lock'] : []);
  const cellSize = CELL_SIZE_POINTS * unitsPerPoint;
  const firstColumn = Math.floor(minX / cellSize);
  const firstRow = Math.floor(minY / cellSize);
  const columnCount = Math.floor(endX / cellSize) - firstColumn + 1;
  const rowCount = Math.floor(endY / cellSize) - firstRow + 1;
  const cellGrid = new Array<Cell | undefined>(columnCount * rowCount);
  places.poiIndex?.search(minX, minY, endX - 1, endY - 1, (entry, x, y) => {
    if (!hasType(entry)) {
      return;
    }
    const column = Math.floor(x / cellSize);
    const row = Math.floor(y / cellSize);
    const cellIndex = (row - firstRow) * columnCount + column - firstColumn;
    const cell = (cellGrid[cellIndex] ??= {
      id: `${zoom}/${column}/${row}`,
      firstEntry: entry,
      poiCount: 0,
      sumX: 0,
      sumY: 0,
      limitEntries: [],
    });
    cell.poiCount += 1;
    cell.sumX += x;
    cell.sumY += y;
    if (hasLimits(entry)) {
      cell.limitEntries.push(entry);
    }
  });

  const cells = cellGrid.filter(cell => cell !== undefined);
  return {
    pois: cells.filter(cell => cell.poiCount === 1).map(cell => places.getPoi(cell.firstEntry)),
    clusters: cells
      .filter(cell => cell.poiCount > 1)
      .map(({ id, poiCount, sumX, sumY, limitEntries }) => ({
        id,
        poiCount,
        ...unprojectFromGrid(sumX / poiCount, sumY / poiCount),
        ...(limitEntries.length > 0 && {
          tightestLimits: selectTightestLimits(limitEntries.flatMap(entry => places.getPoi(entry).limits ?? [])),
        }),
      })),
  };
}
