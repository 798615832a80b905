import { hasErrorCode } from '@keelway/domain/api';
import { useEffect } from 'react';

import { useRouteCalculation } from '../../hooks/queries/useRouteCalculation';
import { useActiveBoat } from '../../hooks/useActiveBoat';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useServices } from '../../services/ServicesContext';
import { setPlannedRoute } from '../../stores/plannedRouteStore';
import { getCompleteStops, usePlannerStore } from '../../stores/plannerStore';

interface PlannerCalculation {
  /** Null until the start and the destination are set. */
  calculate: (() => void) | null;
  isCalculating: boolean;
  error: Error | null;
  /** True when the same request could succeed, as after a timeout. */
  canRetry: boolean;
}

export function usePlannerCalculation(): PlannerCalculation {
  const { haptics } = useServices();
  const navigation = useAppNavigation();
  const boat = useActiveBoat();
  const { stops, departureMs, refusal } = usePlannerStore();
  const { mutate, reset, isPending, error } = useRouteCalculation();
  const completeStops = getCompleteStops(stops);

  // A response to earlier input must not be shown as the answer to the current input.
  const inputKey = JSON.stringify([stops.map(stop => stop?.position), boat.profile, departureMs]);
  useEffect(reset, [reset, inputKey]);

  function calculate(routeStops: NonNullable<typeof completeStops>): void {
    usePlannerStore.setState({ refusal: null });
    mutate(
      { stops: routeStops, boat, departureMs },
      {
        onSuccess(route) {
          haptics.play(route.response.navigability === 'blocked' ? 'warning' : 'success');
          setPlannedRoute(route);
          navigation.navigate('RouteResult');
        },
        onError(failure) {
          haptics.play('error');
          if (hasErrorCode(failure, 'POINT_OFF_WATERWAY') || hasErrorCode(failure, 'NO_ROUTE')) {
            usePlannerStore.setState({ refusal: failure });
          }
        },
      },
    );
  }

  return {
    calculate: completeStops && (() => calculate(completeStops)),
    isCalculating: isPending,
    error: refusal ?? error,
    canRetry: error !== null && refusal === null,
  };
}
