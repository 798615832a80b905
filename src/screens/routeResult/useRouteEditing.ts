import type { LatLng } from '@keelway/domain/geo';
import { isSameBoatProfile } from '@keelway/domain/savedRoute';
import { createRouteTimer } from '@keelway/domain/timing';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/ToastHost';
import { type RoutePlan, useRouteCalculation } from '../../hooks/queries/useRouteCalculation';
import { useActiveBoat } from '../../hooks/useActiveBoat';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { type PlannedRoute, revisePlannedRoute } from '../../stores/plannedRouteStore';
import { replaceStops, setDeparture } from '../../stores/plannerStore';
import { getErrorMessage } from '../../utils/errorMessage';

export interface RouteEditing {
  /** The edit that is being calculated. While it is set, the shown route answers the previous input. */
  pendingPlan: RoutePlan | null;
  changeDeparture(departureMs: number): void;
  changeBoat(): void;
  moveStop(stopIndex: number, position: LatLng): void;
  reverse(): void;
  editStops(): void;
}

/** Edits the shown route. A failed edit keeps the route together with the input that it was calculated for. */
export function useRouteEditing(route: PlannedRoute): RouteEditing {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const activeBoat = useActiveBoat();
  const calculation = useRouteCalculation();
  // A saved route keeps its own boat until the user asks for another.
  const [followsActiveBoat, setFollowsActiveBoat] = useState(false);

  const pendingPlan = calculation.isPending ? calculation.variables : null;

  function recalculate(changes: Partial<RoutePlan>): void {
    const shownPlan = { stops: route.stops, boat: route.boat, departureMs: Date.parse(route.response.departureAt) };
    // An edit builds on one that is still being calculated.
    const plan = { ...(pendingPlan ?? shownPlan), ...changes };
    calculation.mutate(plan, {
      onSuccess(newRoute) {
        revisePlannedRoute(newRoute);
        replaceStops(newRoute.stops);
      },
      onError: error => showToast({ tone: 'danger', title: t('trip.editFailed'), message: getErrorMessage(t, error) }),
    });
  }

  const applyActiveBoat = useEffectEvent(() => {
    if (activeBoat.id !== route.boat.id || !isSameBoatProfile(activeBoat.profile, route.boat.profile)) {
      recalculate({ boat: activeBoat });
    }
  });
  useEffect(() => {
    if (followsActiveBoat && isFocused) {
      applyActiveBoat();
    }
  }, [followsActiveBoat, isFocused, activeBoat]);

  return {
    pendingPlan,
    changeDeparture(departureMs) {
      const retimed = createRouteTimer(route.response)({ departureMs });
      setDeparture(departureMs);
      if (retimed.needsNewRoute || pendingPlan) {
        recalculate({ departureMs });
      } else {
        revisePlannedRoute({ ...route, response: retimed.route });
      }
    },
    changeBoat() {
      navigation.navigate('BoatPicker');
      setFollowsActiveBoat(true);
    },
    moveStop: (stopIndex, position) =>
      recalculate({ stops: route.stops.map((stop, index) => (index === stopIndex ? { name: null, position } : stop)) }),
    reverse: () => recalculate({ stops: [...route.stops].reverse() }),
    editStops() {
      replaceStops(route.stops);
      navigation.popTo('Planner');
    },
  };
}
