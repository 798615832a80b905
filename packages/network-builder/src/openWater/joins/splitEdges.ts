import type { EdgeModel, StructureExtent, WaterwayModel } from '@keelway/router/format';

import { flattenPoints } from '../../geometry/flatCoordinates';
import type { Stretch } from '../GridLine';
import type { WaterEdge } from '../waterEdges';

/** A new node inside an edge. */
export interface Split {
  edge: WaterEdge;
  offsetM: number;
}

interface EdgePart extends Stretch {
  edgeIndex: number;
}

function remapExtent({ startM, endM }: StructureExtent, parts: readonly EdgePart[]): StructureExtent[] {
  return parts
    .filter(part => endM >= part.startM && startM < part.endM)
    .map(part => ({
      edgeIndex: part.edgeIndex,
      startM: Math.max(startM, part.startM) - part.startM,
      endM: Math.min(endM, part.endM) - part.startM,
    }));
}

/** Returns `graph` with node `graph.nodeCount + index` at each of `splits`, which are sorted by edge and offset. */
export function splitEdges(graph: WaterwayModel, splits: readonly Split[]): WaterwayModel {
  const edges: EdgeModel[] = [...graph.edges];
  const partsByEdge = new Map<number, EdgePart[]>();
  splits.forEach(({ edge: { edgeIndex, line }, offsetM }, index) => {
    const parts = partsByEdge.get(edgeIndex) ?? [{ edgeIndex, startM: 0, endM: Infinity }];
    partsByEdge.set(edgeIndex, parts);
    const head = parts[parts.length - 1];
    const tail = { edgeIndex: edges.length, startM: offsetM, endM: Infinity };
    const getCoordinates = (part: Stretch): Float64Array => flattenPoints(line.slicePositions(part));
    const whole = edges[head.edgeIndex];
    const node = graph.nodeCount + index;
    head.endM = offsetM;
    parts.push(tail);
    edges[head.edgeIndex] = { ...whole, toNode: node, coordinates: getCoordinates(head) };
    edges.push({ ...whole, fromNode: node, coordinates: getCoordinates(tail) });
  });
  const structures = graph.structures.map(structure => ({
    ...structure,
    extents: structure.extents.flatMap(extent => {
      const parts = partsByEdge.get(extent.edgeIndex);
      return parts === undefined ? extent : remapExtent(extent, parts);
    }),
  }));
  return { nodeCount: graph.nodeCount + splits.length, edges, structures };
}
