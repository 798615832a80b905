import { hasErrorCode } from '@keelway/domain/api';
import { adaptRouteToBoat, createGuidanceState } from '@keelway/domain/guidance';
import type { RouteResponse } from '@keelway/domain/route';
import { isSameBoatProfile } from '@keelway/domain/savedRoute';
import { createRouteTimer } from '@keelway/domain/timing';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/ToastHost';
import { useEntitlement } from '../../hooks/account/useEntitlement';
import { usePlannedBoatStatus } from '../../hooks/account/usePlannedBoatStatus';
import { useRouteCalculation } from '../../hooks/queries/useRouteCalculation';
import { useActiveBoat } from '../../hooks/useActiveBoat';
import { useLocationPermission } from '../../hooks/useLocationPermission';
import { useServices } from '../../services/ServicesContext';
import { type PlannedRoute, revisePlannedRoute } from '../../stores/plannedRouteStore';
import { startTrip } from '../../stores/tripStore';
import { getBoatName } from '../../utils/boatLabels';
import { getErrorMessage } from '../../utils/errorMessage';
import { getStopName } from '../../utils/routeLabels';

/** Why live routing cannot start on the route; null when it can. */
export function useStartObstacle({ response }: PlannedRoute): 'blocked' | 'premium' | 'location' | null {
  const { isPremium } = useEntitlement();
  const { permission } = useLocationPermission();
  if (response.navigability === 'blocked') {
    return 'blocked';
  }
  if (!isPremium) {
    return 'premium';
  }
  return permission === 'denied' || permission === 'blocked' ? 'location' : null;
}

function needsReview(shown: RouteResponse, checked: RouteResponse): boolean {
  const isVerdictWorse = checked.navigability !== shown.navigability && checked.navigability !== 'passable';
  return isVerdictWorse || checked.encodedGeometry !== shown.encodedGeometry;
}

/** Starts live routing, after checking a saved or outdated route against the active boat and the current notices. */
export function useTripStart(route: PlannedRoute): { start: () => Promise<void>; isChecking: boolean } {
  const { t } = useTranslation();
  const { clock, haptics } = useServices();
  const { requestAccess } = useLocationPermission();
  const activeBoat = useActiveBoat();
  // Until the account's boats have loaded, the active boat is a preset that the user has not chosen.
  const boat = usePlannedBoatStatus(route.boat).status === 'unchecked' ? route.boat : activeBoat;
  const calculation = useRouteCalculation();
  const { savedRouteId } = route;
  const names = { boat: getBoatName(t, boat) };

  function beginTrip(response: RouteResponse): void {
    const nowMs = clock.getTimeMs();
    const plan = { boat: boat.profile, destinationName: getStopName(t, route, route.stops.length - 1), savedRouteId };
    haptics.play('confirmation');
    startTrip(plan, response, createGuidanceState(nowMs), nowMs);
  }

  function handleCheckedRoute({ response }: PlannedRoute): void {
    if (!needsReview(route.response, response)) {
      beginTrip(response);
      return;
    }
    revisePlannedRoute({ ...route, boat, response });
    showToast(
      response.navigability === 'blocked'
        ? { tone: 'danger', title: t('live.recheck.blocked', names) }
        : { tone: 'warning', title: t('live.recheck.changed', names), message: t('live.recheck.changedMessage') },
    );
  }

  function handleFailedCheck(error: unknown): void {
    const isRefusal = hasErrorCode(error, 'NO_ROUTE') || hasErrorCode(error, 'POINT_OFF_WATERWAY');
    const response = isRefusal ? null : adaptRouteToBoat(route.response, route.boat.profile, boat.profile);
    if (response) {
      showToast({ tone: 'warning', title: t('live.recheck.unchecked'), message: t('live.recheck.uncheckedMessage') });
      beginTrip(response);
    } else {
      const message = isRefusal ? getErrorMessage(t, error) : t('live.recheck.failedMessage');
      showToast({ tone: 'danger', title: t('live.recheck.failed', names), message });
    }
  }

  async function start(): Promise<void> {
    if (!(await requestAccess())) {
      return;
    }
    const needsCheck =
      savedRouteId !== undefined ||
      !isSameBoatProfile(route.boat.profile, boat.profile) ||
      createRouteTimer(route.response)({ departureMs: clock.getTimeMs() }).needsNewRoute;
    if (needsCheck) {
      calculation.mutate(
        { stops: route.stops, boat, departureMs: null },
        { onSuccess: handleCheckedRoute, onError: handleFailedCheck },
      );
    } else {
      beginTrip(route.response);
    }
  }

  return { start, isChecking: calculation.isPending };
}
