import { DisjointSets } from './DisjointSets';
import type { StructureExtent, StructureModel } from './model';
import { getRangeStarts, type Topology } from './topology';
import { OFFSET_TOLERANCE_M, type WaterwaySections } from './waterwayLayout';

type ExtentSections = Pick<
  WaterwaySections,
  'edgeExtentStarts' | 'extentStructures' | 'extentStartsM' | 'extentEndsM' | 'extentShares'
>;

interface SharedExtent extends StructureExtent {
  share: number;
}

interface Graph extends Topology {
  edgeLengthsM: Float32Array;
}

function isPointExtent({ startM, endM }: StructureExtent): boolean {
  return endM - startM <= OFFSET_TOLERANCE_M;
}

function listTouchedNodes(graph: Graph, { edgeIndex, startM, endM }: StructureExtent): number[] {
  const nodes = [];
  if (startM <= OFFSET_TOLERANCE_M) {
    nodes.push(graph.arcHeads[2 * edgeIndex + 1]);
  }
  if (endM >= graph.edgeLengthsM[edgeIndex] - OFFSET_TOLERANCE_M) {
    nodes.push(graph.arcHeads[2 * edgeIndex]);
  }
  return nodes;
}

function getNodeArcs(graph: Graph, node: number): Uint32Array {
  return graph.nodeArcs.subarray(graph.nodeArcStarts[node], graph.nodeArcStarts[node + 1]);
}

/** A path through a node uses two of its edges, so each of them carries half of a structure on that node. */
function shareNodePoint(graph: Graph, node: number): SharedExtent[] {
  return Array.from(getNodeArcs(graph, node), arc => {
    const edgeIndex = arc >> 1;
    const offsetM = arc & 1 ? graph.edgeLengthsM[edgeIndex] : 0;
    return { edgeIndex, startM: offsetM, endM: offsetM, share: 0.5 };
  });
}

function sharePoints(graph: Graph, points: StructureExtent[]): SharedExtent[] {
  const nodes = new Set(points.flatMap(point => listTouchedNodes(graph, point)));
  const interiorPoints = points.filter(point => listTouchedNodes(graph, point).length === 0);
  return [
    ...interiorPoints.map(point => ({ ...point, endM: point.startM, share: 1 })),
    ...[...nodes].flatMap(node => shareNodePoint(graph, node)),
  ];
}

/** Stretches that follow each other without a junction are one passage, and divide its cost equally. */
function shareStretches(graph: Graph, stretches: StructureExtent[]): SharedExtent[] {
  const chains = new DisjointSets(stretches.length);
  const stretchesByNode = new Map<number, number>();
  stretches.forEach((stretch, index) => {
    for (const node of listTouchedNodes(graph, stretch)) {
      if (getNodeArcs(graph, node).length === 2) {
        chains.mergeSets(index, stretchesByNode.get(node) ?? index);
        stretchesByNode.set(node, index);
      }
    }
  });
  const roots = stretches.map((_, index) => chains.findRoot(index));
  return stretches.map((stretch, index) => ({
    ...stretch,
    share: 1 / roots.filter(root => root === roots[index]).length,
  }));
}

function clampExtent(graph: Graph, { edgeIndex, startM, endM }: StructureExtent): StructureExtent {
  const lengthM = graph.edgeLengthsM[edgeIndex];
  if (lengthM === undefined || !(startM <= endM)) {
    throw new Error(`Invalid structure extent: edgeIndex ${edgeIndex}, startM ${startM}, endM ${endM}`);
  }
  return { edgeIndex, startM: Math.min(Math.max(startM, 0), lengthM), endM: Math.min(Math.max(endM, 0), lengthM) };
}

export function buildExtentSections(graph: Graph, structures: readonly StructureModel[]): ExtentSections {
  const extents = structures
    .flatMap((model, structure) => {
      const clamped = model.extents.map(extent => clampExtent(graph, extent));
      const stretches = clamped.filter(extent => !isPointExtent(extent));
      const shared = [...sharePoints(graph, clamped.filter(isPointExtent)), ...shareStretches(graph, stretches)];
      return shared.map(extent => ({ ...extent, structure }));
    })
    .sort((first, second) => first.edgeIndex - second.edgeIndex || first.startM - second.startM);

  const extentCounts = new Uint32Array(graph.edgeLengthsM.length);
  extents.forEach(extent => (extentCounts[extent.edgeIndex] += 1));
  return {
    edgeExtentStarts: getRangeStarts(extentCounts),
    extentStructures: Uint32Array.from(extents, extent => extent.structure),
    extentStartsM: Float32Array.from(extents, extent => extent.startM),
    extentEndsM: Float32Array.from(extents, extent => extent.endM),
    extentShares: Float64Array.from(extents, extent => extent.share),
  };
}
