import {
  getBearingDeg,
  getCumulativeDistancesM,
  getPointAtDistance,
  getTurnAngleDeg,
  type LatLng,
} from '@keelway/domain/geo';

import type { LineAttributes } from '../tags/lineTags';
import type { SegmentGraph } from './SegmentGraph';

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
  points: LatLng[];
  /** The distance along the chain to each of `points`. */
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
  return getPointAtDistance(chain.points, chain.offsetsM, offsetM);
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

/** Returns the change of course, from 0 to 180 degrees, between two chain ends of one junction. */
export function getDeflectionDeg(first: ChainLocation, second: ChainLocation): number {
  const [firstBearingDeg, secondBearingDeg] = [first, second].map(({ chain: { points }, offsetM }) =>
    offsetM === 0
      ? getBearingDeg(points[0], points[1])
      : getBearingDeg(points[points.length - 1], points[points.length - 2]),
  );
  return 180 - Math.abs(getTurnAngleDeg(firstBearingDeg, secondBearingDeg));
}

function listStretches(graph: SegmentGraph, arcs: number[], offsetsM: Float64Array): Stretch[] {
  const stretches: Stretch[] = [];
  arcs.forEach((arc, index) => {
    const attributes = graph.getArcAttributes(arc);
    const previous = stretches.at(-1);
    if (previous?.attributes === attributes) {
      previous.endM = offsetsM[index + 1];
    } else {
      stretches.push({ startM: offsetsM[index], endM: offsetsM[index + 1], attributes });
    }
  });
  return stretches;
}

/** Joins the segments into chains through every vertex that has exactly two. */
export function buildChains(graph: SegmentGraph): Chain[] {
  const arcCount = 2 * graph.segmentCount;
  const degrees = new Uint32Array(graph.vertices.size);
  // At a vertex of degree 2, the sum of its outgoing arcs minus one of them is the other.
  const arcSums = new Uint32Array(graph.vertices.size);
  for (let arc = 0; arc < arcCount; arc += 1) {
    degrees[graph.getArcTail(arc)] += 1;
    arcSums[graph.getArcTail(arc)] += arc;
  }

  const isSegmentUsed = new Uint8Array(graph.segmentCount);
  const junctionsByVertex = new Map<number, Junction>();
  const chains: Chain[] = [];

  function getVertexJunction(vertex: number): Junction {
    const junction = junctionsByVertex.get(vertex) ?? { chainEnds: [] };
    junctionsByVertex.set(vertex, junction);
    return junction;
  }

  function addChain(firstArc: number): void {
    const startVertex = graph.getArcTail(firstArc);
    const arcs = [firstArc];
    let endVertex = graph.getArcTail(firstArc ^ 1);
    while (degrees[endVertex] === 2 && endVertex !== startVertex) {
      const arc = arcSums[endVertex] - (arcs[arcs.length - 1] ^ 1);
      arcs.push(arc);
      endVertex = graph.getArcTail(arc ^ 1);
    }
    arcs.forEach(arc => (isSegmentUsed[arc >> 1] = 1));
    const points = [
      ...arcs.map(arc => graph.vertices.getPoint(graph.getArcTail(arc))),
      graph.vertices.getPoint(endVertex),
    ];
    const offsetsM = getCumulativeDistancesM(points);
    const chain = {
      points,
      offsetsM,
      lengthM: offsetsM[arcs.length],
      stretches: listStretches(graph, arcs, offsetsM),
      start: getVertexJunction(startVertex),
      end: getVertexJunction(endVertex),
    };
    chain.start.chainEnds.push({ chain, offsetM: 0 });
    chain.end.chainEnds.push({ chain, offsetM: chain.lengthM });
    chains.push(chain);
  }

  for (let arc = 0; arc < arcCount; arc += 1) {
    if (!isSegmentUsed[arc >> 1] && degrees[graph.getArcTail(arc)] !== 2) {
      addChain(arc);
    }
  }
  // The remaining segments form rings that have no junction.
  for (let segment = 0; segment < graph.segmentCount; segment += 1) {
    if (!isSegmentUsed[segment]) {
      addChain(2 * segment);
    }
  }
  return chains;
}
