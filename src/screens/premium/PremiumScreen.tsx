import { FREE_SAVED_ROUTE_LIMIT } from '@keelway/domain/entitlement';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '../../components/Banner';
import { CachedCopyBadge } from '../../components/CachedCopyBadge';
import { IconButton } from '../../components/IconButton';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Column } from '../../components/Stack';
import { useAccountData } from '../../hooks/account/useAccountData';
import { useEntitlement } from '../../hooks/account/useEntitlement';
import type { StackScreenProps } from '../../navigation/types';
import { createStyles } from '../../theme';
import { PlanComparison } from './PlanComparison';
import { PremiumHero } from './PremiumHero';
import { PurchasePanel } from './PurchasePanel';

export function PremiumScreen({ navigation, route }: StackScreenProps<'Premium'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, right } = useSafeAreaInsets();
  const { isPremium } = useEntitlement();
  const entitlementQuery = useAccountData('entitlement');
  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      <ScrollView style={styles.scrollView}>
        <PremiumHero />
        <SafeAreaView edges={['left', 'right', 'bottom']}>
          <Column gap="md" style={styles.content}>
            <OfflineBanner />
            <CachedCopyBadge query={entitlementQuery} />
            {route.params?.reason === 'routeLimit' && !isPremium && (
              <Banner
                tone="info"
                title={t('premium.routeLimitTitle', { limit: FREE_SAVED_ROUTE_LIMIT })}
                message={t('premium.routeLimitMessage')}
              />
            )}
            <PlanComparison />
            <PurchasePanel />
          </Column>
        </SafeAreaView>
      </ScrollView>
      <IconButton
        variant="header"
        icon="close"
        accessibilityLabel={t('common.close')}
        onPress={navigation.goBack}
        style={[styles.close, { top, right }]}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.header },
  scrollView: { backgroundColor: colors.background },
  close: { position: 'absolute', margin: spacing.xs, borderRadius: radii.pill, backgroundColor: colors.header },
  content: { width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center', padding: spacing.lg },
}));
