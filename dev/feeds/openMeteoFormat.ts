import { MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from '@keelway/domain/time';

import { simulateWeather } from './weatherModel';

const CURRENT_INTERVAL_MS = 15 * MS_PER_MINUTE;

/** Answers `/v1/forecast` and `/v1/marine` requests with `timeformat=unixtime`. */
export function getOpenMeteoBody(query: URLSearchParams, nowMs: number): unknown {
  const getList = (name: string): string[] => query.get(name)?.split(',') ?? [];
  const currentMs = nowMs - (nowMs % CURRENT_INTERVAL_MS);
  const hourlyMs = Array.from(
    { length: Number(query.get('forecast_hours')) },
    (_, index) => nowMs - (nowMs % MS_PER_HOUR) + index * MS_PER_HOUR,
  );

  const locations = getList('latitude').map((latitude, index) => {
    const position = { lat: Number(latitude), lon: Number(getList('longitude')[index]) };
    const current = simulateWeather(position, currentMs);
    const hourly = hourlyMs.map(timeMs => simulateWeather(position, timeMs));
    return {
      latitude: position.lat,
      longitude: position.lon,
      utc_offset_seconds: 0,
      timezone: 'GMT',
      current: {
        time: currentMs / MS_PER_SECOND,
        interval: CURRENT_INTERVAL_MS / MS_PER_SECOND,
        ...Object.fromEntries(getList('current').map(variable => [variable, current[variable]])),
      },
      hourly: {
        time: hourlyMs.map(timeMs => timeMs / MS_PER_SECOND),
        ...Object.fromEntries(getList('hourly').map(variable => [variable, hourly.map(step => step[variable])])),
      },
    };
  });
  return locations.length === 1 ? locations[0] : locations;
}
