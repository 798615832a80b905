import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../theme';

interface MapControlRowProps {
  start?: ReactNode;
  end?: ReactNode;
  /** Aligns both groups to the row's bottom edge. */
  isBottomAligned?: boolean;
}

/** Two columns of floating controls. Touches between the controls reach the map. */
export function MapControlRow({ start, end, isBottomAligned = false }: MapControlRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, isBottomAligned && styles.bottomAligned]}>
      <View style={styles.start}>{start}</View>
      <View style={styles.end}>{end}</View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm, pointerEvents: 'box-none' },
  bottomAligned: { alignItems: 'flex-end' },
  start: { flex: 1, alignItems: 'flex-start', gap: spacing.sm, pointerEvents: 'box-none' },
  end: { alignItems: 'flex-end', gap: spacing.sm, pointerEvents: 'box-none' },
}));
