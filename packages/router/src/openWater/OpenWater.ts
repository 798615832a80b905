import type { BoatProfile } from '@keelway/domain/boat';
import { getDistanceM, METERS_PER_KM } from '@keelway/domain/geo';
import { getTravelMin } from '@keelway/domain/timing';

import { interpolatePoint, projectToGrid } from '../format/mesh/grid';
import { locatePoint, moveOffShore } from '../format/mesh/locate';
import type { OpenWaterModel } from '../format/mesh/openWaterFile';
import { reachPoint, traceSegment } from '../format/mesh/trace';
import type { MeshPoint, WaterMesh } from '../format/mesh/WaterMesh';
import type { Waterways } from '../format/Waterways';
import type { SearchCosts } from '../search/CostModel';
import { type EdgePosition, listLinks } from '../search/links';
import type { Leg } from '../search/steps';
import type { Snap } from '../snap/snapCandidates';
import { JoinIndex } from './JoinIndex';
import { getPortal, SHELTER_DISTANCE_M } from './portal';
import { buildSteps } from './search/buildSteps';
import { MixedSearch, TRANSFER_DISTANCE_M } from './search/MixedSearch';
import type { MixedQuery, Terminal } from './search/query';
import { SearchSpace } from './search/SearchSpace';
import { buildCourses } from './smoothing/buildCourses';

/** Open water costs this multiple of its travel time, so a mapped fairway wins unless it is much longer. */
const OPEN_WATER_FACTOR = 1.4;

/**
 * A search that exceeds its budget starts again with the next stage. The first finds every fairway that is worth its
 * detour, the second is exact on open water alone, and the last bounds the time of a passage round a continent.
 */
const LINE_STAGE = { estimateFactor: 1.1, maxVertexCount: 15_000, isCoarse: false };
const MAX_LINE_STAGE_DISTANCE_M = 200_000;
const WATER_STAGES = [
  { estimateFactor: OPEN_WATER_FACTOR, maxVertexCount: 100_000, isCoarse: false },
  { estimateFactor: OPEN_WATER_FACTOR, maxVertexCount: Infinity, isCoarse: true },
];

/** A path must be cheaper than the best known leg by more than the rounding error of a blocked leg's cost. */
const COST_TOLERANCE = 0.01;
/** Stops that are closer than this are at the same position. */
const MIN_LEG_LENGTH_M = 0.5;

/** Routing on seas and lakes, and between them and the line network. */
export class OpenWater {
  readonly mesh: WaterMesh;
  readonly joins: JoinIndex;
  /** Created on first use, because many legs need no search. */
  private space?: SearchSpace;
  /** A request searches a leg again to explain a detour or to avoid a closure, and skips the stages that failed. */
  private readonly failedStages = new WeakMap<Snap, Set<object>>();

  constructor(
    private readonly waterways: Waterways,
    { mesh, joins }: OpenWaterModel,
  ) {
    this.mesh = mesh;
    this.joins = new JoinIndex(waterways, joins);
  }

  /** Returns the cheapest leg between snaps of one component; `lineLeg` is the cheapest that uses only lines. */
  findLeg(from: Snap, to: Snap, boat: BoatProfile, lineCosts: SearchCosts, lineLeg: Leg | null): Leg | null {
    const costPerM = getTravelMin(1 / METERS_PER_KM, boat.cruiseKmh);
    if (lineLeg !== null && !this.isWaterInReach(from, to, lineLeg.cost / costPerM)) {
      return lineLeg;
    }
    const distanceM = getDistanceM(from.position, to.position);
    if (lineLeg === null && distanceM < MIN_LEG_LENGTH_M) {
      return { cost: 0, steps: [] };
    }
    const waterCostPerM = OPEN_WATER_FACTOR * costPerM;
    const query: MixedQuery = {
      from: this.createTerminal(from, lineCosts, waterCostPerM, 'outbound'),
      to: this.createTerminal(to, lineCosts, waterCostPerM, 'inbound'),
      lineCosts,
      waterCostPerM,
      isRowing: boat.type === 'row',
      maxCost: (lineLeg?.cost ?? Infinity) - COST_TOLERANCE,
    };
    const directLeg = this.findDirectLeg(query, distanceM);
    query.maxCost = directLeg?.cost ?? query.maxCost;
    return this.searchLeg(from, query, distanceM) ?? directLeg ?? lineLeg;
  }

