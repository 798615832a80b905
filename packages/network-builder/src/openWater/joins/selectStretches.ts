import { DisjointSets, type WaterwayModel } from '@keelway/router/format';

import type { BoxIndex } from '../BoxIndex';
import type { GridLine, Stretch } from '../GridLine';
import type { Site, WaterEdge } from '../waterEdges';

/** Connected lines with this much length on the water are part of the open water, whatever lies at their ends. */
const MIN_OPEN_REACH_M = 30_000;
/** A shorter reach faces the open water only if it ends there. */
const MIN_FACING_REACH_M = 5000;
const NODE_TOLERANCE_M = 0.5;
/** A line that ends this close to a dam ends at that dam. */
const DAM_RADIUS_M = 30;
const NEVER_SELECTED = -1;

/** A part of an edge that lies on open water and passes no structure that open water could bypass. */
export interface WaterStretch extends Stretch {
  edge: WaterEdge;
  /** The stretch of `edge` that it is cut from. */
  source: Stretch;
  /** The nodes at its ends, where these are ends of the edge. */
  nodes: { node: number; offsetM: number }[];
}

/** A set of stretches that connect through their nodes. */
interface Reach {
  lengthM: number;
  endsInWater: boolean;
  endsAtDam: boolean;
}

/** The obstacles that open water leads around. */
interface OpenObstacles {
  sites: readonly Site[];
  dams: BoxIndex<GridLine>;
  /** Pairs of the edges' own stretches that have a lock between them. */
  lockBypasses: readonly [Stretch, Stretch][];
}

/** Cuts the water stretches of `edge` at `cutsM`; each inner array is one uncut stretch. */
function cutStretches(graph: WaterwayModel, edge: WaterEdge, cutsM: readonly number[]): WaterStretch[][] {
  const { fromNode, toNode } = graph.edges[edge.edgeIndex];
  return edge.stretches.map(source => {
    const { startM, endM } = source;
    const innerCutsM = cutsM.filter(cutM => cutM >= startM - NODE_TOLERANCE_M && cutM <= endM + NODE_TOLERANCE_M);
    const limitsM = [startM, ...innerCutsM.sort((first, second) => first - second), endM];
    const parts = limitsM
      .slice(1)
      .map((limitM, index): WaterStretch => ({ edge, source, startM: limitsM[index], endM: limitM, nodes: [] }));
    if (startM <= NODE_TOLERANCE_M) {
      parts[0].nodes.push({ node: fromNode, offsetM: 0 });
    }
    if (endM >= edge.line.lengthM - NODE_TOLERANCE_M) {
      parts[parts.length - 1].nodes.push({ node: toNode, offsetM: edge.line.lengthM });
    }
    return parts;
  });
}

/** Numbers the reaches, and the runs: the sets of reaches that connect through the obstacles between them. */
function groupStretches(chains: readonly WaterStretch[][]): { reaches: DisjointSets; runs: DisjointSets } {
  const stretchCount = chains.reduce((count, chain) => count + chain.length, 0);
  const reaches = new DisjointSets(stretchCount);
  const runs = new DisjointSets(stretchCount);
  const stretchesByNode = new Map<number, number>();
  let index = 0;
  for (const chain of chains) {
    const firstIndex = index;
    for (const { nodes } of chain) {
      runs.mergeSets(index, firstIndex);
      for (const { node } of nodes) {
        reaches.mergeSets(index, stretchesByNode.get(node) ?? index);
        runs.mergeSets(index, stretchesByNode.get(node) ?? index);
        stretchesByNode.set(node, index);
      }
      index += 1;
    }
  }
  return { reaches, runs };
}

/** A reach that ends in the water faces the open water; one that leads back to the shore lies behind the obstacle. */
function rankReach({ lengthM, endsInWater, endsAtDam }: Reach): number {
  if (lengthM >= MIN_OPEN_REACH_M) {
    return Infinity;
  }
  if (endsInWater) {
    return MIN_FACING_REACH_M + lengthM;
  }
  return endsAtDam && lengthM < MIN_FACING_REACH_M ? NEVER_SELECTED : lengthM;
}

/**
 * Returns the stretches that may have joins. Where a coarse shoreline puts both sides of a lock, bridge or dam in
 * the same water, only the side that faces the open water qualifies, so that no route bypasses the obstacle.
 */
export function selectStretches(
  graph: WaterwayModel,
  edges: readonly WaterEdge[],
  degrees: Uint32Array,
  obstacles: OpenObstacles,
): WaterStretch[] {
  const cutsByEdge = new Map<number, number[]>();
  for (const { edge, offsetM } of obstacles.sites) {
    cutsByEdge.set(edge.edgeIndex, [...(cutsByEdge.get(edge.edgeIndex) ?? []), offsetM]);
  }
  const chains = edges.flatMap(edge => cutStretches(graph, edge, cutsByEdge.get(edge.edgeIndex) ?? []));
  const stretches = chains.flat();
  const { reaches, runs } = groupStretches(chains);
  const indexesBySource = new Map(stretches.map(({ source }, index) => [source, index]));
  for (const [first, second] of obstacles.lockBypasses) {
    runs.mergeSets(indexesBySource.get(first) ?? 0, indexesBySource.get(second) ?? 0);
  }

  const summaries = stretches.map((): Reach => ({ lengthM: 0, endsInWater: false, endsAtDam: false }));
  stretches.forEach(({ edge, startM, endM, nodes }, index) => {
    const reach = summaries[reaches.findRoot(index)];
    reach.lengthM += endM - startM;
    const isAtDam = (offsetM: number): boolean => {
      const point = edge.line.getPoint(offsetM);
      return obstacles.dams.findNear([point], DAM_RADIUS_M).some(dam => dam.findNearest(point).gapM <= DAM_RADIUS_M);
    };
    reach.endsInWater ||= nodes.some(({ node, offsetM }) => degrees[node] === 1 && !isAtDam(offsetM));
    reach.endsAtDam ||= isAtDam(startM) || isAtDam(endM);
  });

  const bestRanksByRun = new Float64Array(stretches.length);
  const ranks = stretches.map((_, index) => {
    const rank = rankReach(summaries[reaches.findRoot(index)]);
    bestRanksByRun[runs.findRoot(index)] = Math.max(bestRanksByRun[runs.findRoot(index)], rank);
    return rank;
  });
  return stretches.filter((_, index) => ranks[index] === bestRanksByRun[runs.findRoot(index)]);
}
