import type { GridPoint } from '@keelway/router/format';
import type { Position } from 'geojson';

import type { ChainIndex } from '../graph/ChainIndex';
import { getRingAreaM2, getRingPerimeterM } from './shapes';

/** A line through the middle of a round lake has a ratio of 1.27. */
const MIN_LENGTH_PER_WIDTH = 1.5;
/** A river's two banks and ends. A longer shore has arms or bays that the line does not serve. */
const MAX_PERIMETER_PER_LENGTH = 4;

/** Returns the length of the river and canal lines inside the polygon `rings`. */
function measureChannelsM(index: ChainIndex, rings: Position[][]): number {
  return index
    .findRangesInside(rings)
    .flatMap(({ chain, startM, endM }) =>
      chain.stretches
        .filter(stretch => stretch.attributes.isChannel)
        .map(stretch => Math.max(0, Math.min(endM, stretch.endM) - Math.max(startM, stretch.startM))),
    )
    .reduce((sum, lengthM) => sum + lengthM, 0);
}

/**
 * Returns whether a water area is the surface of the river or canal in it: an elongated area along that line.
 * `shore` is the outer ring of `rings` on the grid.
 */
export function isRiverArea(index: ChainIndex, rings: Position[][], shore: GridPoint[]): boolean {
  const lengthM = measureChannelsM(index, rings);
  const widthM = getRingAreaM2(shore) / lengthM;
  return lengthM >= MIN_LENGTH_PER_WIDTH * widthM && getRingPerimeterM(shore) <= MAX_PERIMETER_PER_LENGTH * lengthM;
}
