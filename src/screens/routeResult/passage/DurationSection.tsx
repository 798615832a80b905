import type { RouteResponse } from '@keelway/domain/route';
import { getDurationBreakdown } from '@keelway/domain/trip';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/useFormat';
import { createStyles, useTheme } from '../../../theme';
import { DetailSection } from '../DetailSection';

interface DurationSectionProps {
  response: RouteResponse;
  cruiseKmh: number;
}

/** Explains the duration and the waits. */
export function DurationSection({ response, cruiseKmh }: DurationSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDuration, formatSignedDuration, formatSpeed } = useFormat();
  const { colors } = useTheme();
  const styles = useStyles();
  const breakdown = getDurationBreakdown(response, cruiseKmh);
  if (!breakdown) {
    return null;
  }
  const { cruisingMin, speedLimitMin, currentMin, lockMin, waitMin } = breakdown;
  const hasTypicalFlow = response.segments.some(segment => segment.flowSource === 'typical');
  const barParts = [
    { minutes: cruisingMin + speedLimitMin + currentMin, color: colors.primary },
    { minutes: lockMin, color: colors.poi.lock },
    { minutes: waitMin, color: colors.warningFill },
  ].filter(part => part.minutes > 0);
  const rows = [
    {
      icon: 'navigation-variant',
      tint: colors.primaryText,
      label: t('trip.breakdown.cruising', { speed: formatSpeed(cruiseKmh).text }),
      minutes: cruisingMin,
    },
    {
      icon: 'speedometer-slow',
      tint: colors.primaryText,
      label: t('trip.breakdown.speedLimits'),
      minutes: speedLimitMin,
    },
    {
      icon: 'waves-arrow-right',
      tint: colors.primaryText,
      label: t(hasTypicalFlow ? 'trip.breakdown.typicalCurrent' : 'trip.breakdown.current'),
      minutes: currentMin,
    },
    {
      icon: 'lock-gates',
      tint: colors.poi.lock,
      label: t('trip.breakdown.locks', { count: response.lockCount }),
      minutes: lockMin,
    },
    { icon: 'clock-outline', tint: colors.warning, label: t('trip.breakdown.waits'), minutes: waitMin },
  ] as const;
  return (
    <DetailSection
      title={t('trip.breakdown.title')}
      footnote={hasTypicalFlow ? t('trip.current.typicalNote') : undefined}
    >
      <Row gap="xxs" aria-hidden>
        {barParts.map(({ minutes, color }, index) => (
          <View key={index} style={[styles.barPart, { flex: minutes, backgroundColor: color }]} />
        ))}
      </Row>
      <Column gap="sm">
        {rows.map(
          ({ icon, tint, label, minutes }, index) =>
            (index === 0 || Math.round(minutes) !== 0) && (
              <Row key={icon} gap="sm" accessible>
                <Icon name={icon} size="small" tint={tint} />
                <Text variant="subhead" style={styles.label}>
                  {label}
                </Text>
                <Text variant="subheadStrong" isTabular>
                  {index === 0 ? formatDuration(minutes) : formatSignedDuration(minutes)}
                </Text>
              </Row>
            ),
        )}
      </Column>
    </DetailSection>
  );
}

const useStyles = createStyles(({ radii }) => ({
  barPart: { height: 6, minWidth: 6, borderRadius: radii.pill },
  label: { flex: 1 },
}));
