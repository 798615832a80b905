export const METERS_PER_FOOT = 0.3048;
const KM_PER_MILE = 1.609344;
const KM_PER_NAUTICAL_MILE = 1.852;

export interface UnitPreferences {
  units: 'metric' | 'imperial';
  prefersNauticalUnits: boolean;
}

interface DistanceUnits {
  distanceUnit: 'km' | 'mi' | 'nm';
  speedUnit: 'kmh' | 'mph' | 'kn';
  /** Kilometres in one `distanceUnit`, which is also km/h in one `speedUnit`. */
  kmPerUnit: number;
}

export function getDistanceUnits({ units, prefersNauticalUnits }: UnitPreferences): DistanceUnits {
  if (prefersNauticalUnits) {
    return { distanceUnit: 'nm', speedUnit: 'kn', kmPerUnit: KM_PER_NAUTICAL_MILE };
  }
  return units === 'imperial'
    ? { distanceUnit: 'mi', speedUnit: 'mph', kmPerUnit: KM_PER_MILE }
    : { distanceUnit: 'km', speedUnit: 'kmh', kmPerUnit: 1 };
}

export type RoundingDirection = 'down' | 'up';

/** Absorbs binary floating-point error, so that 4.1 does not round down to 4.09. */
const ROUNDING_EPSILON = 1e-6;

export function roundTowards(value: number, direction: RoundingDirection, fractionDigitCount: number): number {
  const scale = 10 ** fractionDigitCount;
  const scaled = value * scale;
  return (
    (direction === 'down' ? Math.floor(scaled + ROUNDING_EPSILON) : Math.ceil(scaled - ROUNDING_EPSILON)) / scale || 0
  );
}
