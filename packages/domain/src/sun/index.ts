import { getPosition, getTimes } from 'suncalc';

import type { LatLng } from '../geo';

/** suncalc's apparent altitude at sunrise and sunset: its geometric -0.833°, plus its refraction at the horizon. */
const SUNSET_APPARENT_ALTITUDE_DEG = -0.349;

interface SunTimes {
  /** Null on a day without this event. */
  sunriseMs: number | null;
  sunsetMs: number | null;
  isPolarDay: boolean;
  isPolarNight: boolean;
}

/** Returns the sun's height above its position at sunset: negative after sunset and before sunrise. */
export function getSunElevationDeg({ lat, lon }: LatLng, epochMs: number): number {
  return getPosition(new Date(epochMs), lat, lon).altitude - SUNSET_APPARENT_ALTITUDE_DEG;
}

export function isSunDown(position: LatLng, epochMs: number): boolean {
  return getSunElevationDeg(position, epochMs) < 0;
}

/** Returns sunrise and sunset of the local calendar day that contains `epochMs`. */
export function getSunTimes({ lat, lon }: LatLng, epochMs: number, utcOffsetMin: number): SunTimes {
  const times = getTimes(new Date(epochMs), lat, lon, 0, utcOffsetMin);
  return {
    sunriseMs: times.sunrise?.getTime() ?? null,
    sunsetMs: times.sunset?.getTime() ?? null,
    isPolarDay: times.alwaysUp === true,
    isPolarNight: times.alwaysDown === true,
  };
}
