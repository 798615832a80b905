import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type ColorName, createStyles, type TextVariant } from '../theme';
import { Text } from './Text';

interface FigureProps {
  value: string;
  unit?: string;
  variant?: TextVariant;
  color?: ColorName;
}

/** A number with a smaller unit. */
export function Figure({ value, unit, variant = 'title', color }: FigureProps): ReactElement {
  return (
    <Text variant={variant} color={color} isTabular>
      {value}
      {unit !== undefined && (
        <Text variant={variant === 'display' ? 'title' : 'subheadStrong'} color="textSecondary">
          {` ${unit}`}
        </Text>
      )}
    </Text>
  );
}

export interface Statistic {
  label: string;
  value: string;
  unit?: string;
}

interface StatisticRowProps extends Pick<FigureProps, 'variant' | 'color'> {
  statistics: readonly Statistic[];
}

/** Labelled figures side by side; they wrap when the text is large. Each reads as "label: value unit". */
export function StatisticRow({ statistics, variant, color }: StatisticRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.clip}>
      <View style={styles.row}>
        {statistics.map(({ label, value, unit }) => (
          <View key={label} accessible aria-label={`${label}: ${value} ${unit ?? ''}`.trim()} style={styles.cell}>
            <Figure value={value} unit={unit} variant={variant} color={color} />
            <Text variant="footnote" color="textSecondary">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

// Every cell has a left border; the negative margin moves that of each line's first cell out of the clip.
const useStyles = createStyles(({ colors, isCompact, spacing }) => {
  const paddingLeft = isCompact ? spacing.sm : spacing.md;
  return {
    clip: { overflow: 'hidden' },
    row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm, marginLeft: -paddingLeft - 1 },
    cell: { flexGrow: 1, paddingLeft, paddingRight: spacing.xs, borderLeftWidth: 1, borderColor: colors.border },
  };
});
