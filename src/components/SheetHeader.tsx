import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createStyles } from '../theme';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface SheetHeaderProps {
  title: ReactNode;
  subtitle?: string;
  onClose: () => void;
}

export function SheetHeader({ title, subtitle, onClose }: SheetHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="sm" style={styles.header}>
      <Column isFlexible gap="xxs" style={styles.titles}>
        {typeof title === 'string' ? (
          <Text variant="title" role="heading" numberOfLines={3}>
            {title}
          </Text>
        ) : (
          title
        )}
        {subtitle !== undefined && (
          <Text variant="subhead" color="textSecondary" numberOfLines={3}>
            {subtitle}
          </Text>
        )}
      </Column>
      <IconButton
        icon="close"
        variant="muted"
        accessibilityLabel={t('common.close')}
        onPress={onClose}
        style={styles.close}
      />
    </Row>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  header: { alignItems: 'flex-start' },
  titles: { minHeight: sizes.minTouchTarget, justifyContent: 'center' },
  close: { marginRight: -spacing.xs },
}));
