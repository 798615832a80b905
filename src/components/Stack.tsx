import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { type Theme, useTheme } from '../theme';

interface StackProps extends ViewProps {
  gap?: keyof Theme['spacing'];
  /** Takes the free space of the parent's main axis, and lets text inside wrap. */
  isFlexible?: boolean;
}

/** A vertical stack. */
export function Column({ gap, isFlexible, style, ...props }: StackProps): ReactElement {
  const { spacing } = useTheme();
  return <View {...props} style={[gap && { gap: spacing[gap] }, isFlexible && styles.flexible, style]} />;
}

/** A horizontal stack with vertically centred children. */
export function Row({ isWrapping, style, ...props }: StackProps & { isWrapping?: boolean }): ReactElement {
  return <Column {...props} style={[styles.row, isWrapping && styles.wrapping, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  flexible: { flex: 1, minWidth: 0 },
});
