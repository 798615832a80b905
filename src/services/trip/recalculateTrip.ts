import {
  createGuidanceRoute,
  createRecalculationRequest,
  isTackingExpected,
  switchGuidanceRoute,
  timeRemainingRoute,
} from '@keelway/domain/guidance';
import { routeEndpoint } from '@keelway/domain/route';

import { getTrip, type Recalculation, updateTrip } from '../../stores/tripStore';
import type { TripAlerts, TripDependencies } from './tripAlerts';

/**
 * Requests a route from the boat through the unvisited stops. Guidance keeps the current route unless the response is
 * a route that the boat can take.
 */
export async function recalculateTrip(
  { backend, clock }: TripDependencies['services'],
  alerts: TripAlerts,
): Promise<void> {
  const requestedTrip = getTrip();
  if (!requestedTrip?.guidance.fix) {
    return;
  }
  const { route, plan } = requestedTrip;
  const { fix, nextStopIndex } = requestedTrip.guidance;
  const isSilent = isTackingExpected(route, requestedTrip.guidance, plan.boat);
  if (requestedTrip.recalculation.status === 'none') {
    updateTrip({ recalculation: { status: 'pending' } });
  }

  // Every failure is handled alike: guidance retries while the boat stays off route.
  const request = createRecalculationRequest(route, nextStopIndex, fix.position, plan.boat);
  const response = await backend.api.call(routeEndpoint, request).catch(() => null);

  const trip = getTrip();
  const isStillNeeded =
    trip?.route === route &&
    trip.guidance.recalculationDueAtMs !== null &&
    trip.guidance.nextStopIndex === nextStopIndex;
  if (!isStillNeeded) {
    return;
  }

  if (response && response.navigability !== 'blocked') {
    const nextRoute = createGuidanceRoute(response);
    const changes = {
      route: nextRoute,
      guidance: switchGuidanceRoute(route, trip.guidance, nextRoute),
      timing: timeRemainingRoute(response, 0, clock.getTimeMs()),
      recalculation: { status: 'none' },
    } as const;
    updateTrip(changes);
    if (!isSilent) {
      alerts.announceNewRoute({ ...trip, ...changes });
    }
    return;
  }

  const recalculation: Recalculation = response ? { status: 'blocked', response } : { status: 'failed' };
  updateTrip({ recalculation });
  const hasStatusChanged = recalculation.status !== trip.recalculation.status;
  if (hasStatusChanged && (recalculation.status === 'blocked' || !isSilent)) {
    alerts.announceKeptRoute({ ...trip, recalculation });
  }
}
