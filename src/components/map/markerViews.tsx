import type { StructureKind } from '@keelway/domain/route';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, type Palette, useTheme } from '../../theme';
import { STRUCTURE_ICONS } from '../../utils/findingText';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

interface MarkerViewProps {
  icon: IconName;
  color: string;
  /** The colour of the icon and label. Defaults to the POI palette's. */
  contentColor?: string;
  /** Turns the disc into a pill. */
  label?: string;
}

/** A coloured disc or pill, for use inside a map marker or a list. */
export function MarkerView({ icon, color, contentColor, label }: MarkerViewProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const tint = contentColor ?? colors.poi.onMarker;
  return (
    <View style={[styles.marker, label !== undefined && styles.pill, { backgroundColor: color }]}>
      <Icon name={icon} size="badge" tint={tint} />
      {label !== undefined && (
        <Text variant="footnoteStrong" style={{ color: tint }}>
          {label}
        </Text>
      )}
    </View>
  );
}

/** The red disc or pill of something that stops the boat. */
export function ObstacleSymbol({ icon = 'close-octagon', label }: { icon?: IconName; label?: string }): ReactElement {
  const { colors } = useTheme();
  return <MarkerView icon={icon} label={label} color={colors.dangerFill} contentColor={colors.onDangerFill} />;
}

export function getStructureColor({ poi }: Palette, kind: StructureKind): string {
  return kind === 'lock' ? poi.lock : poi.bridge;
}

export function StructureSymbol({ kind, label }: { kind: StructureKind; label?: string }): ReactElement {
  return <MarkerView icon={STRUCTURE_ICONS[kind]} label={label} color={getStructureColor(useTheme().colors, kind)} />;
}

interface StopSymbolProps {
  stopIndex: number;
  stopCount: number;
  isInvalid?: boolean;
}

/** A ring for the start, a number for a via point and a flag for the destination. */
export function StopSymbol({ stopIndex, stopCount, isInvalid = false }: StopSymbolProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  if (isInvalid) {
    return <ObstacleSymbol icon="exclamation-thick" />;
  }
  if (stopIndex === stopCount - 1) {
    return <MarkerView icon="flag-checkered" color={colors.poi.cluster} />;
  }
  return (
    <View style={[styles.marker, styles.stop]}>
      {stopIndex === 0 ? (
        <View style={styles.startCenter} />
      ) : (
        <Text variant="captionStrong" color="onPrimary" allowFontScaling={false}>
          {stopIndex}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  marker: {
    minWidth: sizes.marker,
    minHeight: sizes.marker,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.poi.markerBorder,
  },
  pill: { paddingHorizontal: spacing.sm, gap: spacing.xs },
  stop: { backgroundColor: colors.primary },
  startCenter: { width: 12, height: 12, borderRadius: radii.pill, backgroundColor: colors.onPrimary },
}));
