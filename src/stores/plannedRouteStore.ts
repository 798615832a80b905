import type { BoatProfile } from '@keelway/domain/boat';
import type { RouteContent } from '@keelway/domain/savedRoute';

import { createMemoryStore } from './memoryStore';

/** The boat that a route is planned with. `id` and `name` are null for a preset. */
export interface PlanningBoat {
  id: string | null;
  name: string | null;
  profile: BoatProfile;
}

export interface PlannedRoute extends RouteContent {
  boat: PlanningBoat;
  /** The saved route that this was opened from or saved as, if any. */
  savedRouteId?: string;
  /** The saved route that this is a changed version of, which saving it can replace. */
  originalRouteId?: string;
}

/** The route that the RouteResult screen shows. */
export const usePlannedRouteStore = createMemoryStore<{ route: PlannedRoute | null }>({ route: null });

export function setPlannedRoute(route: PlannedRoute): void {
  usePlannedRouteStore.setState({ route });
}

/** Shows `route` as a changed version of the route that is shown now. */
export function revisePlannedRoute(route: PlannedRoute): void {
  usePlannedRouteStore.setState(({ route: previous }) => ({
    route: { ...route, originalRouteId: previous?.savedRouteId ?? previous?.originalRouteId },
  }));
}
