import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StopSymbol } from '../../components/map/markerViews';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormat } from '../../hooks/useFormat';
import type { Stop } from '../../stores/plannerStore';
import { createStyles } from '../../theme';
import { getStopRoleLabel } from '../../utils/stopLabels';

interface StopRowProps {
  stop: Stop | null;
  stopIndex: number;
  stopCount: number;
  error?: string;
  trailing?: ReactNode;
  onPress: () => void;
}

export function StopRow({ stop, stopIndex, stopCount, error, trailing, onPress }: StopRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatCoordinates } = useFormat();
  const styles = useStyles();
  return (
    <Row style={styles.row}>
      <Touchable onPress={onPress} style={styles.content}>
        <View style={styles.rail}>
          <View style={[styles.connector, stopIndex === 0 && styles.hidden]} />
          <StopSymbol stopIndex={stopIndex} stopCount={stopCount} isInvalid={error !== undefined} />
          <View style={[styles.connector, stopIndex === stopCount - 1 && styles.hidden]} />
        </View>
        <Column isFlexible style={styles.texts}>
          <Text variant="footnote" color="textSecondary">
            {getStopRoleLabel(t, stopIndex, stopCount)}
          </Text>
          <Text variant="bodyStrong" color={stop ? 'text' : 'primaryText'} numberOfLines={2}>
            {stop ? (stop.name ?? formatCoordinates(stop.position)) : t('planner.choosePoint')}
          </Text>
          {error !== undefined && (
            <Text variant="footnoteStrong" color="danger" role="alert">
              {error}
            </Text>
          )}
        </Column>
      </Touchable>
      {trailing}
      {stopIndex < stopCount - 1 && <View style={styles.divider} />}
    </Row>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  row: { paddingRight: spacing.xs, backgroundColor: colors.surface },
  content: { flex: 1, flexDirection: 'row', paddingLeft: spacing.md, gap: spacing.md },
  rail: { alignItems: 'center' },
  connector: { flex: 1, width: 2, backgroundColor: colors.inputBorder },
  hidden: { opacity: 0 },
  texts: { paddingVertical: spacing.md },
  divider: {
    position: 'absolute',
    bottom: 0,
    right: 0,
    left: sizes.marker + 2 * spacing.md,
    height: 1,
    backgroundColor: colors.border,
  },
}));
