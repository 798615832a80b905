import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { BrandMark } from '../../components/illustrations/BrandMark';
import { ChartBackdrop } from '../../components/illustrations/ChartBackdrop';
import { Column } from '../../components/Stack';
import { LimitedFontScale, Text } from '../../components/Text';
import { useEntitlementStatus } from '../../hooks/account/useEntitlementStatus';
import { createStyles, useTheme } from '../../theme';

export function PremiumHero(): ReactElement {
  const { t } = useTranslation();
  const { sizes } = useTheme();
  const styles = useStyles();
  const { description } = useEntitlementStatus();
  return (
    <View style={styles.hero}>
      <ChartBackdrop />
      <SafeAreaView edges={['left', 'right']}>
        <Column gap="xs" style={styles.content}>
          <BrandMark size={sizes.mapButton} />
          <LimitedFontScale>
            <Text variant="largeTitle" color="onHeader" role="heading" style={styles.title}>
              {t('premium.title')}
            </Text>
            <Text variant="subhead" color="onHeader" aria-live="polite" style={styles.status}>
              {description}
            </Text>
          </LimitedFontScale>
        </Column>
      </SafeAreaView>
    </View>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  hero: { overflow: 'hidden', backgroundColor: colors.header },
  content: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    padding: spacing.lg,
    paddingTop: spacing.xxl,
  },
  title: { marginTop: spacing.xs },
  status: { maxWidth: '80%' },
}));