  /** Whether a path of at most `maxLengthM` could get from `from` to a join, and from a join to `to`. */
  private isWaterInReach(from: Snap, to: Snap, maxLengthM: number): boolean {
    const getJoinDistanceM = ({ position }: Snap): number =>
      this.joins.getJoinDistanceM(projectToGrid(position), maxLengthM);
    return this.joins.hasJoins(from.component) && getJoinDistanceM(from) + getJoinDistanceM(to) < maxLengthM;
  }

  private createTerminal(
    snap: Snap,
    costs: SearchCosts,
    waterCostPerM: number,
    direction: 'outbound' | 'inbound',
  ): Terminal {
    if ('meshPoint' in snap) {
      return { position: snap.meshPoint, links: [], water: { point: snap.meshPoint, cost: 0 } };
    }
    const position = projectToGrid(snap.position);
    const located = locatePoint(this.mesh, position);
    const point = located && this.isBesideJoin(snap, located) ? moveOffShore(this.mesh, located) : null;
    return {
      position,
      links: listLinks(this.waterways, costs, snap, direction),
      water: point && { point, cost: TRANSFER_DISTANCE_M * waterCostPerM },
    };
  }

  /** Whether a boat on the edge may leave it at `point`, because nothing separates it from a join of that edge. */
  private isBesideJoin({ edge }: EdgePosition, point: MeshPoint): boolean {
    const { arcHeads, edgeExtentStarts } = this.waterways.sections;
    return (
      edgeExtentStarts[edge] === edgeExtentStarts[edge + 1] &&
      [arcHeads[2 * edge], arcHeads[2 * edge + 1]].some(node => {
        const join = this.joins.joinsByNode.get(node);
        return join !== undefined && reachPoint(this.mesh, point, join.point) !== null;
      })
    );
  }

  /** The search overestimates a short way through large triangles, so the straight line is tried apart from it. */
  private findDirectLeg({ from, to, waterCostPerM, isRowing, maxCost }: MixedQuery, distanceM: number): Leg | null {
    if (from.water === null || to.water === null || (isRowing && distanceM > SHELTER_DISTANCE_M)) {
      return null;
    }
    const cost = from.water.cost + distanceM * waterCostPerM + to.water.cost;
    const [start, end] = [from.water.point, to.water.point];
    const { halfedges, isBlocked } = traceSegment(this.mesh, start, end);
    const isDenied = (triangle: number): boolean => this.mesh.deniesAccess(triangle, isRowing);
    const hasSurcharge = (halfedge: number): boolean =>
      getPortal(this.mesh, halfedge).isNarrow || isDenied(halfedge >> 2);
    if (cost >= maxCost || isBlocked || isDenied(end.triangle) || halfedges.some(hasSurcharge)) {
      return null;
    }
    return { cost, steps: buildCourses(this.mesh, start, { halfedges, points: [] }, end, isRowing) };
  }

  private searchLeg(from: Snap, query: MixedQuery, distanceM: number): Leg | null {
    const middle = interpolatePoint(query.from.position, query.to.position, 0.5);
    const hasLinesNearby =
      distanceM < MAX_LINE_STAGE_DISTANCE_M && this.joins.getJoinDistanceM(middle, distanceM) < distanceM;
    const stages = hasLinesNearby ? [LINE_STAGE, ...WATER_STAGES] : WATER_STAGES;
    const failedStages = this.failedStages.get(from) ?? new Set<object>();
    this.failedStages.set(from, failedStages);
    this.space ??= new SearchSpace(this.mesh, this.waterways, this.joins);
    for (const stage of stages.filter(candidate => !failedStages.has(candidate))) {
      const { estimateFactor, ...limits } = stage;
      const estimatePerM = (query.waterCostPerM * estimateFactor) / OPEN_WATER_FACTOR;
      const { isComplete, cost, hops } = new MixedSearch(this.space, query, { estimatePerM, ...limits }).run();
      if (isComplete || limits.isCoarse) {
        return hops.length === 0 ? null : { cost, steps: buildSteps(this.space, query, hops) };
      }
      failedStages.add(stage);
    }
    return null;
  }
}
