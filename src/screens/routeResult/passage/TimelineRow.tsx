import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Column, Row } from '../../../components/Stack';
import { LimitedFontScale, Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStyles } from '../../../theme';
import type { RouteTime } from '../useRouteTime';

export interface TimelineRowContent {
  symbol: ReactNode;
  title: string;
  subtitle: string;
  badge?: ReactNode;
  onPress: () => void;
}

interface TimelineRowProps extends TimelineRowContent {
  /** Null on a route without headway. */
  time: RouteTime | null;
  positionLabel: string;
  isFirst: boolean;
  isLast: boolean;
}

export function TimelineRow({
  time,
  positionLabel,
  symbol,
  title,
  subtitle,
  badge,
  isFirst,
  isLast,
  onPress,
}: TimelineRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <LimitedFontScale>
        <Column style={styles.times}>
          {time && !time.isDepartureDay && (
            <Text variant="caption" color="textSecondary">
              {time.day}
            </Text>
          )}
          {time && (
            <Text variant="subheadStrong" isTabular>
              {time.time}
            </Text>
          )}
          <Text variant="caption" color="textSecondary">
            {positionLabel}
          </Text>
        </Column>
      </LimitedFontScale>
      <View style={styles.rail}>
        <View style={[styles.line, isFirst && styles.hidden]} />
        {symbol}
        <View style={[styles.line, isLast && styles.hidden]} />
      </View>
      <Column isFlexible style={styles.content}>
        <Text variant="bodyStrong">{title}</Text>
        <Row gap="xs" isWrapping>
          <Text variant="footnote" color="textSecondary" style={styles.subtitle}>
            {subtitle}
          </Text>
          {badge}
        </Row>
      </Column>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  row: { flexDirection: 'row', minHeight: sizes.listRowMinHeight, gap: spacing.sm },
  times: { width: 66, alignItems: 'flex-end', justifyContent: 'center' },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 3, backgroundColor: colors.primary },
  hidden: { opacity: 0 },
  content: { paddingVertical: spacing.sm, justifyContent: 'center' },
  subtitle: { flexGrow: 1, flexShrink: 1 },
}));
