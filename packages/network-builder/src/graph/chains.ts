import { findEdgeIndex, getBearingDeg, getPointAtDistance, getTurnAngleDeg, type LatLng } from '@keelway/domain/geo';

import { getFlatPoint } from '../geometry/flatCoordinates';
import type { LineAttributes } from '../tags/lineTags';

/** Two offsets on a chain that differ by no more than this are the same position. */
export const OFFSET_TOLERANCE_M = 0.5;

/** A part of a chain with uniform attributes, which are relative to the chain's direction. */
export interface Stretch {
  startM: number;
  endM: number;
  attributes: LineAttributes;
}

/** A line between two junctions or dead ends. Structures and barriers are located by their offset along it. */
export interface Chain {
  /** lon, lat, lon, lat and so on. */
  coordinates: Float64Array;
  /** The distance along the chain to each point. */
  offsetsM: Float64Array;
  lengthM: number;
  /** In order, and covering the whole chain. */
  stretches: Stretch[];
  start: Junction;
  end: Junction;
}

export interface ChainLocation {
  chain: Chain;
  offsetM: number;
}

export interface ChainRange {
  chain: Chain;
  startM: number;
  endM: number;
}

/** A vertex at which chains end. A dead end has one chain end. */
export interface Junction {
  chainEnds: ChainLocation[];
}

/** Returns the junction that `location` is on; null inside a chain. */
export function getJunction({ chain, offsetM }: ChainLocation): Junction | null {
  if (Math.min(offsetM, chain.lengthM - offsetM) > OFFSET_TOLERANCE_M) {
    return null;
  }
  return offsetM < chain.lengthM / 2 ? chain.start : chain.end;
}

/** Returns whether `location` is on a junction that is not a dead end. */
export function isOnBranch(location: ChainLocation): boolean {
  return (getJunction(location)?.chainEnds.length ?? 0) > 1;
}

/** Returns the same position on every chain that has it. */
export function listCoincidentLocations(location: ChainLocation): ChainLocation[] {
  return getJunction(location)?.chainEnds ?? [location];
}

export function getLocationPoint({ chain, offsetM }: ChainLocation): LatLng {
  const segment = findEdgeIndex(chain.offsetsM, offsetM);
  const ends = [getFlatPoint(chain.coordinates, segment), getFlatPoint(chain.coordinates, segment + 1)];
  return getPointAtDistance(ends, chain.offsetsM.subarray(segment, segment + 2), offsetM);
}

export function getRangeMiddle({ chain, startM, endM }: ChainRange): ChainLocation {
  return { chain, offsetM: (startM + endM) / 2 };
}

export function createRangeAround({ chain, offsetM }: ChainLocation, radiusM: number): ChainRange {
  return { chain, startM: Math.max(0, offsetM - radiusM), endM: Math.min(chain.lengthM, offsetM + radiusM) };
}

/** Returns the distance along the chain from a range to `offsetM`; 0 inside the range. */
export function getRangeDistanceM({ startM, endM }: Pick<ChainRange, 'startM' | 'endM'>, offsetM: number): number {
  return Math.max(0, startM - offsetM, offsetM - endM);
}

export function getAttributesAt({ chain, offsetM }: ChainLocation): LineAttributes {
  return (chain.stretches.findLast(stretch => stretch.startM <= offsetM) ?? chain.stretches[0]).attributes;
}

/** Returns the bearing at which a chain leaves the junction at `chainEnd`. */
function getOutwardBearingDeg({ chain: { coordinates, offsetsM }, offsetM }: ChainLocation): number {
  const [from, to] = offsetM === 0 ? [0, 1] : [offsetsM.length - 1, offsetsM.length - 2];
  return getBearingDeg(getFlatPoint(coordinates, from), getFlatPoint(coordinates, to));
}

/** Returns the change of course, from 0 to 180 degrees, between two chain ends of one junction. */
export function getDeflectionDeg(first: ChainLocation, second: ChainLocation): number {
  return 180 - Math.abs(getTurnAngleDeg(getOutwardBearingDeg(first), getOutwardBearingDeg(second)));
}
