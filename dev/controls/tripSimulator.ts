import { getBearingDeg, getDestinationPoint, getPointAtDistance, METERS_PER_KM } from '@keelway/domain/geo';
import type { GuidanceRoute, LocationFix } from '@keelway/domain/guidance';
import { MS_PER_HOUR } from '@keelway/domain/time';
import { create } from 'zustand';

import type { FixListener, LocationService } from '../../src/services/location';
import { getTrip } from '../../src/stores/tripStore';

const FIX_INTERVAL_MS = 1000;
const OFF_ROUTE_OFFSET_M = 250;
/** The heading is that of the chord between the points this far behind and ahead. */
const HEADING_CHORD_M = 15;

interface SimulationSettings {
  /** While false, a trip gets the device's own fixes. */
  isEnabled: boolean;
  speedFactor: number;
  isOffRoute: boolean;
  isGpsLost: boolean;
}

export const useSimulationStore = create<SimulationSettings>(() => ({
  isEnabled: false,
  speedFactor: 10,
  isOffRoute: false,
  isGpsLost: false,
}));

/** Returns the fix of a boat that follows the route `offsetM` to starboard of it. */
export function createRouteFix(
  { points, distancesM }: GuidanceRoute,
  progressM: number,
  offsetM: number,
  speedKmh: number,
): LocationFix {
  const [behind, point, ahead] = [-HEADING_CHORD_M, 0, HEADING_CHORD_M].map(deltaM =>
    getPointAtDistance(points, distancesM, progressM + deltaM),
  );
  const headingDeg = getBearingDeg(behind, ahead);
  const position = getDestinationPoint(point, headingDeg + 90, offsetM);
  return { position, headingDeg, speedKmh, accuracyM: 5, timestampMs: Date.now() };
}

/** Moves a boat along the current trip's route. Returns the function that stops it. */
function simulateTrip(listener: FixListener): () => void {
  let route: GuidanceRoute | undefined;
  let progressM = 0;
  const timer = setInterval(() => {
    const trip = getTrip();
    const { isEnabled, isOffRoute, speedFactor } = useSimulationStore.getState();
    if (!trip || !isEnabled) {
      return;
    }
    const speedKmh = trip.plan.boat.cruiseKmh;
    if (trip.route !== route) {
      // The boat follows a recalculated route.
      route = trip.route;
      progressM = trip.guidance.progressM;
      useSimulationStore.setState({ isOffRoute: false });
    } else {
      // Off route the boat keeps its real speed, so that it is still nearby when the recalculation is due.
      progressM += ((isOffRoute ? 1 : speedFactor) * speedKmh * METERS_PER_KM * FIX_INTERVAL_MS) / MS_PER_HOUR;
    }
    listener(
      createRouteFix(route, progressM, useSimulationStore.getState().isOffRoute ? OFF_ROUTE_OFFSET_M : 0, speedKmh),
    );
  }, FIX_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Wraps `device` so that the simulation replaces or withholds the fixes of a trip. */
export function addTripSimulation<Service extends LocationService>(device: Service): Service {
  return {
    ...device,
    trackPosition(listener: FixListener) {
      const forwardFix: FixListener = fix => !useSimulationStore.getState().isGpsLost && listener(fix);
      // The device keeps tracking, which is what keeps the app running in the background.
      const stopDevice = device.trackPosition(fix => !useSimulationStore.getState().isEnabled && forwardFix(fix));
      const stopSimulation = simulateTrip(forwardFix);
      return () => {
        stopDevice();
        stopSimulation();
      };
    },
  };
}
