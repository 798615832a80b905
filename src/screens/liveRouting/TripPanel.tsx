import type { RouteProgress } from '@keelway/domain/guidance';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { type Statistic, StatisticRow } from '../../components/Figure';
import { Row } from '../../components/Stack';
import { useFormat } from '../../hooks/useFormat';
import type { Trip } from '../../stores/tripStore';
import { createStyles, useTheme } from '../../theme';
import { formatEta, UNKNOWN_FIGURE } from '../../utils/guidanceText';
import { STALE_STYLE } from './staleStyle';

interface TripPanelProps {
  trip: Trip;
  progress: RouteProgress;
  onShowStructures: () => void;
  onEnd: () => void;
}

/** Speed, remaining distance and arrival time, above the trip's two actions. */
export function TripPanel({ trip, progress, onShowStructures, onEnd }: TripPanelProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { isCompact, isWide, paletteName, spacing } = useTheme();
  const styles = useStyles();
  const bottomInset = useSafeAreaInsets().bottom;
  const panelStyle = [styles.panel, isWide ? styles.card : { paddingBottom: Math.max(bottomInset, spacing.md) }];
  const { fix, signal, hasArrived } = trip.guidance;

  if (hasArrived) {
    return (
      <View style={panelStyle}>
        <Button icon="check" label={t('common.done')} onPress={onEnd} style={styles.button} />
      </View>
    );
  }

  const speedKmh = fix?.speedKmh ?? null;
  const eta = formatEta(format, trip);
  const statistics: Statistic[] = [
    {
      label: t('live.speed'),
      ...format.formatSpeed(speedKmh ?? 0),
      ...(speedKmh === null && { value: UNKNOWN_FIGURE }),
    },
    { label: t('live.remaining'), ...format.formatShortDistance(progress.remainingM) },
    { label: [t('live.eta'), eta.weekday].filter(Boolean).join(' '), value: eta.time },
  ];
  const isStale = signal !== 'ok';
  return (
    <View style={panelStyle}>
      <View testID="trip-figures" style={isStale && styles.stale}>
        <StatisticRow statistics={statistics} variant={isCompact ? 'title' : 'metric'} />
      </View>
      <Row gap="sm" style={styles.actions}>
        <Button
          variant="secondary"
          icon="format-list-bulleted"
          label={t('live.structures')}
          onPress={onShowStructures}
          style={[styles.button, styles.wideButton]}
        />
        <Button
          variant={paletteName === 'night' ? 'outline' : 'danger'}
          icon="close"
          label={t('live.end')}
          onPress={onEnd}
          style={[styles.button, styles.narrowButton]}
        />
      </Row>
    </View>
  );
}

const useStyles = createStyles(({ colors, isCompact, isDark, radii, shadows, sizes, spacing }) => ({
  panel: {
    padding: isCompact ? spacing.md : spacing.lg,
    gap: isCompact ? spacing.sm : spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderTopWidth: isDark ? 1 : 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    ...shadows.sheet,
  },
  card: { padding: spacing.md, gap: spacing.md, borderRadius: radii.sheet, borderWidth: isDark ? 1 : 0 },
  actions: { alignItems: 'stretch' },
  button: { minHeight: sizes.minTouchTargetUnderway },
  wideButton: { flexGrow: 2, flexShrink: 1 },
  narrowButton: { flexGrow: 1 },
  stale: STALE_STYLE,
}));
