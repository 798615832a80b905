import { METERS_PER_KM } from '@keelway/domain/geo';
import { getSunTimes } from '@keelway/domain/sun';
import { getUtcOffsetMin } from '@keelway/domain/time';
import { findCurrentConditions, type Forecast } from '@keelway/domain/weather';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Divider } from '../../components/Card';
import { Figure } from '../../components/Figure';
import { IconLabel } from '../../components/IconLabel';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { createStyles } from '../../theme';
import { UNKNOWN_FIGURE } from '../../utils/guidanceText';
import { describeSky } from '../../utils/sky';
import { describeSkyAndTemperature, describeWind } from './weatherText';
import { WindCompass } from './WindCompass';

/** Visibility is shown once it is moderate or worse: under 5 nautical miles. */
const GOOD_VISIBILITY_M = 9260;

interface ConditionsCardProps {
  name: string;
  forecast: Forecast;
  nowMs: number;
}

function SunLabels({ forecast: { position, utcOffsets }, nowMs }: Omit<ConditionsCardProps, 'name'>): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const sun = getSunTimes(position, nowMs, getUtcOffsetMin(utcOffsets, nowMs));
  if (sun.isPolarDay) {
    return <IconLabel icon="white-balance-sunny" label={t('weather.polarDay')} />;
  }
  if (sun.isPolarNight) {
    return <IconLabel icon="weather-night" label={t('weather.polarNight')} />;
  }
  const [sunrise, sunset] = [sun.sunriseMs, sun.sunsetMs].map(timeMs => ({
    time: timeMs === null ? UNKNOWN_FIGURE : formatTime(timeMs, getUtcOffsetMin(utcOffsets, timeMs)),
  }));
  return (
    <>
      <IconLabel
        icon="weather-sunset-up"
        label={t('weather.sunrise', sunrise)}
        accessibilityLabel={t('weather.sunriseLabel', sunrise)}
      />
      <IconLabel
        icon="weather-sunset-down"
        label={t('weather.sunset', sunset)}
        accessibilityLabel={t('weather.sunsetLabel', sunset)}
      />
    </>
  );
}

/** The present wind, sky and sun. Renders nothing once `forecast` has ended. */
export function ConditionsCard({ name, forecast, nowMs }: ConditionsCardProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const conditions = findCurrentConditions(forecast, nowMs);
  if (!conditions) {
    return null;
  }
  const { windKmh, windFromDeg, visibilityM } = conditions;
  const sky = describeSky(conditions, forecast.position);

  return (
    <Card>
      <Row gap="sm" isWrapping style={styles.section}>
        <Column gap="xxs" style={styles.wind}>
          <Text variant="bodyStrong" role="heading" numberOfLines={3}>
            {name}
            <Text variant="footnote" color="textSecondary">
              {` · ${format.formatAge(nowMs - Date.parse(forecast.fetchedAt))}`}
            </Text>
          </Text>
          <Figure
            variant="display"
            {...(windKmh === null ? { value: UNKNOWN_FIGURE } : format.formatSpeed(windKmh, 0))}
          />
          <Text variant="subhead">{describeWind(t, format, conditions)}</Text>
        </Column>
        <WindCompass windFromDeg={windFromDeg} />
      </Row>
      <Divider />
      <Row gap="sm" isWrapping style={styles.section}>
        <IconLabel icon={sky.icon} label={describeSkyAndTemperature(t, format, conditions, sky)} />
        <SunLabels forecast={forecast} nowMs={nowMs} />
        {visibilityM !== null && visibilityM < GOOD_VISIBILITY_M && (
          <IconLabel
            icon="eye-outline"
            label={t('weather.visibility', { distance: format.formatDistance(visibilityM / METERS_PER_KM).text })}
          />
        )}
      </Row>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  section: { justifyContent: 'space-between', paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  wind: { flexGrow: 1, flexBasis: '50%' },
}));
