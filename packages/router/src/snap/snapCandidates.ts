import type { LatLng } from '@keelway/domain/geo';
import { MAX_SNAP_DISTANCE_M } from '@keelway/domain/route';

import type { Waterways } from '../format/Waterways';
import { type LinePosition, locateProjection, type Projection, projectPoint } from './projectPoint';

/** A point this near to a line stays on that line, whether or not a route exists from it. */
const ON_WATER_DISTANCE_M = 50;

/** Lines whose distances differ by less than this are equally near, as at an aqueduct. */
const TIE_DISTANCE_M = 1;

/** The farther edges of a component are tried only when one-way rules cut off the nearer ones. */
const MAX_CANDIDATES_PER_COMPONENT = 6;

/** A position on the water at which a stop may lie. */
export interface Snap extends LinePosition {
  gapM: number;
  /** No route joins snaps of different components. */
  component: number;
}

function findProjections(waterways: Waterways, point: LatLng): Projection[] {
  const nearProjections = projectPoint(waterways, point, ON_WATER_DISTANCE_M);
  return nearProjections.length > 0
    ? nearProjections.filter(({ gapM }) => gapM < nearProjections[0].gapM + TIE_DISTANCE_M)
    : projectPoint(waterways, point, MAX_SNAP_DISTANCE_M);
}

/** Lists the positions that `point` may snap to, nearest first; none if it is off the water. */
export function listSnapCandidates(waterways: Waterways, point: LatLng): Snap[] {
  const { nodeComponents, arcHeads } = waterways.sections;
  const countsByComponent = new Map<number, number>();
  return findProjections(waterways, point).flatMap(projection => {
    const component = nodeComponents[arcHeads[2 * projection.edge]];
    const count = countsByComponent.get(component) ?? 0;
    countsByComponent.set(component, count + 1);
    return count < MAX_CANDIDATES_PER_COMPONENT
      ? [{ ...locateProjection(waterways, projection), gapM: projection.gapM, component }]
      : [];
  });
}
