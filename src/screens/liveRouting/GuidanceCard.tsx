import { isGoingWrongWay, type RouteProgress } from '@keelway/domain/guidance';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { type Format, useFormat } from '../../hooks/useFormat';
import type { Trip } from '../../stores/tripStore';
import { createStyles, useTheme } from '../../theme';
import { describeManeuver, MANEUVER_ICONS } from '../../utils/guidanceText';
import { STALE_STYLE } from './staleStyle';
import { StructureRow } from './StructureRow';

interface Instruction {
  icon: IconName;
  headline: string;
  /** Set when the headline is a distance. */
  unit?: string;
  text: string;
}

function getInstruction(t: TFunction, format: Format, { guidance, plan }: Trip, progress: RouteProgress): Instruction {
  if (guidance.hasArrived) {
    return { icon: MANEUVER_ICONS.arrive, headline: t('live.arrived'), text: plan.destinationName };
  }
  if (isGoingWrongWay(guidance)) {
    return { icon: MANEUVER_ICONS.turnAround, headline: t('live.wrongWay'), text: t('live.wrongWayMessage') };
  }
  const { value, unit } = format.formatShortDistance(progress.maneuverDistanceM);
  const text = describeManeuver(t, format, progress.maneuver, plan.destinationName);
  return { icon: MANEUVER_ICONS[progress.maneuver.type], headline: value, unit, text };
}

interface GuidanceCardProps {
  trip: Trip;
  progress: RouteProgress;
  onShowStructures: () => void;
}

/** The next manoeuvre above the next lock or bridge. */
export function GuidanceCard({ trip, progress, onShowStructures }: GuidanceCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { isCompact, sizes } = useTheme();
  const styles = useStyles();
  const { icon, headline, unit, text } = getInstruction(t, format, trip, progress);
  const hasNextStructure =
    !trip.guidance.hasArrived && progress.nextStructureIndex < trip.route.response.structures.length;
  return (
    <View style={styles.card}>
      <Row accessible gap={isCompact ? 'sm' : 'lg'} style={[styles.maneuver, !hasNextStructure && styles.lastSection]}>
        <Icon name={icon} size={isCompact ? 'large' : sizes.minTouchTargetUnderway} color="onHeader" />
        <Column isFlexible style={trip.guidance.signal !== 'ok' && styles.stale}>
          <Text variant={unit && !isCompact ? 'display' : 'largeTitle'} color="onHeader" isTabular>
            {headline}
            {unit && (
              <Text variant="title" color="onHeader">
                {` ${unit}`}
              </Text>
            )}
          </Text>
          <Text variant={isCompact ? 'subheadStrong' : 'headline'} color="onHeader" numberOfLines={2}>
            {text}
          </Text>
        </Column>
      </Row>
      {hasNextStructure && (
        <Touchable accessibilityHint={t('live.structures')} onPress={onShowStructures} style={styles.structure}>
          <StructureRow trip={trip} structureIndex={progress.nextStructureIndex} />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, isCompact, isDark, radii, shadows, spacing }) => ({
  card: {
    borderRadius: radii.card,
    borderWidth: isDark ? 1 : 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  maneuver: {
    paddingHorizontal: isCompact ? spacing.md : spacing.lg,
    paddingVertical: isCompact ? spacing.sm : spacing.md,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.header,
  },
  lastSection: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  structure: { borderTopWidth: isDark ? 1 : 0, borderColor: colors.border },
  stale: STALE_STYLE,
}));
