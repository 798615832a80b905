import type { Bounds, LatLng } from './coordinates';
import { type MercatorPoint, projectToMercator, TILE_SIZE } from './mercator';

const TOLERANCE_POINTS = 0.6;
/** Outside the viewport, which shows only during a gesture, a chord may deviate by this share of its distance to it. */
const OUTSIDE_TOLERANCE_RATIO = 0.02;
/** A longer chord is split in half: splitting a meander at its farthest vertex would take quadratic time. */
const MAX_UNBALANCED_SPAN = 256;

/** A node of the Douglas-Peucker tree: where to split a chord, and how far the line deviates from it. */
interface Split {
  index: number;
  deviation: number;
}

export interface LineSimplifier {
  /** Returns at most `maxCount` ascending vertex indexes, exact to the pixel within `bounds` where the count allows. */
  selectIndexes(bounds: Bounds, zoom: number, maxCount: number): number[];
}

function findSplit(points: readonly MercatorPoint[], startIndex: number, endIndex: number): Split {
  const start = points[startIndex];
  const chordX = points[endIndex].x - start.x;
  const chordY = points[endIndex].y - start.y;
  const squaredLength = chordX * chordX + chordY * chordY || 1;
  let index = startIndex + 1;
  let maxSquaredDistance = 0;
  for (let candidate = startIndex + 1; candidate < endIndex; candidate += 1) {
    const x = points[candidate].x - start.x;
    const y = points[candidate].y - start.y;
    const fraction = Math.max(0, Math.min(1, (x * chordX + y * chordY) / squaredLength));
    const offsetX = x - fraction * chordX;
    const offsetY = y - fraction * chordY;
    const squaredDistance = offsetX * offsetX + offsetY * offsetY;
    if (squaredDistance > maxSquaredDistance) {
      maxSquaredDistance = squaredDistance;
      index = candidate;
    }
  }
  const isLong = endIndex - startIndex > MAX_UNBALANCED_SPAN;
  return { index: isLong ? Math.floor((startIndex + endIndex) / 2) : index, deviation: Math.sqrt(maxSquaredDistance) };
}

/**
 * Simplifies a line for a viewport. The tolerance grows with a chord's distance from the viewport, so a shortcut
 * between two distant vertices is never drawn across the view. Splits are cached between viewports.
 */
export function createLineSimplifier(line: readonly LatLng[]): LineSimplifier {
  const points = line.map(projectToMercator);
  const splitByChord = new Map<number, Split>();

  function getSplit(startIndex: number, endIndex: number): Split {
    const key = startIndex * points.length + endIndex;
    const split = splitByChord.get(key) ?? findSplit(points, startIndex, endIndex);
    splitByChord.set(key, split);
    return split;
  }

  /** Stops as soon as it has more than `maxCount` indexes. */
  function collectIndexes(min: MercatorPoint, max: MercatorPoint, tolerance: number, maxCount: number): number[] {
    const indexes = [0];
    const pendingEndIndexes = [points.length - 1];
    while (pendingEndIndexes.length > 0 && indexes.length <= maxCount) {
      const startIndex = indexes[indexes.length - 1];
      const endIndex = pendingEndIndexes[pendingEndIndexes.length - 1];
      const { index, deviation } = getSplit(startIndex, endIndex);
      const start = points[startIndex];
      const end = points[endIndex];
      const viewportDistance = Math.max(
        0,
        Math.min(start.x, end.x) - max.x,
        min.x - Math.max(start.x, end.x),
        Math.min(start.y, end.y) - max.y,
        min.y - Math.max(start.y, end.y),
      );
      if (deviation > tolerance + viewportDistance * OUTSIDE_TOLERANCE_RATIO) {
        pendingEndIndexes.push(index);
      } else {
        indexes.push(endIndex);
        pendingEndIndexes.pop();
      }
    }
    return indexes;
  }

  return {
    selectIndexes(bounds, zoom, maxCount) {
      const min = projectToMercator({ lat: bounds.north, lon: bounds.west });
      const max = projectToMercator({ lat: bounds.south, lon: bounds.east });
      for (let tolerance = TOLERANCE_POINTS / (TILE_SIZE * 2 ** zoom); ; tolerance *= 1.5) {
        const indexes = collectIndexes(min, max, tolerance, maxCount);
        if (indexes.length <= maxCount) {
          return indexes;
        }
      }
    },
  };
}
