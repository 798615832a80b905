import { type Bounds, isWithinBounds, type LatLng, normalizeBearingDeg } from '@keelway/domain/geo';
import { MS_PER_DAY, MS_PER_HOUR } from '@keelway/domain/time';

// Model-written weather: smooth fronts that drift east. It is plausible, and no forecast of anything.

/** Rough boxes in which the marine endpoint has values. */
const SEA_AREAS: Bounds[] = [
  { west: 9.85, south: 54.3, east: 30, north: 60.2 }, // Baltic
  { west: 10.75, south: 53.95, east: 14.5, north: 54.3 }, // Lübeck Bay and Mecklenburg Bay
  { west: 0, south: 53.8, east: 8.95, north: 60 }, // German Bight
  { west: 1.7, south: 51.4, east: 4.85, north: 53.8 }, // Southern North Sea
  { west: -71, south: 38, east: -5, north: 45 }, // North Atlantic
];

/** WMO codes from fair to wet. */
const WEATHER_CODES = [0, 1, 2, 2, 3, 3, 61, 63];

/** Oscillates in [-1, 1] with `periodHours`, later further east. */
function getOscillation({ lat, lon }: LatLng, timeMs: number, periodHours: number): number {
  return Math.sin((2 * Math.PI * (timeMs / MS_PER_HOUR - lon * 1.5 + lat)) / periodHours);
}

function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

/** Returns each Open-Meteo variable that the dev server knows, in the format's default units. */
export function simulateWeather(position: LatLng, timeMs: number): Record<string, number | null> {
  const isAtSea = SEA_AREAS.some(area => isWithinBounds(position, area));
  const windKmh =
    (22 + 10 * getOscillation(position, timeMs, 31) + 6 * getOscillation(position, timeMs, 83)) *
    (isAtSea ? 1.1 : 0.75);
  const wetness = (getOscillation(position, timeMs, 53) + 1) / 2;
  const dayFraction = (timeMs / MS_PER_DAY + position.lon / 360) % 1;
  const yearFraction = (timeMs / MS_PER_DAY / 365.25) % 1;
  const seasonalC = 37 - position.lat / 2 - 8 * Math.cos(2 * Math.PI * (yearFraction - 0.06));
  const waveHeightM = 0.1 + (windKmh / 32) ** 2;
  return {
    temperature_2m: roundToTenth(seasonalC - 3 * Math.cos(2 * Math.PI * (dayFraction - 0.12))),
    wind_speed_10m: roundToTenth(windKmh),
    wind_gusts_10m: roundToTenth(windKmh * (1.4 + 0.08 * getOscillation(position, timeMs, 13))),
    wind_direction_10m: Math.round(normalizeBearingDeg(245 + 70 * getOscillation(position, timeMs, 67))),
    weather_code: WEATHER_CODES[Math.round(wetness * (WEATHER_CODES.length - 1))],
    visibility: Math.round(30 - 24 * wetness) * 1000,
    wave_height: isAtSea ? roundToTenth(waveHeightM) : null,
    wave_period: isAtSea ? roundToTenth(2 + 2.2 * Math.sqrt(waveHeightM)) : null,
  };
}
