import { getGridBox, locatePoint, projectToGrid, type WaterMesh, type WaterwayModel } from '@keelway/router/format';

import { GridLine, type Stretch } from '../GridLine';
import type { WaterEdge } from '../waterEdges';

/** Water that a line reaches within this distance of a lock is on that side of the lock. */
const MAX_APPROACH_M = 1500;

/** Follows the lines away from a lock to the first water. */
class ApproachFinder {
  private readonly waterEdges: Map<number, WaterEdge>;
  private readonly edgesByNode = new Map<number, number[]>();

  constructor(
    private readonly mesh: WaterMesh,
    private readonly graph: WaterwayModel,
    edges: readonly WaterEdge[],
  ) {
    this.waterEdges = new Map(edges.map(edge => [edge.edgeIndex, edge]));
    graph.edges.forEach(({ fromNode, toNode }, edgeIndex) => {
      for (const node of [fromNode, toNode]) {
        this.edgesByNode.set(node, [...(this.edgesByNode.get(node) ?? []), edgeIndex]);
      }
    });
  }

  /** Starts at `offsetM`, which is clamped to the edge. `visitedEdges` keeps a walk from going round the lock. */
  listApproaches(
    edgeIndex: number,
    offsetM: number,
    isForward: boolean,
    remainingM: number,
    visitedEdges = new Set([edgeIndex]),
  ): { stretch: Stretch; body: number }[] {
    const { coordinates, fromNode, toNode } = this.graph.edges[edgeIndex];
    const { line, stretches } = this.waterEdges.get(edgeIndex) ?? {
      line: GridLine.fromCoordinates(coordinates),
      stretches: [],
    };
    const startM = Math.min(offsetM, line.lengthM);
    const stretch = isForward
      ? stretches.find(({ endM }) => endM > startM)
      : stretches.findLast(part => part.startM < startM);
    if (stretch !== undefined) {
      const gapM = isForward ? stretch.startM - startM : startM - stretch.endM;
      const point =
        gapM <= remainingM ? locatePoint(this.mesh, line.getPoint((stretch.startM + stretch.endM) / 2)) : null;
      return point === null ? [] : [{ stretch, body: this.mesh.getBody(point.triangle) }];
    }
    const restM = remainingM - (isForward ? line.lengthM - startM : startM);
    const node = isForward ? toNode : fromNode;
    const nextEdges = restM > 0 ? (this.edgesByNode.get(node) ?? []).filter(next => !visitedEdges.has(next)) : [];
    nextEdges.forEach(next => visitedEdges.add(next));
    return nextEdges.flatMap(next => {
      const leavesForward = this.graph.edges[next].fromNode === node;
      return this.listApproaches(next, leavesForward ? 0 : Infinity, leavesForward, restM, visitedEdges);
    });
  }
}

/** Returns the pairs of stretches on the two sides of a lock that a coarse shoreline puts in one water body. */
export function listLockBypasses(
  mesh: WaterMesh,
  graph: WaterwayModel,
  edges: readonly WaterEdge[],
): [Stretch, Stretch][] {
  const finder = new ApproachFinder(mesh, graph, edges);
  const locks = graph.structures.filter(
    ({ limits, position }) =>
      limits.kind === 'lock' && mesh.findTriangles(getGridBox([projectToGrid(position)], MAX_APPROACH_M)).length > 0,
  );
  return locks
    .flatMap(lock => lock.extents)
    .flatMap(({ edgeIndex, startM, endM }) => {
      const [ahead, behind] = [true, false].map(isForward =>
        finder.listApproaches(edgeIndex, (startM + endM) / 2, isForward, MAX_APPROACH_M),
      );
      return ahead.flatMap(first =>
        behind
          .filter(({ body }) => body === first.body)
          .map((second): [Stretch, Stretch] => [first.stretch, second.stretch]),
      );
    });
}
