import { METERS_PER_KM } from '@keelway/domain/geo';
import type { StructureKind } from '@keelway/domain/route';

import { getTrip } from '../../../src/stores/tripStore';
import { createRouteFix } from '../../controls/tripSimulator';
import type { FakeLocation } from '../../fakes/location';

const FIX_INTERVAL_MS = 2000;

/** A point `distanceM` before the route's first structure of a kind, or before its destination. */
export interface BoatHold {
  beforeStructure?: StructureKind;
  distanceM: number;
  offsetM?: number;
}

export interface BoatDriver {
  /** Reports the same fix until the next call. */
  hold(hold: BoatHold): void;
  loseSignal(): void;
}

/** Lets a screenshot scene put the boat on the current trip's route. */
export function createBoatDriver(location: FakeLocation): BoatDriver {
  let timer: ReturnType<typeof setInterval> | undefined;
  return {
    hold({ beforeStructure, distanceM, offsetM = 0 }) {
      const trip = getTrip();
      if (!trip) {
        throw new Error('hold needs a trip under way');
      }
      const { response } = trip.route;
      const { distanceKm } = response.structures.find(({ kind }) => kind === beforeStructure) ?? response;
      const fix = createRouteFix(trip.route, distanceKm * METERS_PER_KM - distanceM, offsetM, trip.plan.boat.cruiseKmh);
      clearInterval(timer);
      timer = setInterval(() => location.emitFix(fix.position, fix), FIX_INTERVAL_MS);
      location.emitFix(fix.position, fix);
    },
    loseSignal: () => clearInterval(timer),
  };
}
