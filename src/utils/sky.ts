import type { LatLng } from '@keelway/domain/geo';
import { isSunDown } from '@keelway/domain/sun';
import type { Conditions } from '@keelway/domain/weather';

import type { IconName } from '../components/Icon';

const SKIES = [
  { key: 'clear', codes: [0, 1], icon: 'weather-sunny', nightIcon: 'weather-night' },
  { key: 'partlyCloudy', codes: [2], icon: 'weather-partly-cloudy', nightIcon: 'weather-night-partly-cloudy' },
  { key: 'overcast', codes: [3], icon: 'weather-cloudy' },
  { key: 'fog', codes: [45, 48], icon: 'weather-fog' },
  { key: 'drizzle', codes: [51, 53, 55], icon: 'weather-rainy' },
  { key: 'rain', codes: [61, 63, 65], icon: 'weather-pouring' },
  { key: 'freezingRain', codes: [56, 57, 66, 67], icon: 'weather-snowy-rainy' },
  { key: 'snow', codes: [71, 73, 75, 77, 85, 86], icon: 'weather-snowy' },
  { key: 'showers', codes: [80, 81, 82], icon: 'weather-partly-rainy' },
  { key: 'thunderstorm', codes: [95, 96, 99], icon: 'weather-lightning-rainy' },
] as const;

export interface Sky {
  /** Null for a missing or unknown weather code. */
  key: (typeof SKIES)[number]['key'] | null;
  icon: IconName;
}

/** Groups the WMO weather codes. */
export function describeSky({ weatherCode, timeMs }: Conditions, position: LatLng): Sky {
  const sky = SKIES.find(({ codes }) => codes.some(code => code === weatherCode));
  if (!sky) {
    return { key: null, icon: 'thermometer' };
  }
  return { key: sky.key, icon: 'nightIcon' in sky && isSunDown(position, timeMs) ? sky.nightIcon : sky.icon };
}
