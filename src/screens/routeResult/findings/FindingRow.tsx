import type { ReactElement, ReactNode } from 'react';

import { Icon } from '../../../components/Icon';
import { Column } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStyles, type Tone, TONES } from '../../../theme';
import type { FindingText } from '../../../utils/findingText';

interface FindingRowProps extends FindingText {
  tone: Tone;
  trailing: ReactNode;
  accessibilityHint?: string;
  isExpanded?: boolean;
  onPress: () => void;
}

export function FindingRow({
  tone,
  title,
  message,
  trailing,
  accessibilityHint,
  isExpanded,
  onPress,
}: FindingRowProps): ReactElement {
  const styles = useStyles();
  const { foreground, icon } = TONES[tone];
  return (
    <Touchable onPress={onPress} accessibilityHint={accessibilityHint} aria-expanded={isExpanded} style={styles.row}>
      <Icon name={icon} color={foreground} />
      <Column isFlexible>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="subhead" color="textSecondary">
          {message}
        </Text>
      </Column>
      {trailing}
    </Touchable>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
}));
