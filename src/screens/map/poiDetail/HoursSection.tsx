import { type DaySchedule, getDaySchedule, type Poi, type PoiSchedule } from '@keelway/domain/places';
import { getUtcOffsetMin } from '@keelway/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useCurrentTimeMs } from '../../../hooks/useCurrentTimeMs';
import { useFormat } from '../../../hooks/useFormat';
import { createStyles } from '../../../theme';

function DayBar({ today: { day, openIntervals }, nowMs }: { today: DaySchedule; nowMs: number }): ReactElement {
  const styles = useStyles();
  const toPercent = (durationMs: number): `${number}%` => `${(100 * durationMs) / (day.endMs - day.startMs)}%`;
  return (
    <View aria-hidden style={styles.track}>
      {openIntervals.map(({ startMs, endMs }) => (
        <View
          key={startMs}
          style={[styles.interval, { left: toPercent(startMs - day.startMs), width: toPercent(endMs - startMs) }]}
        />
      ))}
      <View style={[styles.now, { left: toPercent(nowMs - day.startMs) }]} />
    </View>
  );
}

interface HoursSectionProps {
  poi: Poi;
  schedule: PoiSchedule | null;
}

/** Today's hours in the POI's own time zone. Hours that cannot be evaluated are shown as they are tagged. */
export function HoursSection({ poi, schedule }: HoursSectionProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime, formatWeekday } = useFormat();
  const styles = useStyles();
  const nowMs = useCurrentTimeMs();
  const today = schedule && getDaySchedule(schedule, nowMs);
  if (!schedule || !today) {
    return (
      <Column gap="xxs">
        <Text variant="bodyStrong">{t('poi.hours.title')}</Text>
        <Text color="textSecondary">{poi.hours ?? t('common.unknown')}</Text>
      </Column>
    );
  }

  const { day, openIntervals, isOpen, nextChangeMs } = today;
  const getOffsetMin = (epochMs: number): number => getUtcOffsetMin(schedule.utcOffsets, epochMs);
  const formatLocalTime = (epochMs: number): string => formatTime(epochMs, getOffsetMin(epochMs));

  function describeStatus(): string {
    const openKey = poi.limits ? 'inService' : 'open';
    const statusKey = isOpen ? openKey : 'closed';
    if (nextChangeMs === null) {
      return t(`poi.hours.${statusKey}`);
    }
    const weekday = nextChangeMs > day.endMs ? `${formatWeekday(nextChangeMs, getOffsetMin(nextChangeMs))} ` : '';
    return t(`poi.hours.${statusKey}Until`, { time: weekday + formatLocalTime(nextChangeMs) });
  }

  const intervalTexts = openIntervals.map(({ startMs, endMs }) =>
    startMs === day.startMs && endMs === day.endMs
      ? t('poi.hours.allDay')
      : `${formatLocalTime(startMs)}–${formatLocalTime(endMs)}`,
  );

  return (
    <Column gap="sm">
      <Row gap="sm" isWrapping style={styles.heading}>
        <Text variant="bodyStrong">{t('poi.hours.today')}</Text>
        {schedule.isCertain ? (
          <Badge
            tone={isOpen ? 'success' : 'warning'}
            icon={isOpen ? 'clock-check-outline' : 'clock-remove-outline'}
            label={describeStatus()}
          />
        ) : (
          <Badge tone="warning" icon="clock-alert-outline" label={t('poi.hours.uncertain')} />
        )}
      </Row>
      <DayBar today={today} nowMs={nowMs} />
      <Text variant="subhead" isTabular>
        {schedule.isCertain ? intervalTexts.join(', ') || t('poi.hours.closedToday') : poi.hours}
      </Text>
    </Column>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  heading: { justifyContent: 'space-between' },
  track: { height: spacing.xl - spacing.xs, borderRadius: radii.badge, backgroundColor: colors.surfaceMuted },
  interval: { position: 'absolute', top: 0, bottom: 0, borderRadius: radii.badge, backgroundColor: colors.primary },
  now: {
    position: 'absolute',
    top: -spacing.xs,
    bottom: -spacing.xs,
    width: spacing.sm,
    marginLeft: -spacing.xs,
    borderRadius: radii.pill,
    borderWidth: spacing.xxs,
    borderColor: colors.surface,
    backgroundColor: colors.text,
  },
}));
