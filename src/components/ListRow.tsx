import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Secondary text at the end of the row. */
  value?: string;
  icon?: IconName;
  /** Replaces `icon`. */
  leading?: ReactNode;
  /** Follows `value`. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  isEmphasized?: boolean;
  /** Makes the row a radio button, which shows a check mark instead of the chevron. */
  isChecked?: boolean;
  hasChevron?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  isDestructive = false,
  isEmphasized = false,
  isChecked,
  onPress,
  hasChevron = onPress !== undefined && isChecked === undefined && !isDestructive,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      {leading ?? (icon && <Icon name={icon} color={isDestructive ? 'danger' : 'textSecondary'} />)}
      <Column style={styles.titles}>
        <Text variant={isEmphasized ? 'bodyStrong' : 'body'} color={isDestructive ? 'danger' : 'text'}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="subhead" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </Column>
      {value !== undefined && (
        <Text variant="subhead" color="textSecondary" numberOfLines={2} style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
      {isChecked !== undefined && (
        <Icon name={isChecked ? 'check-circle' : 'circle-outline'} color={isChecked ? 'primaryText' : 'borderStrong'} />
      )}
      {hasChevron && <Icon name="chevron-right" size="medium" color="textSecondary" />}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'radio'}
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  row: {
    minHeight: sizes.listRowMinHeight,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  titles: { flexGrow: 1, flexShrink: 1 },
  value: { maxWidth: '50%', textAlign: 'right' },
}));
