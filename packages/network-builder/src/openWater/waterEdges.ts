import { padBounds } from '@keelway/domain/geo';
import {
  type GridPoint,
  projectBoundsToGrid,
  type StructureExtent,
  type StructureModel,
  type WaterMesh,
  type WaterwayModel,
} from '@keelway/router/format';

import { getFlatBounds } from '../geometry/flatCoordinates';
import { GridLine, type Stretch } from './GridLine';

/** An edge of the line network that lies on open water in part, or ends close to it. */
export interface WaterEdge {
  edgeIndex: number;
  line: GridLine;
  stretches: Stretch[];
}

/** A structure's extent on a `WaterEdge`, and the middle of it. */
export interface Site {
  structure: StructureModel;
  extent: StructureExtent;
  edge: WaterEdge;
  offsetM: number;
  point: GridPoint;
}

/** Returns the edges that come within `marginM` of the box of a triangle. */
export function listWaterEdges(mesh: WaterMesh, graph: WaterwayModel, marginM: number): WaterEdge[] {
  return graph.edges.flatMap(({ coordinates }, edgeIndex) => {
    if (mesh.findTriangles(projectBoundsToGrid(padBounds(getFlatBounds(coordinates), marginM))).length === 0) {
      return [];
    }
    const line = GridLine.fromCoordinates(coordinates);
    return { edgeIndex, line, stretches: line.listWaterStretches(mesh) };
  });
}

export function listSites(graph: WaterwayModel, edges: readonly WaterEdge[]): Site[] {
  const edgesByIndex = new Map(edges.map(edge => [edge.edgeIndex, edge]));
  return graph.structures.flatMap(structure =>
    structure.extents.flatMap(extent => {
      const edge = edgesByIndex.get(extent.edgeIndex);
      const offsetM = (extent.startM + extent.endM) / 2;
      return edge === undefined ? [] : { structure, extent, edge, offsetM, point: edge.line.getPoint(offsetM) };
    }),
  );
}

export function countDegrees({ nodeCount, edges }: WaterwayModel): Uint32Array {
  const degrees = new Uint32Array(nodeCount);
  for (const { fromNode, toNode } of edges) {
    degrees[fromNode] += 1;
    degrees[toNode] += 1;
  }
  return degrees;
}
