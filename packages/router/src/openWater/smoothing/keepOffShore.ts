import { getGridDistanceM, getProjectionFraction, interpolatePoint } from '../../format/mesh/grid';
import { reachPoints } from '../../format/mesh/trace';
import type { MeshPoint } from '../../format/mesh/WaterMesh';
import type { StandOff } from './StandOff';

const MAX_MOVE_COUNT = 3;
const MAX_INSERTION_DEPTH = 7;
/** If moving a whole leg would put it on land, only this much of it on each side of the fault moves. */
const LOCAL_DETOUR_M = 500;

function moveWaypoint(standOff: StandOff, from: MeshPoint, waypoint: MeshPoint, to: MeshPoint): MeshPoint {
  let current = waypoint;
  for (let count = 0; count < MAX_MOVE_COUNT; count += 1) {
    const { correction } = standOff.assessWaypoint(current);
    const moved = correction && reachPoints(standOff.mesh, from, [correction.target], to);
    if (moved === null) {
      break;
    }
    [current] = moved;
  }
  return current;
}

/** Returns the waypoints to insert between `from` and `to`. */
function repairLeg(standOff: StandOff, from: MeshPoint, to: MeshPoint, depth: number): MeshPoint[] {
  const correction = depth < MAX_INSERTION_DEPTH ? standOff.assessLeg(from, to)?.correction : null;
  if (!correction) {
    return [];
  }
  const fraction = getProjectionFraction(from, to, correction.point);
  const margin = LOCAL_DETOUR_M / getGridDistanceM(from, to);
  const localDetour = [
    ...(fraction > margin ? [interpolatePoint(from, to, fraction - margin)] : []),
    correction.target,
    ...(fraction < 1 - margin ? [interpolatePoint(from, to, fraction + margin)] : []),
  ];
  const inserted =
    reachPoints(standOff.mesh, from, [correction.target], to) ?? reachPoints(standOff.mesh, from, localDetour, to);
  return inserted === null ? [] : repairLegs(standOff, [from, ...inserted, to], depth + 1).slice(1, -1);
}

function repairLegs(standOff: StandOff, path: readonly MeshPoint[], depth: number): MeshPoint[] {
  return path.flatMap((point, index) =>
    index === 0 ? point : [...repairLeg(standOff, path[index - 1], point, depth), point],
  );
}

/** Moves and adds waypoints until the path keeps the stand-off, or the middle of a narrower passage. */
export function keepOffShore(standOff: StandOff, path: readonly MeshPoint[]): MeshPoint[] {
  const moved = [...path];
  for (let index = 1; index + 1 < moved.length; index += 1) {
    moved[index] = moveWaypoint(standOff, moved[index - 1], moved[index], moved[index + 1]);
  }
  return repairLegs(standOff, moved, 0);
}
