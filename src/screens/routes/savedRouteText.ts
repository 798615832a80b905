import type { SavedRoute } from '@keelway/domain/savedRoute';
import type { TFunction } from 'i18next';

import type { PlannedBoatState } from '../../hooks/account/usePlannedBoatStatus';
import type { Format } from '../../hooks/useFormat';
import type { PlanningBoat } from '../../stores/plannedRouteStore';
import type { Tone } from '../../theme';
import { getBoatName } from '../../utils/boatLabels';
import { joinLabels } from '../../utils/placeLabels';
import { NAVIGABILITY_TONES } from '../../utils/routeVerdict';

export function getPlannedBoat(route: SavedRoute): PlanningBoat {
  return { id: route.boatId, name: route.boatName, profile: route.boatProfile };
}

/** Such as "3:40 h · 15.0 km · 2 locks". */
export function describeFigures(t: TFunction, format: Format, route: SavedRoute): string {
  return joinLabels([
    route.durationMin === null ? null : `${format.formatDuration(route.durationMin)}\u00a0${t('units.h')}`,
    format.formatDistance(route.distanceKm).text,
    route.lockCount > 0 ? t('routes.lockCount', { count: route.lockCount }) : null,
  ]);
}

function describeRequiredCheck(t: TFunction, { unknownClearanceCount, hasUnknownDepth }: SavedRoute): string {
  if (unknownClearanceCount > 0) {
    return t('routes.verdicts.checkHeights', { count: unknownClearanceCount });
  }
  return t(hasUnknownDepth ? 'routes.verdicts.checkDepths' : 'routes.verdicts.checkRoute');
}

/** The stored verdict, or the reason why it no longer holds. */
export function describeSavedVerdict(
  t: TFunction,
  route: SavedRoute,
  { status, boat }: PlannedBoatState,
): { tone: Tone; label: string } {
  if (status === 'changed' || status === 'deleted' || status === 'unchecked') {
    return { tone: 'warning', label: t(`routes.verdicts.${status}`) };
  }
  const tone = NAVIGABILITY_TONES[route.navigability];
  if (route.navigability === 'blocked') {
    return { tone, label: t('routes.verdicts.blocked', { context: route.blockingReason ?? undefined }) };
  }
  if (route.navigability === 'unverified') {
    return { tone, label: describeRequiredCheck(t, route) };
  }
  return status === 'current'
    ? { tone, label: t('result.fits') }
    : { tone: 'neutral', label: t('routes.verdicts.fitsNamed', { name: getBoatName(t, boat) }) };
}
