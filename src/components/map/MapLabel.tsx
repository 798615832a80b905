import type { ReactElement, ReactNode } from 'react';

import { type ColorName, createStyles, type TextVariant } from '../../theme';
import { Row } from '../Stack';
import { Text } from '../Text';

interface MapLabelProps {
  text: string;
  variant?: TextVariant;
  color?: ColorName;
  leading?: ReactNode;
}

/** A small caption that floats on the map, such as a credit or a legend entry. */
export function MapLabel({ text, variant = 'caption', color = 'textSecondary', leading }: MapLabelProps): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="xs" style={styles.label}>
      {leading}
      <Text variant={variant} color={color} style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  label: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.badge,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  text: { flexShrink: 1 },
}));
