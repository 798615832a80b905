import type { RouteContent } from '@keelway/domain/savedRoute';
import type { TFunction } from 'i18next';

import { getStopRoleLabel } from './stopLabels';

/** The stop's own name, else that of the water it lies on, else its role. */
export function getStopName(t: TFunction, { stops, response }: RouteContent, stopIndex: number): string {
  return (
    stops[stopIndex].name ?? response.stops[stopIndex].waterwayName ?? getStopRoleLabel(t, stopIndex, stops.length)
  );
}

/** Such as "Kiel to Marstal". */
export function getRouteTitle(t: TFunction, route: RouteContent): string {
  const from = getStopName(t, route, 0);
  const to = getStopName(t, route, route.stops.length - 1);
  return from === to ? from : t('result.fromTo', { from, to });
}
