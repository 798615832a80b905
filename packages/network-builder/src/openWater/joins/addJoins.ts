import {
  findNearestWaters,
  getGridBox,
  getGridDistanceM,
  type GridPoint,
  type Join,
  locatePoint,
  type MeshPoint,
  moveOffShore,
  type WaterMesh,
  type WaterwayModel,
} from '@keelway/router/format';

import { BoxIndex } from '../BoxIndex';
import type { WallPlanner } from '../walls/WallPlanner';
import { countDegrees, listSites, listWaterEdges, type WaterEdge } from '../waterEdges';
import { listLockBypasses } from './listLockBypasses';
import { selectStretches, type WaterStretch } from './selectStretches';
import { type Split, splitEdges } from './splitEdges';

/** A line that ends this close to the water joins it; a shoreline and a river mouth rarely agree exactly. */
const MAX_END_GAP_M = 30;
/** A line that ends on land this close to a barrier gets no join, because the water may be on the barrier's far side. */
const BARRIER_RADIUS_M = 60;
/** Only the end of a line may be a join this close to a structure. */
const STRUCTURE_RADIUS_M = 30;

/** The outer joins of a stretch lie this far from its ends. */
const END_INSET_M = 60;
/** A search connects all joins of a triangle with each other, so they are sparser where the triangles are large. */
const SPACING_PER_TRIANGLE_SIDE = 0.2;
const MIN_SPACING_M = 250;
const MIN_STRETCH_LENGTH_M = 4;

/** An area without joins. */
interface Circle {
  center: GridPoint;
  radiusM: number;
}

function getSpacingM(mesh: WaterMesh, point: GridPoint): number {
  const triangle = locatePoint(mesh, point)?.triangle;
  const corners = triangle === undefined ? [point] : mesh.getCorners(triangle);
  const sidesM = corners.map((corner, index) => getGridDistanceM(corner, corners[(index + 1) % corners.length]));
  return Math.max(MIN_SPACING_M, SPACING_PER_TRIANGLE_SIDE * Math.max(...sidesM));
}

function listInnerOffsetsM(mesh: WaterMesh, { edge, startM, endM }: WaterStretch): number[] {
  if (endM - startM < 3 * END_INSET_M) {
    return endM - startM < MIN_STRETCH_LENGTH_M ? [] : [(startM + endM) / 2];
  }
  const lastM = endM - END_INSET_M;
  const offsetsM = [startM + END_INSET_M];
  for (let offsetM = offsetsM[0]; offsetM < lastM; offsetsM.push(offsetM)) {
    const gapCount = Math.round((lastM - offsetM) / getSpacingM(mesh, edge.line.getPoint(offsetM)));
    offsetM = gapCount <= 1 ? lastM : offsetM + (lastM - offsetM) / gapCount;
  }
  return offsetsM;
}

/** Between a span and its wall, a boat that left the line would have crossed the wall without passing the span. */
function indexStructureCircles(graph: WaterwayModel, edges: readonly WaterEdge[], plan: WallPlanner): BoxIndex<Circle> {
  const circles = [
    ...listSites(graph, edges).map(({ point, extent }) => ({
      center: point,
      radiusM: STRUCTURE_RADIUS_M + (extent.endM - extent.startM) / 2,
    })),
    ...plan.spans.map(({ point, wall }) => ({
      center: point,
      radiusM: STRUCTURE_RADIUS_M + 2 * wall.line.findNearest(point).gapM,
    })),
  ];
  return new BoxIndex(circles, ({ center, radiusM }) => {
    const { minX, minY, maxX, maxY } = getGridBox([center], radiusM);
    return [
      { x: minX, y: minY },
      { x: maxX, y: maxY },
    ];
  });
}

/** Returns the nearest water of each line end that is on land, unless a dam or wall may lie between them. */
function listShoreEnds(
  mesh: WaterMesh,
  graph: WaterwayModel,
  edges: readonly WaterEdge[],
  degrees: Uint32Array,
  plan: WallPlanner,
): [node: number, point: MeshPoint][] {
  return edges.flatMap(({ edgeIndex, line, stretches }) => {
    const { fromNode, toNode } = graph.edges[edgeIndex];
    const ends = [
      { node: fromNode, offsetM: 0 },
      { node: toNode, offsetM: line.lengthM },
    ];
    return ends.flatMap(({ node, offsetM }): [number, MeshPoint][] => {
      const point = line.getPoint(offsetM);
      const isOnWater = stretches.some(
        ({ startM, endM }) =>
          startM - MAX_END_GAP_M <= offsetM && offsetM <= endM + MAX_END_GAP_M && endM - startM >= MIN_STRETCH_LENGTH_M,
      );
      if (degrees[node] !== 1 || isOnWater || plan.isNearBarrier(point, BARRIER_RADIUS_M)) {
        return [];
      }
      return findNearestWaters(mesh, point, MAX_END_GAP_M)
        .slice(0, 1)
        .map(water => [node, water.point]);
    });
  });
}

/** Chooses where routes may change between lines and open water, and splits the edges so that each is a node. */
export function addJoins(
  mesh: WaterMesh,
  graph: WaterwayModel,
  plan: WallPlanner,
): { graph: WaterwayModel; joins: Join[] } {
  const edges = listWaterEdges(mesh, graph, MAX_END_GAP_M);
  const degrees = countDegrees(graph);
  const circles = indexStructureCircles(graph, edges, plan);

  function locateJoin(point: GridPoint, isLineEnd: boolean): MeshPoint | null {
    const isAtStructure = circles
      .findNear([point])
      .some(circle => getGridDistanceM(circle.center, point) < circle.radiusM);
    const meshPoint = isAtStructure && !isLineEnd ? null : locatePoint(mesh, point);
    return meshPoint && moveOffShore(mesh, meshPoint);
  }

  const pointsByNode = new Map<number, MeshPoint | null>(listShoreEnds(mesh, graph, edges, degrees, plan));
  const splits: Split[] = [];
  const obstacles = {
    sites: plan.openSites,
    dams: new BoxIndex(plan.openDams, line => line.points),
    lockBypasses: listLockBypasses(mesh, graph, edges),
  };
  for (const stretch of selectStretches(graph, edges, degrees, obstacles)) {
    const { edge } = stretch;
    for (const { node, offsetM } of stretch.nodes) {
      pointsByNode.set(node, pointsByNode.get(node) ?? locateJoin(edge.line.getPoint(offsetM), degrees[node] === 1));
    }
    const isBesideJoin = (offsetM: number): boolean =>
      stretch.nodes.some(end => pointsByNode.get(end.node) && Math.abs(end.offsetM - offsetM) < 2 * END_INSET_M);
    for (const offsetM of listInnerOffsetsM(mesh, stretch)) {
      const point = isBesideJoin(offsetM) ? null : locateJoin(edge.line.getPoint(offsetM), false);
      if (point !== null) {
        pointsByNode.set(graph.nodeCount + splits.length, point);
        splits.push({ edge, offsetM });
      }
    }
  }
  const joins = [...pointsByNode].flatMap(([node, point]) =>
    point === null ? [] : { node, point, body: mesh.getBody(point.triangle) },
  );
  return { graph: splitEdges(graph, splits), joins };
}
