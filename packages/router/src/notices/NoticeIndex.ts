import type { LatLng } from '@keelway/domain/geo';
import { hasMovableSpan } from '@keelway/domain/navigability';
import {
  hasLimitationCode,
  type Notice,
  NOTICE_SNAP_DISTANCE_M,
  ROUTING_LIMITATION_CODES,
} from '@keelway/domain/notice';

import { OFFSET_TOLERANCE_M } from '../format/waterwayLayout';
import type { Waterways } from '../format/Waterways';
import type { SearchCosts } from '../search/CostModel';
import type { LineSearch } from '../search/LineSearch';
import { getOverlapM, getStepLengthM, type LineStep } from '../search/steps';
import { type LinePosition, locateProjection, projectPoint } from '../snap/projectPoint';

/** A structure lies on the water, so it is chosen even if the water is nearer by up to this much. */
const STRUCTURE_PREFERENCE_M = 50;

/** A point notice on plain water covers this far each way, and a path's ends may overshoot a junction by as much. */
const POSITION_ERROR_M = 25;

/** A notice with all of the water that it covers. */
export interface StretchNotice {
  notice: Notice;
  steps: LineStep[];
}

type NearbyPosition = LinePosition & { gapM: number };

function appendToList<Value>(lists: Map<number, Value[]>, key: number, value: Value): void {
  const list = lists.get(key) ?? [];
  if (!list.includes(value)) {
    lists.set(key, [...list, value]);
  }
}

/** Resolves the positions of notices to the structures and edges that they apply to, whatever the boat and time. */
export class NoticeIndex {
  private readonly noticesByStructure = new Map<number, Notice[]>();
  private readonly stretchesByEdge = new Map<number, StretchNotice[]>();
  private readonly lengthCosts: SearchCosts;

  constructor(
    private readonly waterways: Waterways,
    private readonly search: LineSearch,
    notices: readonly Notice[],
  ) {
    this.lengthCosts = { getArcCost: arc => waterways.sections.edgeLengthsM[arc >> 1], getStepCost: getStepLengthM };
    notices.filter(notice => hasLimitationCode(notice, ROUTING_LIMITATION_CODES)).forEach(this.addNotice, this);
  }

  getStructureNotices(structure: number): readonly Notice[] {
    return this.noticesByStructure.get(structure) ?? [];
  }

  getEdgeNotices(edge: number): readonly StretchNotice[] {
    return this.stretchesByEdge.get(edge) ?? [];
  }

  private addNotice(notice: Notice): void {
    const nearbyByPosition = notice.positions.map(position => this.listNearbyPositions(position));
    const legs = nearbyByPosition.slice(1).map(([to], index) => this.findStepsBetween(nearbyByPosition[index][0], to));
    this.addStretch(notice, trimOvershoot(legs.flat()));
    nearbyByPosition.forEach((nearby, index) => {
      const isOnStretch = legs[index - 1]?.length > 0 || legs[index]?.length > 0;
      if (nearby.length > 0 && !isOnStretch) {
        this.addPoint(notice, nearby);
      }
    });
  }

  private listNearbyPositions(position: LatLng): NearbyPosition[] {
    return projectPoint(this.waterways, position, NOTICE_SNAP_DISTANCE_M).map(projection => ({
      ...locateProjection(this.waterways, projection),
      gapM: projection.gapM,
    }));
  }

  private findStepsBetween(from: LinePosition | undefined, to: LinePosition | undefined): LineStep[] {
    const steps = (from && to && this.search.findLeg(from, to, this.lengthCosts)?.steps) ?? [];
    return steps.filter(step => getStepLengthM(step) > OFFSET_TOLERANCE_M);
  }

  private addPoint(notice: Notice, nearby: NearbyPosition[]): void {
    const structure = this.findNearestStructure(notice, nearby);
    if (structure !== null) {
      appendToList(this.noticesByStructure, structure, notice);
      return;
    }
    const [{ edge, offsetM }] = nearby;
    const fromM = Math.max(0, offsetM - POSITION_ERROR_M);
    const toM = Math.min(this.waterways.sections.edgeLengthsM[edge], offsetM + POSITION_ERROR_M);
    this.addStretch(notice, [{ kind: 'line', edge, fromM, toM }]);
  }

  private findNearestStructure(notice: Notice, nearby: NearbyPosition[]): number | null {
    const { edgeExtentStarts, extentStructures, extentStartsM, extentEndsM } = this.waterways.sections;
    const isServiceNotice = notice.limitationCode === 'NOSERV';
    let nearestStructure = null;
    let nearestM = Math.min(
      NOTICE_SNAP_DISTANCE_M,
      isServiceNotice ? Infinity : nearby[0].gapM + STRUCTURE_PREFERENCE_M,
    );
    for (const { edge, offsetM, gapM } of nearby) {
      for (let extent = edgeExtentStarts[edge]; extent < edgeExtentStarts[edge + 1]; extent += 1) {
        const limits = this.waterways.getStructureLimits(extentStructures[extent]);
        const isOperable = limits.kind === 'lock' || hasMovableSpan(limits);
        const distanceM = Math.hypot(gapM, Math.max(0, extentStartsM[extent] - offsetM, offsetM - extentEndsM[extent]));
        if (distanceM <= nearestM && (isOperable || !isServiceNotice)) {
          nearestStructure = extentStructures[extent];
          nearestM = distanceM;
        }
      }
    }
    return nearestStructure;
  }

  /** "No service" concerns the structures on a stretch; every other code concerns its water. */
  private addStretch(notice: Notice, steps: LineStep[]): void {
    const { edgeExtentStarts, extentStructures, extentStartsM, extentEndsM } = this.waterways.sections;
    const stretch = { notice, steps };
    for (const step of steps) {
      if (notice.limitationCode !== 'NOSERV') {
        appendToList(this.stretchesByEdge, step.edge, stretch);
        continue;
      }
      for (let extent = edgeExtentStarts[step.edge]; extent < edgeExtentStarts[step.edge + 1]; extent += 1) {
        if (getOverlapM(step, extentStartsM[extent], extentEndsM[extent]) >= -POSITION_ERROR_M) {
          appendToList(this.noticesByStructure, extentStructures[extent], notice);
        }
      }
    }
  }
}

/** Drops the first and last edge of a path if it barely enters them, so that it does not close a crossing waterway. */
function trimOvershoot(steps: LineStep[]): LineStep[] {
  const lengthsByEdge = new Map<number, number>();
  steps.forEach(step => lengthsByEdge.set(step.edge, (lengthsByEdge.get(step.edge) ?? 0) + getStepLengthM(step)));
  const endEdges = [steps[0]?.edge, steps.at(-1)?.edge];
  const trimmed = steps.filter(
    ({ edge }) => !endEdges.includes(edge) || (lengthsByEdge.get(edge) ?? 0) > POSITION_ERROR_M,
  );
  return trimmed.length > 0 ? trimmed : steps;
}
