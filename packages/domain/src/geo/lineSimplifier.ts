import type { Bounds, LatLng } from './coordinates';
import { type MercatorPoint, projectToMercator, TILE_SIZE } from './mercator';

const TOLERANCE_POINTS = 0.6;
/** Outside the viewport, which shows only during a gesture, a chord may deviate by this share of its distance to it. */
const OUTSIDE_TOLERANCE_RATIO = 0.02;
/** A longer chord is split in half: splitting a meander at its farthest vertex would take quadratic time. */
const MAX_UNBALANCED_SPAN = 256;

/** A node of the Douglas-Peucker tree: the straight line between two vertices. */
interface Chord {
  startIndex: number;
  endIndex: number;
  splitIndex: number;
  /** No vertex between the ends is farther than this from the chord. */
  deviation: number;
  /** The chords before and after `splitIndex`; null until they are needed. */
  halves: { first: Chord; second: Chord } | null;
}

/** Typed arrays, because collecting an object for each vertex of a long line costs more than simplifying it. */
interface MercatorPoints {
  xs: Float64Array;
  ys: Float64Array;
}

interface LineSimplifier {
  /** Returns at most `maxCount` ascending vertex indexes, exact to the pixel within `bounds` where the count allows. */
  selectIndexes(bounds: Bounds, zoom: number, maxCount: number): number[];
}

function projectLine(line: readonly LatLng[]): MercatorPoints {
  const xs = new Float64Array(line.length);
  const ys = new Float64Array(line.length);
  line.forEach((position, index) => {
    const { x, y } = projectToMercator(position);
    xs[index] = x;
    ys[index] = y;
  });
  return { xs, ys };
}

/** Returns the chord, to be split at its farthest vertex from `firstIndex` to `lastIndex`. */
function measureChord(
  { xs, ys }: MercatorPoints,
  startIndex: number,
  endIndex: number,
  firstIndex: number,
  lastIndex: number,
): Chord {
  const startX = xs[startIndex];
  const startY = ys[startIndex];
  const chordX = xs[endIndex] - startX;
  const chordY = ys[endIndex] - startY;
  const squaredLength = chordX * chordX + chordY * chordY || 1;
  let splitIndex = firstIndex;
  let maxSquaredDistance = 0;
  for (let index = firstIndex; index <= lastIndex; index += 1) {
    let offsetX = xs[index] - startX;
    let offsetY = ys[index] - startY;
    const fraction = (offsetX * chordX + offsetY * chordY) / squaredLength;
    if (fraction >= 1) {
      offsetX -= chordX;
      offsetY -= chordY;
    } else if (fraction > 0) {
      offsetX -= fraction * chordX;
      offsetY -= fraction * chordY;
    }
    const squaredDistance = offsetX * offsetX + offsetY * offsetY;
    if (squaredDistance > maxSquaredDistance) {
      maxSquaredDistance = squaredDistance;
      splitIndex = index;
    }
  }
  return { startIndex, endIndex, splitIndex, deviation: Math.sqrt(maxSquaredDistance), halves: null };
}

function createChord(points: MercatorPoints, startIndex: number, endIndex: number): Chord {
  if (endIndex - startIndex <= MAX_UNBALANCED_SPAN) {
    return measureChord(points, startIndex, endIndex, startIndex + 1, endIndex - 1);
  }
  // A vertex is no farther from the chord than from its half, plus the middle vertex's distance. With that bound, each
  // vertex is read once instead of once for each level of the tree.
  const middleIndex = Math.floor((startIndex + endIndex) / 2);
  const chord = measureChord(points, startIndex, endIndex, middleIndex, middleIndex);
  const { first, second } = getHalves(points, chord);
  chord.deviation += Math.max(first.deviation, second.deviation);
  return chord;
}

function getHalves(points: MercatorPoints, chord: Chord): { first: Chord; second: Chord } {
  chord.halves ??= {
    first: createChord(points, chord.startIndex, chord.splitIndex),
    second: createChord(points, chord.splitIndex, chord.endIndex),
  };
  return chord.halves;
}

/**
 * Simplifies a line for a viewport. The tolerance grows with a chord's distance from the viewport, so a shortcut
 * between two distant vertices is never drawn across the view. Chords are cached between viewports.
 */
export function createLineSimplifier(line: readonly LatLng[]): LineSimplifier {
  const points = projectLine(line);
  const rootChord = createChord(points, 0, line.length - 1);

  /** Stops as soon as it has more than `maxCount` indexes. */
  function collectIndexes(min: MercatorPoint, max: MercatorPoint, tolerance: number, maxCount: number): number[] {
    function getViewportDistance({ startIndex, endIndex }: Chord): number {
      const { xs, ys } = points;
      return Math.max(
        0,
        Math.min(xs[startIndex], xs[endIndex]) - max.x,
        min.x - Math.max(xs[startIndex], xs[endIndex]),
        Math.min(ys[startIndex], ys[endIndex]) - max.y,
        min.y - Math.max(ys[startIndex], ys[endIndex]),
      );
    }

    const indexes = [0];
    const pendingChords = [rootChord];
    for (let chord = pendingChords.pop(); chord && indexes.length <= maxCount; chord = pendingChords.pop()) {
      const excess = chord.deviation - tolerance;
      if (excess > 0 && excess > getViewportDistance(chord) * OUTSIDE_TOLERANCE_RATIO) {
        const { first, second } = getHalves(points, chord);
        pendingChords.push(second, first);
      } else {
        indexes.push(chord.endIndex);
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
