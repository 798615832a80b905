import {
  createGuidanceRoute,
  type GuidanceRoute,
  type GuidanceState,
  timeRemainingRoute,
} from '@keelway/domain/guidance';
import type { RouteResponse } from '@keelway/domain/route';
import type { RouteTiming } from '@keelway/domain/timing';
import { z } from 'zod';
import { create } from 'zustand';

import { createPersistedStore } from './persistedStore';
import type { TripPlan } from './tripPlan';

/** The outcome of the latest recalculation of the current deviation. A blocked route is reported, never followed. */
export type Recalculation = { status: 'none' | 'pending' | 'failed' } | { status: 'blocked'; response: RouteResponse };

export interface Trip {
  plan: TripPlan;
  route: GuidanceRoute;
  guidance: GuidanceState;
  /** The rest of the route, timed every few seconds. */
  timing: RouteTiming;
  recalculation: Recalculation;
  canNotify: boolean;
}

/**
 * While there is a trip, `TripHost` runs it and the navigator shows only the Live routing screen. It is not reset with
 * the memory stores, because a session that the server revokes must not end a trip under way.
 */
export const useTripStore = create<{ trip: Trip | null }>(() => ({ trip: null }));

export const useTripSettingsStore = createPersistedStore({
  name: 'tripSettings',
  version: 1,
  schema: z.object({ isMuted: z.boolean(), isNorthUp: z.boolean() }),
  initialState: { isMuted: false, isNorthUp: false },
});

export function getTrip(): Trip | null {
  return useTripStore.getState().trip;
}

export function startTrip(plan: TripPlan, response: RouteResponse, guidance: GuidanceState, nowMs: number): void {
  const trip: Trip = {
    plan,
    route: createGuidanceRoute(response),
    guidance,
    timing: timeRemainingRoute(response, guidance.progressM, nowMs),
    recalculation: { status: 'none' },
    canNotify: true,
  };
  useTripStore.setState({ trip });
}

/** Does nothing once the trip has ended. */
export function updateTrip(changes: Partial<Trip>): void {
  useTripStore.setState(({ trip }) => ({ trip: trip && { ...trip, ...changes } }));
}

export function endTrip(): void {
  useTripStore.setState({ trip: null });
}
