import type { ReactElement } from 'react';

import type { PlannedRoute } from '../../stores/plannedRouteStore';
import { SaveRouteButton } from './SaveRouteButton';

/** The footer of the route's sheet. */
export function RouteActions({ route }: { route: PlannedRoute }): ReactElement {
  return <SaveRouteButton route={route} />;
}
