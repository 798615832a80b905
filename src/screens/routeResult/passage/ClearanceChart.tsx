import type { LatLng } from '@keelway/domain/geo';
import type { RouteResponse } from '@keelway/domain/route';
import { type ClearanceBar, type ClearanceStatus, createClearanceProfile } from '@keelway/domain/trip';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '../../../components/Icon';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useFormat } from '../../../hooks/useFormat';
import { type ColorName, createStyles, useTheme } from '../../../theme';
import { getFindingName } from '../../../utils/findingText';
import { DetailSection } from '../DetailSection';

const PLOT_HEIGHT = 116;
const BAR_WIDTH = 26;
const AXIS_WIDTH = 46;
const HEAD_SIZE = 16;
/** Higher structures are cut off at this multiple of the air draft, so that the near misses stay readable. */
const MAX_HEIGHT_RATIO = 2.5;

const STATUS_SYMBOLS: Record<ClearanceStatus, { icon: IconName; color: ColorName }> = {
  under: { icon: 'minus-thick', color: 'text' },
  open: { icon: 'triangle', color: 'warning' },
  unknown: { icon: 'help-circle', color: 'warning' },
  blocked: { icon: 'close-octagon', color: 'danger' },
};

interface ClearanceChartProps {
  response: RouteResponse;
  airDraftM: number;
  onShowPosition: (position: LatLng) => void;
}

/** The heights along the route against the boat's air draft. */
export function ClearanceChart({ response, airDraftM, onShowPosition }: ClearanceChartProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { colors, sizes } = useTheme();
  const styles = useStyles();
  const [plotWidth, setPlotWidth] = useState(300);
  const pointsPerKm = (plotWidth - BAR_WIDTH) / (response.distanceKm || 1);
  const bars = useMemo(() => createClearanceProfile(response, BAR_WIDTH / pointsPerKm), [response, pointsPerKm]);
  if (bars.length === 0) {
    return null;
  }
  const tallestM = Math.max(airDraftM * 1.2, ...bars.map(bar => bar.heightM ?? 0));
  const topM = Math.min(tallestM, airDraftM * MAX_HEIGHT_RATIO);
  const toPoints = (heightM: number): number => (Math.min(heightM, topM) / topM) * (PLOT_HEIGHT - 2 * HEAD_SIZE);

  function renderBar({ structure, status, heightM }: ClearanceBar): ReactElement {
    const { icon, color } = STATUS_SYMBOLS[status];
    const height = heightM === null ? null : format.formatLimit(heightM);
    const name = getFindingName(t, structure.name, structure.kind);
    return (
      <Touchable
        key={structure.distanceKm}
        aria-label={[name, height?.text, t(`trip.heights.${status}`)].filter(Boolean).join(', ')}
        accessibilityHint={t('result.showOnMap')}
        hitSlop={(sizes.minTouchTarget - BAR_WIDTH) / 2}
        onPress={() => onShowPosition(structure.position)}
        style={[styles.bar, { left: structure.distanceKm * pointsPerKm }]}
      >
        {status !== 'open' && height && (
          <Text
            variant="captionStrong"
            color={color}
            allowFontScaling={false}
            numberOfLines={1}
            style={styles.barLabel}
          >
            {height.value}
          </Text>
        )}
        <Icon name={icon} size={HEAD_SIZE} color={color} />
        <View
          style={[
            styles.stem,
            { height: toPoints(heightM ?? (status === 'open' ? 0 : airDraftM)), backgroundColor: colors[color] },
          ]}
        />
      </Touchable>
    );
  }

  const statuses = [...new Set(bars.map(bar => bar.status))];
  return (
    <DetailSection title={t('trip.heights.title')}>
      <View>
        <View style={styles.chart}>
          <Text
            variant="captionStrong"
            color="primaryText"
            allowFontScaling={false}
            style={[styles.axisLabel, { bottom: toPoints(airDraftM) - HEAD_SIZE / 2 }]}
          >
            {format.formatBoatDimension(airDraftM).text}
          </Text>
          <View
            style={styles.plot}
            onLayout={event => setPlotWidth(Math.max(2 * BAR_WIDTH, event.nativeEvent.layout.width))}
          >
            <View style={[styles.boatArea, { height: toPoints(airDraftM) }]} />
            {bars.map(renderBar)}
          </View>
        </View>
        <Row style={styles.distanceAxis} aria-hidden>
          {[
            format.formatNumber(0),
            format.formatDistance(response.distanceKm / 2).value,
            format.formatDistance(response.distanceKm).text,
          ].map((label, index) => (
            <Text key={index} variant="caption" color="textSecondary" allowFontScaling={false}>
              {label}
            </Text>
          ))}
        </Row>
      </View>
      <Row isWrapping style={styles.legend}>
        {[
          { icon: 'minus' as const, color: 'primaryText' as const, label: t('trip.heights.boat') },
          ...statuses.map(status => ({ ...STATUS_SYMBOLS[status], label: t(`trip.heights.${status}`) })),
        ].map(({ icon, color, label }) => (
          <Row key={label} gap="xs">
            <Icon name={icon} size={HEAD_SIZE} color={color} />
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
          </Row>
        ))}
      </Row>
    </DetailSection>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  chart: { height: PLOT_HEIGHT, paddingLeft: AXIS_WIDTH },
  axisLabel: { position: 'absolute', left: 0 },
  plot: { flex: 1, borderBottomWidth: 1, borderColor: colors.borderStrong },
  boatArea: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    borderTopWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.primarySubtle,
  },
  bar: { position: 'absolute', top: 0, bottom: 0, width: BAR_WIDTH, alignItems: 'center', justifyContent: 'flex-end' },
  barLabel: { minWidth: BAR_WIDTH + spacing.sm, textAlign: 'center', marginBottom: -spacing.xxs },
  // The stem ends at the centre of the symbol, which marks the height.
  stem: { width: 1.5, marginTop: -HEAD_SIZE / 2 },
  distanceAxis: { paddingLeft: AXIS_WIDTH, paddingTop: spacing.xs, justifyContent: 'space-between' },
  legend: { columnGap: spacing.md, rowGap: spacing.xs },
}));
