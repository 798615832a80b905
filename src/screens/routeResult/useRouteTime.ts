import type { RouteResponse } from '@keelway/domain/route';
import { getRouteUtcOffsetMin } from '@keelway/domain/timing';

import { useFormat } from '../../hooks/useFormat';

export interface RouteTime {
  time: string;
  weekday: string;
  /** The time, preceded by the weekday when that is not the day of departure. */
  text: string;
  isDepartureDay: boolean;
}

/** Returns a function that formats an instant in the local time at a distance along the route. */
export function useRouteTime(route: RouteResponse): (distanceKm: number, epochMs: number) => RouteTime {
  const { formatDate, formatTime, formatWeekday } = useFormat();
  const departureDate = formatDate(Date.parse(route.departureAt), route.departureUtcOffsetMin);
  return (distanceKm, epochMs) => {
    const offsetMin = getRouteUtcOffsetMin(route, distanceKm, epochMs);
    const time = formatTime(epochMs, offsetMin);
    const weekday = formatWeekday(epochMs, offsetMin);
    const isDepartureDay = formatDate(epochMs, offsetMin) === departureDate;
    return { time, weekday, isDepartureDay, text: isDepartureDay ? time : `${weekday} ${time}` };
  };
}

/** The arrival's time, preceded by its weekday when that is not the weekday of `departure`. */
export function formatArrival(departure: RouteTime, arrival: RouteTime): string {
  return arrival.weekday === departure.weekday ? arrival.time : `${arrival.weekday} ${arrival.time}`;
}
