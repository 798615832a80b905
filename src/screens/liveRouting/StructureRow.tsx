import { getDistanceAheadM } from '@keelway/domain/guidance';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { getStructureColor } from '../../components/map/markerViews';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import type { Trip } from '../../stores/tripStore';
import { createStyles, useTheme } from '../../theme';
import { STRUCTURE_ICONS } from '../../utils/findingText';
import { describeStructure } from '../../utils/structureText';
import { STALE_STYLE } from './staleStyle';

/** A lock or bridge ahead: how to pass it, how far it is and when the boat gets there. */
export function StructureRow({ trip, structureIndex }: { trip: Trip; structureIndex: number }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { colors, isCompact } = useTheme();
  const styles = useStyles();
  const { kind, distanceKm } = trip.route.response.structures[structureIndex];
  const { name, details, arrivalTime, needsAttention } = describeStructure(t, format, trip, structureIndex);
  const kindColor = getStructureColor(colors, kind);
  return (
    <Row gap={isCompact ? 'sm' : 'md'} style={styles.row}>
      <View style={[styles.tile, { backgroundColor: needsAttention ? colors.warningFill : kindColor }]}>
        <Icon
          name={needsAttention ? 'alert' : STRUCTURE_ICONS[kind]}
          tint={needsAttention ? colors.onWarningFill : colors.poi.onMarker}
        />
      </View>
      <Column isFlexible>
        <Text variant="headline" numberOfLines={2}>
          {name}
        </Text>
        <Text
          variant={needsAttention ? 'subheadStrong' : 'subhead'}
          color={needsAttention ? 'warning' : 'textSecondary'}
        >
          {details}
        </Text>
      </Column>
      <Column style={[styles.figures, trip.guidance.signal !== 'ok' && styles.stale]}>
        <Text variant="title" isTabular>
          {format.formatShortDistance(getDistanceAheadM(distanceKm, trip.guidance.progressM)).text}
        </Text>
        <Text variant="subhead" color="textSecondary" isTabular>
          {arrivalTime}
        </Text>
      </Column>
    </Row>
  );
}

const useStyles = createStyles(({ isCompact, radii, sizes, spacing }) => ({
  row: {
    minHeight: sizes.minTouchTargetUnderway,
    paddingHorizontal: isCompact ? spacing.md : spacing.lg,
    paddingVertical: isCompact ? spacing.sm : spacing.md,
  },
  tile: {
    padding: isCompact ? spacing.xs : (sizes.iconTile - sizes.icon.standard) / 2,
    borderRadius: isCompact ? radii.badge : radii.control,
  },
  figures: { alignItems: 'flex-end' },
  stale: STALE_STYLE,
}));
