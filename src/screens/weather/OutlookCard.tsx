import { getUtcOffsetMin } from '@keelway/domain/time';
import type { Conditions, Forecast } from '@keelway/domain/weather';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Card } from '../../components/Card';
import { CardHeader } from '../../components/feeds/cardParts';
import { WindArrow } from '../../components/feeds/WindArrow';
import { Icon } from '../../components/Icon';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { createStyles } from '../../theme';
import { UNKNOWN_FIGURE } from '../../utils/guidanceText';
import { describeSky } from '../../utils/sky';
import { listForecastSteps } from './ForecastCards';
import { describeSkyAndTemperature, describeWind } from './weatherText';

const STEP_INTERVAL_HOURS = 3;

function OutlookStep({ forecast, step }: { forecast: Forecast; step: Conditions }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const { timeMs, temperatureC, windKmh, windFromDeg, gustKmh } = step;
  const offsetMin = getUtcOffsetMin(forecast.utcOffsets, timeMs);
  const weekday = format.formatWeekday(timeMs, offsetMin);
  const time = format.formatTime(timeMs, offsetMin);
  const sky = describeSky(step, forecast.position);
  const wind = windKmh === null ? UNKNOWN_FIGURE : format.formatSpeed(windKmh, 0).text;
  const label = `${weekday} ${time}: ${describeSkyAndTemperature(t, format, step, sky)}, ${wind}, ${describeWind(t, format, step)}`;

  return (
    <Column gap="xs" accessible aria-label={label} style={styles.step}>
      <Text variant="caption" color="textSecondary" isCentered>
        {`${weekday}\n${time}`}
      </Text>
      <Icon name={sky.icon} />
      <Text variant="subheadStrong">
        {temperatureC === null ? UNKNOWN_FIGURE : format.formatTemperature(temperatureC)}
      </Text>
      {windFromDeg === null ? (
        <Icon name="help" size="small" color="primaryText" />
      ) : (
        <WindArrow windFromDeg={windFromDeg} isSmall />
      )}
      <Text variant="footnoteStrong">{wind}</Text>
      <Text variant="footnote" color="warning">
        {gustKmh === null ? UNKNOWN_FIGURE : format.formatSpeed(gustKmh, 0).text}
      </Text>
    </Column>
  );
}

/** The sky, temperature, wind direction, wind and gusts of the next 48 hours, as a scrolling row. */
export function OutlookCard({ forecast, nowMs }: { forecast: Forecast; nowMs: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const steps = listForecastSteps({ forecast, nowMs }).filter((_, index) => index % STEP_INTERVAL_HOURS === 1);
  return (
    <Card>
      <CardHeader title={t('weather.outlook')}>
        <Text variant="footnote" color="textSecondary">
          {t('weather.outlookLegend')}
        </Text>
      </CardHeader>
      <ScrollView horizontal contentContainerStyle={styles.steps}>
        {steps.map(step => (
          <OutlookStep key={step.timeMs} forecast={forecast} step={step} />
        ))}
      </ScrollView>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  steps: { paddingHorizontal: spacing.sm, paddingBottom: spacing.md },
  step: { alignItems: 'center', paddingHorizontal: spacing.sm },
}));
