import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { BrandMark } from '../../components/illustrations/BrandMark';
import { ChartBackdrop } from '../../components/illustrations/ChartBackdrop';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useEntitlementStatus } from '../../hooks/account/useEntitlementStatus';
import { createStyles, useTheme } from '../../theme';

export function PremiumHero({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { sizes } = useTheme();
  const styles = useStyles();
  const { description } = useEntitlementStatus();
  return (
    <View style={styles.hero}>
      <ChartBackdrop />
      <Column gap="xs" style={styles.content}>
        <BrandMark size={sizes.mapButton} />
        <Text variant="largeTitle" color="onHeader" role="heading" style={styles.title}>
          {t('premium.title')}
        </Text>
        <Text variant="subhead" color="onHeader" aria-live="polite" style={styles.status}>
          {description}
        </Text>
      </Column>
      <IconButton
        variant="header"
        icon="close"
        accessibilityLabel={t('common.close')}
        onPress={onClose}
        style={styles.close}
      />
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  hero: { overflow: 'hidden' },
  content: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    padding: spacing.lg,
    paddingTop: spacing.xl,
  },
  title: { marginTop: spacing.xs },
  status: { maxWidth: '70%' },
  close: { position: 'absolute', top: spacing.xs, right: spacing.xs },
}));
