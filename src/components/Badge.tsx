import type { ReactElement } from 'react';

import { createStyles, type Tone, TONES, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  /** Defaults to the tone's icon. */
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const { foreground, background, icon: toneIcon } = TONES[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[background] }]}>
      <Icon name={icon ?? toneIcon} size="badge" color={foreground} />
      <Text variant="footnoteStrong" color={foreground} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  badge: { flexShrink: 1, paddingHorizontal: spacing.sm, paddingVertical: spacing.xs, borderRadius: radii.badge },
  label: { flexShrink: 1 },
}));
