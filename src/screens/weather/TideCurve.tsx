import type { TideExtreme, TideSample } from '@keelway/domain/tide';
import { MS_PER_HOUR } from '@keelway/domain/time';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Path } from 'react-native-svg';

import { useTheme } from '../../theme';
import { createAreaPath, createLinePath, createScale } from './chartGeometry';

const HEIGHT = 96;
const VERTICAL_MARGIN = 12;
/** Half the time between a high and a low tide, which puts each extreme above its column of the table. */
const END_MARGIN_MS = 3.1 * MS_PER_HOUR;
const NOW_MARGIN_MS = MS_PER_HOUR;
/** A tide of a few centimetres must not look like one of several metres. */
const MIN_HEIGHT_SPAN_M = 0.6;

interface TideCurveProps {
  curve: readonly TideSample[];
  /** The next extremes; there is at least one. */
  extremes: readonly TideExtreme[];
  present: TideSample;
}

/** Decorative: the table below it has the same data. */
export function TideCurve({ curve, extremes, present }: TideCurveProps): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const startMs = Math.min(present.timeMs - NOW_MARGIN_MS, extremes[0].timeMs - END_MARGIN_MS);
  const endMs = extremes[extremes.length - 1].timeMs + END_MARGIN_MS;
  const samples = [...curve, ...extremes]
    .filter(({ timeMs }) => timeMs > startMs - MS_PER_HOUR && timeMs < endMs + MS_PER_HOUR)
    .sort((a, b) => a.timeMs - b.timeMs);
  const heightsM = samples.map(sample => sample.heightM);
  const middleM = (Math.min(...heightsM) + Math.max(...heightsM)) / 2;
  const halfSpanM = Math.max(Math.max(...heightsM) - middleM, MIN_HEIGHT_SPAN_M / 2);
  const getX = createScale([startMs, endMs], [0, width]);
  const getY = createScale([middleM - halfSpanM, middleM + halfSpanM], [HEIGHT - VERTICAL_MARGIN, VERTICAL_MARGIN]);
  const points = samples.map(({ timeMs, heightM }) => ({ x: getX(timeMs), y: getY(heightM) }));
  const lineColor = colors.poi.water;

  return (
    <View aria-hidden onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <Svg width={width} height={HEIGHT}>
        <Path d={createAreaPath(points, HEIGHT)} fill={lineColor} opacity={0.16} />
        <Path d={createLinePath(points)} fill="none" stroke={lineColor} strokeWidth={2.5} strokeLinejoin="round" />
        {extremes.map(({ timeMs, heightM }) => (
          <G key={timeMs}>
            <Line
              x1={getX(timeMs)}
              x2={getX(timeMs)}
              y1={getY(heightM)}
              y2={HEIGHT}
              stroke={lineColor}
              opacity={0.45}
            />
            <Circle
              cx={getX(timeMs)}
              cy={getY(heightM)}
              r={3.5}
              fill={colors.surface}
              stroke={lineColor}
              strokeWidth={2}
            />
          </G>
        ))}
        <Circle
          cx={getX(present.timeMs)}
          cy={getY(present.heightM)}
          r={5.5}
          fill={colors.text}
          stroke={colors.surface}
          strokeWidth={2}
        />
      </Svg>
    </View>
  );
}
