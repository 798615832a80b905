import type { Interval, UtcOffsetPeriods } from '@keelway/domain/time';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { G, Line, Path } from 'react-native-svg';

import { Row } from '../../components/Stack';
import { Text, type TextProps } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { type ColorName, createStyles, useTheme } from '../../theme';
import {
  type ChartSample,
  createAreaPath,
  createLinePath,
  createScale,
  listGridValues,
  listTimeTicks,
  projectRuns,
} from './chartGeometry';

const PLOT = { left: 28, top: 8, bottom: 104 };
const CHART_HEIGHT = 126;
const TIME_LABEL_WIDTH = 64;
/** Keeps a weekday's label clear of "Now". */
const MIN_WEEKDAY_OFFSET = 44;
/** The labels must fit the fixed plot; the chart's accessibility label and the three-hourly list carry the same data. */
const MAX_LABEL_FONT_SCALE = 1.2;
const LEGEND_LINE = { width: 16, height: 4 };

export interface ChartSeries {
  label: string;
  color: ColorName;
  /** A dashed series has no fill. */
  isDashed?: boolean;
  samples: ChartSample[];
}

function useStroke(): (series: ChartSeries) => object {
  const { colors } = useTheme();
  return ({ color, isDashed }) => ({
    stroke: colors[color],
    strokeWidth: isDashed ? 1.5 : 2.5,
    strokeDasharray: isDashed ? [4, 3] : undefined,
    strokeLinejoin: 'round',
  });
}

export function ChartLegend({ seriesList }: { seriesList: ChartSeries[] }): ReactElement {
  const getStroke = useStroke();
  return (
    <Row gap="md" isWrapping>
      {seriesList.map(series => (
        <Row key={series.label} gap="xs">
          <Svg {...LEGEND_LINE} aria-hidden>
            <Line
              x2={LEGEND_LINE.width}
              y1={LEGEND_LINE.height / 2}
              y2={LEGEND_LINE.height / 2}
              {...getStroke(series)}
            />
          </Svg>
          <Text variant="footnote" color="textSecondary">
            {series.label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

function AxisLabel(props: TextProps): ReactElement {
  return (
    <Text
      variant="caption"
      color="textSecondary"
      maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      numberOfLines={1}
      {...props}
    />
  );
}

interface ForecastChartProps {
  seriesList: ChartSeries[];
  period: Interval;
  utcOffsets: UtcOffsetPeriods;
  accessibilityLabel: string;
}

/** Plots values from 0 upwards over the location's days. */
export function ForecastChart({
  seriesList,
  period,
  utcOffsets,
  accessibilityLabel,
}: ForecastChartProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatTime, formatWeekday } = useFormat();
  const { colors } = useTheme();
  const styles = useStyles();
  const getStroke = useStroke();
  const [width, setWidth] = useState(PLOT.left);

  const gridValues = listGridValues(
    Math.max(0, ...seriesList.flatMap(series => series.samples.map(sample => sample.value ?? 0))),
  );
  const getX = createScale([period.startMs, period.endMs], [PLOT.left, width]);
  const getY = createScale([0, gridValues[gridValues.length - 1]], [PLOT.bottom, PLOT.top]);
  const ticks = listTimeTicks(period, utcOffsets);
  const labelledTicks = ticks.filter(
    ({ timeMs, isMidnight }) =>
      getX(timeMs) - PLOT.left > (isMidnight ? MIN_WEEKDAY_OFFSET : TIME_LABEL_WIDTH) &&
      width - getX(timeMs) > TIME_LABEL_WIDTH / 4,
  );

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={styles.chart}
    >
      <Svg width={width} height={CHART_HEIGHT}>
        {gridValues.map(value => (
          <Line key={value} x1={PLOT.left} x2={width} y1={getY(value)} y2={getY(value)} stroke={colors.border} />
        ))}
        {ticks
          .filter(tick => tick.isMidnight)
          .map(({ timeMs }) => (
            <Line
              key={timeMs}
              x1={getX(timeMs)}
              x2={getX(timeMs)}
              y1={PLOT.top}
              y2={PLOT.bottom}
              stroke={colors.inputBorder}
            />
          ))}
        {seriesList.flatMap(series =>
          projectRuns(series.samples, getX, getY).map((run, runIndex) => (
            <G key={`${series.label}-${runIndex}`}>
              {!series.isDashed && (
                <Path d={createAreaPath(run, PLOT.bottom)} fill={colors[series.color]} opacity={0.14} />
              )}
              <Path d={createLinePath(run)} fill="none" {...getStroke(series)} />
            </G>
          )),
        )}
      </Svg>
      {gridValues.map(value => (
        <AxisLabel key={value} style={[styles.valueLabel, { top: getY(value) - PLOT.top }]}>
          {formatNumber(value, gridValues[1] < 1 ? 1 : 0)}
        </AxisLabel>
      ))}
      <AxisLabel variant="captionStrong" color="text" style={[styles.timeLabel, { left: PLOT.left }]}>
        {t('weather.now')}
      </AxisLabel>
      {labelledTicks.map(({ timeMs, offsetMin, isMidnight }) => (
        <AxisLabel
          key={timeMs}
          isCentered
          {...(isMidnight && { variant: 'captionStrong', color: 'text' })}
          style={[styles.timeLabel, { left: getX(timeMs) - TIME_LABEL_WIDTH / 2 }]}
        >
          {isMidnight ? formatWeekday(timeMs, offsetMin) : formatTime(timeMs, offsetMin)}
        </AxisLabel>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  chart: { height: CHART_HEIGHT, marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  valueLabel: { position: 'absolute', width: PLOT.left - spacing.xs, textAlign: 'right' },
  timeLabel: { position: 'absolute', top: PLOT.bottom + spacing.xs, width: TIME_LABEL_WIDTH },
}));
