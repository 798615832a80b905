import type { Point } from 'geojson';

import { convertToLatLng, convertToPoint, getAreaRings, listPaths } from '../geometry/positions';
import { type ChainIndex, ON_LINE_RADIUS_M } from '../graph/ChainIndex';
import { ChainItems } from '../graph/ChainItems';
import {
  type Chain,
  type ChainLocation,
  type ChainRange,
  getDeflectionDeg,
  getLocationPoint,
  getRangeDistanceM,
  listCoincidentLocations,
  OFFSET_TOLERANCE_M,
} from '../graph/chains';
import type { SimpleGeometry } from '../input/sourceFeature';

function isInRange(ranges: ChainItems<ChainRange>, { chain, offsetM }: ChainLocation): boolean {
  return ranges.getItems(chain).some(range => getRangeDistanceM(range, offsetM) <= OFFSET_TOLERANCE_M);
}

function locateBarrier(index: ChainIndex, geometry: SimpleGeometry): ChainLocation[] {
  const paths = listPaths(geometry);
  const crossings = index.findCrossings(paths);
  const touches = paths
    .flat()
    .flatMap(position => index.findNearest(convertToLatLng(position), ON_LINE_RADIUS_M) ?? [])
    .filter(touch => !crossings.some(crossing => crossing.chain === touch.chain));
  return [...crossings, ...touches];
}

/** Returns the ways through a dam area that lead through a lock, whose chamber may be shorter than the dam is wide. */
function findLockPassages(
  index: ChainIndex,
  geometry: SimpleGeometry,
  lockRanges: ChainItems<ChainRange>,
): ChainItems<ChainRange> {
  const rings = getAreaRings(geometry);
  const ranges = rings ? index.findRangesInside(rings) : [];
  return new ChainItems(
    ranges.filter(range =>
      lockRanges.getItems(range.chain).some(lock => lock.startM < range.endM && lock.endM > range.startM),
    ),
  );
}

/**
 * Returns the chains to cut at one location. At a junction with a lock, the chain that continues the lock most
 * directly stays connected to it; the others are cut, so that no path leads over the barrier.
 */
function selectCuts(location: ChainLocation, isInLock: (location: ChainLocation) => boolean): ChainLocation[] {
  const locations = listCoincidentLocations(location);
  const lockEnd = locations.find(isInLock);
  if (lockEnd === undefined) {
    return locations;
  }
  return locations
    .filter(end => !isInLock(end))
    .sort((first, second) => getDeflectionDeg(lockEnd, first) - getDeflectionDeg(lockEnd, second))
    .slice(1);
}

/** Returns, for each weir, dam or waterfall, where it cuts the chains. None cuts within `lockRanges`. */
export function findCuts(index: ChainIndex, barriers: SimpleGeometry[], lockRanges: ChainRange[]): ChainLocation[][] {
  const locks = new ChainItems(lockRanges);
  return barriers.map(geometry => {
    const passages = findLockPassages(index, geometry, locks);
    const isInLock = (location: ChainLocation): boolean => isInRange(locks, location) || isInRange(passages, location);
    return locateBarrier(index, geometry).flatMap(location => selectCuts(location, isInLock));
  });
}

export function listCulvertEnds(chains: readonly Chain[]): Point[] {
  return chains.flatMap(chain =>
    chain.stretches
      .filter(stretch => stretch.attributes.isBarrier)
      .flatMap(({ startM, endM }) => [startM, endM])
      .map(offsetM => convertToPoint(getLocationPoint({ chain, offsetM }))),
  );
}
