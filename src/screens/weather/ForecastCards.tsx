import { type Interval, MS_PER_HOUR } from '@keelway/domain/time';
import { type Conditions, DEFAULT_FORECAST_HOURS, findCurrentConditions, type Forecast } from '@keelway/domain/weather';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/feeds/cardParts';
import { useFormat } from '../../hooks/useFormat';
import type { ChartSample } from './chartGeometry';
import { ChartLegend, type ChartSeries, ForecastChart } from './ForecastChart';

type ChartField = keyof Pick<Conditions, 'windKmh' | 'gustKmh' | 'waveHeightM'>;

interface ForecastCardProps {
  forecast: Forecast;
  nowMs: number;
}

/** The 48 hours from the start of the present hour. */
function getForecastPeriod(nowMs: number): Interval {
  const startMs = nowMs - (nowMs % MS_PER_HOUR);
  return { startMs, endMs: startMs + DEFAULT_FORECAST_HOURS * MS_PER_HOUR };
}

export function listForecastSteps({ forecast, nowMs }: ForecastCardProps): Conditions[] {
  const { startMs, endMs } = getForecastPeriod(nowMs);
  return forecast.hourly.filter(step => step.timeMs >= startMs && step.timeMs <= endMs);
}

function listSamples(steps: Conditions[], field: ChartField, convert: (value: number) => number): ChartSample[] {
  return steps.map(({ timeMs, [field]: value }) => ({ timeMs, value: value === null ? null : convert(value) }));
}

function findMaximum(steps: Conditions[], field: ChartField): number | null {
  const values = steps.flatMap(step => step[field] ?? []);
  return values.length > 0 ? Math.max(...values) : null;
}

export function WindCard({ forecast, nowMs }: ForecastCardProps): ReactElement {
  const { t } = useTranslation();
  const { convertSpeed, formatSpeed } = useFormat();
  const steps = listForecastSteps({ forecast, nowMs });
  const seriesList: ChartSeries[] = [
    {
      label: t('weather.windLegend', { unit: formatSpeed(0).unit }),
      color: 'primaryText',
      samples: listSamples(steps, 'windKmh', convertSpeed),
    },
    {
      label: t('weather.gustLegend'),
      color: 'warning',
      isDashed: true,
      samples: listSamples(steps, 'gustKmh', convertSpeed),
    },
  ];
  const [wind, gusts] = [findMaximum(steps, 'windKmh'), findMaximum(steps, 'gustKmh')].map(speedKmh =>
    speedKmh === null ? t('common.unknown') : formatSpeed(speedKmh, 0).text,
  );
  return (
    <Card>
      <CardHeader title={t('weather.forecast')}>
        <ChartLegend seriesList={seriesList} />
      </CardHeader>
      <ForecastChart
        seriesList={seriesList}
        period={getForecastPeriod(nowMs)}
        utcOffsets={forecast.utcOffsets}
        accessibilityLabel={t('weather.windSummary', { wind, gusts })}
      />
    </Card>
  );
}

/** Renders nothing inland, and says so when the wave forecast is missing for another reason. */
export function WaveCard({ forecast, nowMs }: ForecastCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { convertHeight, formatHeight, formatNumber } = useFormat();
  const steps = listForecastSteps({ forecast, nowMs });
  const maxHeightM = findMaximum(steps, 'waveHeightM');
  if (forecast.waveStatus === 'notCovered') {
    return null;
  }
  if (maxHeightM === null) {
    return <Banner tone="warning" title={t('weather.wavesUnavailable')} message={t('weather.wavesUnavailableHint')} />;
  }
  const { waveHeightM = null, wavePeriodSec = null } = findCurrentConditions(forecast, nowMs) ?? {};
  const period = wavePeriodSec === null ? '' : `, ${t('weather.wavePeriod', { seconds: formatNumber(wavePeriodSec) })}`;
  const title = t('weather.waves', { unit: formatHeight(0).unit });
  return (
    <Card>
      <CardHeader title={title}>
        {waveHeightM !== null && (
          <Badge
            tone="info"
            icon="waves"
            label={t('weather.wavesNow', { height: formatHeight(waveHeightM).text }) + period}
          />
        )}
      </CardHeader>
      <ForecastChart
        seriesList={[{ label: title, color: 'primaryText', samples: listSamples(steps, 'waveHeightM', convertHeight) }]}
        period={getForecastPeriod(nowMs)}
        utcOffsets={forecast.utcOffsets}
        accessibilityLabel={t('weather.waveSummary', { height: formatHeight(maxHeightM).text })}
      />
    </Card>
  );
}
