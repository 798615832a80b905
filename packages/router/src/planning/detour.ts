import { METERS_PER_KM } from '@keelway/domain/geo';
import { type AvoidedObstacle, type Detour, MAX_LISTED_OBSTACLE_COUNT } from '@keelway/domain/route';
import { getDurationMin, roundMinutes } from '@keelway/domain/timing';

import type { RouteDraft } from '../assembly/draft';
import { getFindingPosition, listPermanentFindings, mergeWarnings, type WarningDraft } from '../assembly/findings';
import { toRouteKm } from '../assembly/Track';
import type { TimedRoute } from './timeDraft';

/** A smaller difference from the direct way is not worth explaining. */
const MIN_EXTRA_MIN = 1;

interface Obstacle {
  draft: RouteDraft;
  warning: WarningDraft;
}

/** Identifies an obstacle across different routes. */
function getObstacleKey({ draft, warning }: Obstacle): string {
  const { structureIndex, noticeId, reason, name, available } = warning;
  if (structureIndex !== null) {
    return draft.route.structures[structureIndex].id;
  }
  return JSON.stringify(noticeId ?? [reason, name, available]);
}

function listObstacles(draft: RouteDraft, warnings: readonly WarningDraft[]): Obstacle[] {
  return warnings.filter(warning => warning.isBlocking).map(warning => ({ draft, warning }));
}

function describeObstacle({ draft, warning }: Obstacle): AvoidedObstacle {
  const { code, reason, name, required, available, noticeId, structureIndex } = warning;
  const structureKind = structureIndex === null ? null : draft.route.structures[structureIndex].kind;
  const position = getFindingPosition(draft, warning);
  return { code, reason, name, position, required, available, noticeId, structureKind };
}

function listAvoidedObstacles(chosen: TimedRoute, first: TimedRoute, direct: RouteDraft): Obstacle[] {
  const closureWarnings = first.warnings.filter(({ reason, noticeId }) => noticeId !== null || reason === 'noService');
  const seenKeys = new Set(listObstacles(chosen.draft, chosen.warnings).map(getObstacleKey));
  return [
    ...listObstacles(first.draft, closureWarnings),
    ...listObstacles(direct, mergeWarnings(listPermanentFindings(direct).warnings)),
  ].filter(obstacle => {
    const key = getObstacleKey(obstacle);
    const isNew = !seenKeys.has(key);
    seenKeys.add(key);
    return isNew;
  });
}

function countAvoidedUnknownClearances(chosen: RouteDraft, direct: RouteDraft): number {
  const passedStructures = new Set(chosen.structures.map(({ passage }) => passage.structure));
  return direct.structures.filter(
    ({ passage, verdict }) => verdict.gaps.includes('clearance') && !passedStructures.has(passage.structure),
  ).length;
}

/** Explains why `chosen` differs from the `direct` way. `first` is the best route if nothing were closed. */
export function explainDetour(chosen: TimedRoute, first: TimedRoute, direct: RouteDraft): Detour | null {
  const durationMin = getDurationMin(chosen.draft.route);
  const directDurationMin = getDurationMin(direct.route);
  const extraKm = toRouteKm((chosen.draft.route.distanceKm - direct.route.distanceKm) * METERS_PER_KM);
  const extraMin =
    durationMin === null || directDurationMin === null ? null : roundMinutes(durationMin - directDurationMin);
  if (extraMin === null ? extraKm <= 0 : extraMin < MIN_EXTRA_MIN) {
    return null;
  }
  const obstacles = listAvoidedObstacles(chosen, first, direct);
  const unknownClearanceCount = countAvoidedUnknownClearances(chosen.draft, direct);
  if (obstacles.length + unknownClearanceCount === 0) {
    return null;
  }
  return {
    extraKm,
    extraMin,
    obstacles: obstacles.slice(0, MAX_LISTED_OBSTACLE_COUNT).map(describeObstacle),
    obstacleCount: obstacles.length,
    unknownClearanceCount,
  };
}
