import type { RouteResponse } from '@keelway/domain/route';
import { MS_PER_DAY } from '@keelway/domain/time';
import { getRouteUtcOffsetMin } from '@keelway/domain/timing';

import { useFormat } from '../../hooks/useFormat';

/** Later than this after the departure, a weekday could mean two days. */
const MAX_WEEKDAY_OFFSET_MS = 6 * MS_PER_DAY;

export interface RouteTime {
  time: string;
  weekday: string;
  date: string;
  /** The weekday in the week of departure, else the date. */
  day: string;
  /** The time, preceded by `day` when that is not the day of departure. */
  text: string;
  isDepartureDay: boolean;
}

/** Returns a function that formats an instant in the local time at a distance along the route. */
export function useRouteTime(route: RouteResponse): (distanceKm: number, epochMs: number) => RouteTime {
  const { formatDate, formatTime, formatWeekday } = useFormat();
  const departureMs = Date.parse(route.departureAt);
  const departureDate = formatDate(departureMs, route.departureUtcOffsetMin);
  return (distanceKm, epochMs) => {
    const offsetMin = getRouteUtcOffsetMin(route, distanceKm, epochMs);
    const time = formatTime(epochMs, offsetMin);
    const weekday = formatWeekday(epochMs, offsetMin);
    const date = formatDate(epochMs, offsetMin);
    const day = epochMs - departureMs > MAX_WEEKDAY_OFFSET_MS ? date : weekday;
    const isDepartureDay = date === departureDate;
    return { time, weekday, date, day, isDepartureDay, text: isDepartureDay ? time : `${day} ${time}` };
  };
}

/** The arrival's time, preceded by its day when that is not the day of `departure`. */
export function formatArrival(departure: RouteTime, arrival: RouteTime): string {
  return arrival.date === departure.date ? arrival.time : `${arrival.day} ${arrival.time}`;
}
