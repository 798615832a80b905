import { routeEndpoint, type RouteRequest } from '@keelway/domain/route';
import { formatInstant } from '@keelway/domain/time';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '../../services/ServicesContext';
import type { PlannedRoute } from '../../stores/plannedRouteStore';

export interface RoutePlan extends Pick<PlannedRoute, 'stops' | 'boat'> {
  /** Null, or a time in the past, means "leave now". */
  departureMs: number | null;
}

function createRouteRequest({ stops, boat, departureMs }: RoutePlan, nowMs: number): RouteRequest {
  const positions = stops.map(stop => stop.position);
  return {
    start: positions[0],
    end: positions[positions.length - 1],
    vias: positions.slice(1, -1),
    boat: boat.profile,
    departureAt: formatInstant(Math.max(departureMs ?? nowMs, nowMs)),
  };
}

/** Calculates a route. Callbacks given to `mutate` run only for the latest call, and not after `reset`. */
export function useRouteCalculation(): UseMutationResult<PlannedRoute, Error, RoutePlan> {
  const { backend, clock } = useServices();
  return useMutation({
    mutationFn: async plan => ({
      stops: plan.stops,
      boat: plan.boat,
      response: await backend.api.call(routeEndpoint, createRouteRequest(plan, clock.getTimeMs())),
    }),
  });
}
