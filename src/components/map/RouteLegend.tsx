import type { RouteResponse } from '@keelway/domain/route';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { useFormat } from '../../hooks/useFormat';
import { useTheme } from '../../theme';
import { Row } from '../Stack';
import { MapLabel } from './MapLabel';
import { getLineAppearance, type LineAppearance, MIN_DRAWN_GAP_M } from './RouteLine';

const SAMPLE_WIDTH = 24;

function LineSample({ color, dash }: LineAppearance): ReactElement {
  return (
    <Svg width={SAMPLE_WIDTH} height={4} aria-hidden>
      <Line
        x1={0}
        y1={2}
        x2={SAMPLE_WIDTH}
        y2={2}
        stroke={color}
        strokeWidth={4}
        strokeDasharray={dash?.map(length => length * 0.7)}
      />
    </Svg>
  );
}

/** Labels each special line style that the route has. */
export function RouteLegend({ response }: { response: RouteResponse }): ReactElement {
  const { t } = useTranslation();
  const { formatShortDistance } = useFormat();
  const { colors } = useTheme();
  const maxGapM = Math.max(...response.stops.map(stop => stop.gapM));
  const entries = [
    { style: 'blocked', isShown: response.navigability === 'blocked' },
    { style: 'openWater', isShown: response.segments.some(segment => segment.kind === 'openWater') },
    { style: 'gap', isShown: maxGapM >= MIN_DRAWN_GAP_M },
  ] as const;
  return (
    <Row gap="xxs" isWrapping style={styles.legend}>
      {entries.map(
        ({ style, isShown }) =>
          isShown && (
            <MapLabel
              key={style}
              leading={<LineSample {...getLineAppearance(style, colors)} />}
              text={t(`result.legend.${style}`, { distance: formatShortDistance(maxGapM).text })}
            />
          ),
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ legend: { pointerEvents: 'none' } });
