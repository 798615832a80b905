import { type LatLng, roundPosition } from '@keelway/domain/geo';
import { MS_PER_MINUTE } from '@keelway/domain/time';
import { findCurrentConditions, weatherEndpoint } from '@keelway/domain/weather';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useEndpointQuery } from '../../hooks/queries/useEndpointQuery';
import { useCurrentTimeMs } from '../../hooks/useCurrentTimeMs';
import { useFormat } from '../../hooks/useFormat';
import { describeSky } from '../../utils/sky';
import { IconLabel } from '../IconLabel';
import { Row } from '../Stack';
import { Text } from '../Text';

/** About 5 km, so that small pans need no request. */
const GRID_SIZE_DEG = 0.05;
const REFRESH_INTERVAL_MS = 15 * MS_PER_MINUTE;

interface WeatherGlanceProps {
  position: LatLng;
  /** Shown while there is no current weather. */
  fallback?: ReactNode;
}

/** The temperature and wind at `position`, in one line. */
export function WeatherGlance({ position, fallback }: WeatherGlanceProps): ReactElement {
  const { t } = useTranslation();
  const { formatCompassPoint, formatSpeed, formatTemperature } = useFormat();
  const nowMs = useCurrentTimeMs();
  const isFocused = useIsFocused();
  const { data } = useEndpointQuery(
    weatherEndpoint,
    { positions: [roundPosition(position, GRID_SIZE_DEG)], forecastHours: 1 },
    { enabled: isFocused, staleTime: REFRESH_INTERVAL_MS, refetchInterval: REFRESH_INTERVAL_MS },
  );
  const conditions = data && findCurrentConditions(data.forecasts[0], nowMs);
  if (!conditions || conditions.windKmh === null) {
    return <>{fallback}</>;
  }
  const { temperatureC, windFromDeg, windKmh } = conditions;
  const direction = windFromDeg === null ? '' : `${formatCompassPoint(windFromDeg)} `;
  return (
    <>
      <Row gap="sm" isWrapping>
        {temperatureC !== null && (
          <IconLabel
            icon={describeSky(conditions, position).icon}
            label={formatTemperature(temperatureC)}
            variant="subhead"
            color="textSecondary"
          />
        )}
        <IconLabel
          icon="weather-windy"
          label={direction + formatSpeed(windKmh, 0).text}
          variant="subhead"
          color="textSecondary"
        />
      </Row>
      <Text variant="caption" color="textSecondary">
        {t('weather.shortCredit')}
      </Text>
    </>
  );
}
