import type { TFunction } from 'i18next';

import { createQuantity, type Quantity, type QuantityFormat } from './quantityFormat';
import { getDistanceUnits, METERS_PER_FOOT, type UnitPreferences } from './units';

const CENTIMETERS_PER_METER = 100;

export interface FeedFormat {
  /** Converts to the unit that `formatSpeed` shows. */
  convertSpeed(speedKmh: number): number;
  /** Converts to the unit that `formatHeight` shows. */
  convertHeight(heightM: number): number;
  formatTemperature(temperatureC: number): string;
  /** A tide or wave height, rounded to the nearest tenth. */
  formatHeight(heightM: number): Quantity;
  formatWaterLevel(levelCm: number): Quantity;
}

export function createFeedFormat(
  t: TFunction,
  { formatNumber }: Pick<QuantityFormat, 'formatNumber'>,
  preferences: UnitPreferences,
): FeedFormat {
  const isImperial = preferences.units === 'imperial';
  const convertHeight = (heightM: number): number => (isImperial ? heightM / METERS_PER_FOOT : heightM);

  /** Rounds first, so that a small negative value does not print as "-0". */
  function formatSigned(value: number, fractionDigitCount: number): string {
    return formatNumber(Number(value.toFixed(fractionDigitCount)) || 0, fractionDigitCount);
  }

  return {
    convertSpeed: speedKmh => speedKmh / getDistanceUnits(preferences).kmPerUnit,
    convertHeight,
    formatTemperature: temperatureC => `${formatSigned(isImperial ? temperatureC * 1.8 + 32 : temperatureC, 0)}°`,
    formatHeight: heightM =>
      createQuantity(formatSigned(convertHeight(heightM), 1), t(isImperial ? 'units.ft' : 'units.m')),
    formatWaterLevel: levelCm =>
      isImperial
        ? createQuantity(formatSigned(convertHeight(levelCm / CENTIMETERS_PER_METER), 2), t('units.ft'))
        : createQuantity(formatSigned(levelCm, 0), t('units.cm')),
  };
}
