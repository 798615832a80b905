import type { LatLng } from '@keelway/domain/geo';
import { MAX_SNAP_DISTANCE_M } from '@keelway/domain/route';

import { projectToGrid, unprojectFromGrid } from '../format/mesh/grid';
import { findNearestWaters } from '../format/mesh/locate';
import type { MeshPoint } from '../format/mesh/WaterMesh';
import type { Network } from '../network';
import { type LinePosition, locateProjection, type Projection, projectPoint } from './projectPoint';

/** A point this near to a line stays on that line, whether or not a route exists from it. */
const ON_WATER_DISTANCE_M = 50;

/** Lines whose distances differ by less than this are equally near, as at an aqueduct. */
const TIE_DISTANCE_M = 1;

/** The farther edges of a component are tried only when one-way rules cut off the nearer ones. */
const MAX_CANDIDATES_PER_COMPONENT = 6;

/** A position on open water. */
interface WaterPosition {
  position: LatLng;
  meshPoint: MeshPoint;
}

/** A position on the water at which a stop may lie. */
export type Snap = (LinePosition | WaterPosition) & {
  gapM: number;
  /** No route joins snaps of different components. */
  component: number;
};

function listLineSnaps({ waterways, openWater }: Network, projections: readonly Projection[]): Snap[] {
  const { nodeComponents, arcHeads } = waterways.sections;
  const countsByComponent = new Map<number, number>();
  return projections.flatMap(projection => {
    const lineComponent = nodeComponents[arcHeads[2 * projection.edge]];
    const count = countsByComponent.get(lineComponent) ?? 0;
    countsByComponent.set(lineComponent, count + 1);
    const component = openWater?.joins.getLineComponent(lineComponent) ?? lineComponent;
    if (count >= MAX_CANDIDATES_PER_COMPONENT) {
      return [];
    }
    const { edge, offsetM, position } = locateProjection(waterways, projection);
    return [{ edge, offsetM, position, gapM: projection.gapM, component }];
  });
}

function listWaterSnaps({ openWater }: Network, point: LatLng, radiusM: number): Snap[] {
  if (openWater === null) {
    return [];
  }
  const { mesh, joins } = openWater;
  return findNearestWaters(mesh, projectToGrid(point), radiusM).map(({ point: meshPoint, gapM }) => ({
    position: unprojectFromGrid(meshPoint),
    meshPoint,
    gapM,
    component: joins.getBodyComponent(mesh.getBody(meshPoint.triangle)),
  }));
}

/** Lists the positions that `point` may snap to, in the order of preference; none if it is off the water. */
export function listSnapCandidates(network: Network, point: LatLng): Snap[] {
  const nearProjections = projectPoint(network.waterways, point, ON_WATER_DISTANCE_M);
  const lineSnaps = listLineSnaps(
    network,
    nearProjections.filter(({ gapM }) => gapM < nearProjections[0].gapM + TIE_DISTANCE_M),
  );
  const waterSnaps = listWaterSnaps(network, point, 0);
  if (lineSnaps.length > 0) {
    // A line that runs through the water has its own joins, and these respect the locks and dams along it.
    const isLineOnWater = waterSnaps.length > 0 && listWaterSnaps(network, lineSnaps[0].position, 0).length > 0;
    return isLineOnWater ? lineSnaps : [...lineSnaps, ...waterSnaps];
  }
  if (waterSnaps.length > 0) {
    return waterSnaps;
  }
  return [
    ...listLineSnaps(network, projectPoint(network.waterways, point, MAX_SNAP_DISTANCE_M)),
    ...listWaterSnaps(network, point, MAX_SNAP_DISTANCE_M),
  ].sort((first, second) => first.gapM - second.gapM);
}
