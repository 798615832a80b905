import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createStyles } from '../theme';
import { getErrorMessage } from '../utils/errorMessage';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: IconName;
  /** Replaces `icon`. */
  illustration?: ReactNode;
  action?: ButtonProps;
}

/** One message and one action, centred in the available space. */
export function EmptyState({ title, message, icon, illustration, action }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="lg" style={styles.container}>
      {illustration ?? (icon && <IconTile icon={icon} isLarge />)}
      <Column gap="sm" style={styles.texts}>
        <Text variant="title" role="heading" isCentered>
          {title}
        </Text>
        {message !== undefined && (
          <Text color="textSecondary" isCentered>
            {message}
          </Text>
        )}
      </Column>
      {action && <Button {...action} style={styles.action} />}
    </Column>
  );
}

interface ErrorStateProps {
  /** Says what failed, such as "Tides could not be loaded". */
  title: string;
  error: unknown;
  onRetry: () => void;
  isRetrying?: boolean;
}

export function ErrorState({ title, error, onRetry, isRetrying }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      title={title}
      message={getErrorMessage(t, error)}
      illustration={<IconTile icon="cloud-alert-outline" tone="danger" isLarge />}
      action={{
        label: t('common.retry'),
        icon: 'refresh',
        variant: 'secondary',
        onPress: onRetry,
        isLoading: isRetrying,
      }}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  action: { minWidth: 160 },
  texts: { maxWidth: 360, width: '100%' },
}));
