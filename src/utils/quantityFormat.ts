import { type LatLng, METERS_PER_KM } from '@keelway/domain/geo';
import type { TFunction } from 'i18next';

import { getDistanceUnits, METERS_PER_FOOT, type RoundingDirection, roundTowards, type UnitPreferences } from './units';

const NO_BREAK_SPACE = '\u00a0';
/** Shorter distances are shown in metres or feet. 995 m would round to 1,000 m. */
const SHORT_DISTANCE_LIMITS_M = { km: 995, mi: 300, nm: 300 };
/** Longer distances are shown without a decimal. */
const MAX_FRACTIONAL_DISTANCE = 1000;
const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

export interface Quantity {
  value: string;
  unit: string;
  /** `value` and `unit`, joined by a no-break space. */
  text: string;
}

export interface QuantityFormat {
  formatNumber(value: number, fractionDigitCount?: number): string;
  formatDistance(distanceKm: number): Quantity;
  /** Like `formatDistance`, but in metres or feet when the distance is short. */
  formatShortDistance(distanceM: number): Quantity;
  /** A distance along a route, such as "km 4.0". */
  formatRoutePosition(distanceKm: number): string;
  formatSpeed(speedKmh: number, fractionDigitCount?: number): Quantity;
  /** A clearance, depth or structure size, rounded down. */
  formatLimit(lengthM: number): Quantity;
  /** A boat's dimension or requirement, rounded up. */
  formatBoatDimension(lengthM: number): Quantity;
  /** Degrees and decimal minutes. */
  formatCoordinates(position: LatLng): string;
  /** Three digits, such as 045°. */
  formatCourse(courseDeg: number): string;
  formatCompassPoint(bearingDeg: number): string;
}

export function createQuantity(value: string, unit: string): Quantity {
  return { value, unit, text: `${value}${NO_BREAK_SPACE}${unit}` };
}

export function createQuantityFormat(t: TFunction, language: string, preferences: UnitPreferences): QuantityFormat {
  const { distanceUnit, speedUnit, kmPerUnit } = getDistanceUnits(preferences);
  const isImperial = preferences.units === 'imperial';
  // Constructing an Intl.NumberFormat is slow on Hermes, so each is created once.
  const numberFormats: Intl.NumberFormat[] = [];

  function formatNumber(value: number, fractionDigitCount = 0): string {
    numberFormats[fractionDigitCount] ??= new Intl.NumberFormat(language, {
      minimumFractionDigits: fractionDigitCount,
      maximumFractionDigits: fractionDigitCount,
    });
    return numberFormats[fractionDigitCount].format(value);
  }

  function formatDistance(distanceKm: number): Quantity {
    const distance = distanceKm / kmPerUnit;
    return createQuantity(
      formatNumber(distance, distance < MAX_FRACTIONAL_DISTANCE ? 1 : 0),
      t(`units.${distanceUnit}`),
    );
  }

  function formatLength(lengthM: number, direction: RoundingDirection): Quantity {
    if (isImperial) {
      return createQuantity(formatNumber(roundTowards(lengthM / METERS_PER_FOOT, direction, 1), 1), t('units.ft'));
    }
    const roundedM = roundTowards(lengthM, direction, 2);
    const hasCentimeters = Math.round(roundedM * 100) % 10 !== 0;
    return createQuantity(formatNumber(roundedM, hasCentimeters ? 2 : 1), t('units.m'));
  }

  function formatAngle(angleDeg: number, hemisphere: string): string {
    const hundredthsOfMinutes = Math.round(Math.abs(angleDeg) * 6000);
    const minutes = formatNumber((hundredthsOfMinutes % 6000) / 100, 2).padStart(5, '0');
    return `${Math.floor(hundredthsOfMinutes / 6000)}°${minutes}′${NO_BREAK_SPACE}${hemisphere}`;
  }

  return {
    formatNumber,
    formatDistance,
    formatShortDistance(distanceM) {
      if (distanceM >= SHORT_DISTANCE_LIMITS_M[distanceUnit]) {
        return formatDistance(distanceM / METERS_PER_KM);
      }
      const length = isImperial ? distanceM / METERS_PER_FOOT : distanceM;
      return createQuantity(formatNumber(Math.round(length / 10) * 10), t(isImperial ? 'units.ft' : 'units.m'));
    },
    formatRoutePosition(distanceKm) {
      const { value, unit } = formatDistance(distanceKm);
      return `${unit}${NO_BREAK_SPACE}${value}`;
    },
    formatSpeed: (speedKmh, fractionDigitCount = 1) =>
      createQuantity(formatNumber(speedKmh / kmPerUnit, fractionDigitCount), t(`units.${speedUnit}`)),
    formatLimit: lengthM => formatLength(lengthM, 'down'),
    formatBoatDimension: lengthM => formatLength(lengthM, 'up'),
    formatCoordinates: ({ lat, lon }) =>
      `${formatAngle(lat, lat < 0 ? 'S' : 'N')}, ${formatAngle(lon, lon < 0 ? 'W' : 'E')}`,
    formatCourse: courseDeg => `${String(Math.round(courseDeg) % 360).padStart(3, '0')}°`,
    formatCompassPoint: bearingDeg => t(`compass.${COMPASS_POINTS[Math.round(bearingDeg / 45) % 8]}`),
  };
}
