import { type Conditions, getBeaufortForce } from '@keelway/domain/weather';
import type { TFunction } from 'i18next';

import type { Format } from '../../hooks/useFormat';
import { UNKNOWN_FIGURE } from '../../utils/guidanceText';
import { joinLabels } from '../../utils/placeLabels';
import type { Sky } from '../../utils/sky';

/** Such as "From SW · gusts 19 kn · 4 Bft"; unknown parts are left out. */
export function describeWind(t: TFunction, format: Format, { windKmh, windFromDeg, gustKmh }: Conditions): string {
  return joinLabels([
    windFromDeg === null ? null : t('weather.windFrom', { direction: format.formatCompassPoint(windFromDeg) }),
    gustKmh === null ? null : t('weather.gusts', { speed: format.formatSpeed(gustKmh, 0).text }),
    windKmh === null ? t('weather.windUnknown') : t('weather.beaufort', { force: getBeaufortForce(windKmh) }),
  ]);
}

/** Such as "17°, overcast". */
export function describeSkyAndTemperature(
  t: TFunction,
  format: Format,
  { temperatureC }: Conditions,
  sky: Sky,
): string {
  const temperature = temperatureC === null ? UNKNOWN_FIGURE : format.formatTemperature(temperatureC);
  return sky.key === null ? temperature : `${temperature}, ${t(`weather.sky.${sky.key}`)}`;
}
