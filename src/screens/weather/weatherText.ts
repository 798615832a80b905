import { type Conditions, getBeaufortForce } from '@keelway/domain/weather';
import type { TFunction } from 'i18next';

import type { Format } from '../../hooks/useFormat';
import type { Sky } from '../../utils/sky';

export const UNKNOWN_VALUE = '–';

/** Such as "From SW · gusts 19 kn · 4 Bft"; unknown parts are left out. */
export function describeWind(t: TFunction, format: Format, { windKmh, windFromDeg, gustKmh }: Conditions): string {
  return [
    windFromDeg !== null && t('weather.windFrom', { direction: format.formatCompassPoint(windFromDeg) }),
    gustKmh !== null && t('weather.gusts', { speed: format.formatSpeed(gustKmh, 0).text }),
    windKmh === null ? t('weather.windUnknown') : t('weather.beaufort', { force: getBeaufortForce(windKmh) }),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Such as "17°, overcast". */
export function describeSkyAndTemperature(
  t: TFunction,
  format: Format,
  { temperatureC }: Conditions,
  sky: Sky,
): string {
  const temperature = temperatureC === null ? UNKNOWN_VALUE : format.formatTemperature(temperatureC);
  return sky.key === null ? temperature : `${temperature}, ${t(`weather.sky.${sky.key}`)}`;
}
