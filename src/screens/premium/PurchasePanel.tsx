import type { ProductTerm } from '@keelway/domain/entitlement';
import { useQuery } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { SkeletonCard } from '../../components/Skeleton';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAccount } from '../../hooks/account/useAccount';
import { useAccountGate } from '../../hooks/account/useAccountGate';
import { useEntitlement } from '../../hooks/account/useEntitlement';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useServices } from '../../services/ServicesContext';
import { createStyles, type Tone } from '../../theme';
import { OfferCards } from './OfferCards';
import { formatPrice } from './offerPricing';
import { type StoreOutcome, useStoreTransaction } from './useStoreTransaction';

const TONE_BY_OUTCOME: Record<StoreOutcome, Tone> = {
  activated: 'success',
  cancelled: 'neutral',
  pending: 'info',
  unavailable: 'warning',
  nothingToRestore: 'neutral',
  rejected: 'danger',
  unconfirmed: 'warning',
};

function OutcomeBanner({ outcome }: { outcome: StoreOutcome }): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      tone={TONE_BY_OUTCOME[outcome]}
      title={t(`premium.outcomes.${outcome}.title`)}
      message={t(`premium.outcomes.${outcome}.message`)}
    />
  );
}

export function PurchasePanel(): ReactElement {
  const { t, i18n } = useTranslation();
  const { billing } = useServices();
  const navigation = useAppNavigation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { isPremium } = useEntitlement();
  const [selectedTerm, setSelectedTerm] = useState<ProductTerm>('12m');
  const offersQuery = useQuery({ queryKey: ['offers'], queryFn: () => billing.getOffers(), enabled: !isPremium });
  const offers = offersQuery.data ?? [];
  const selectedOffer = offers.find(({ term }) => term === selectedTerm) ?? offers.at(-1);
  const transaction = useStoreTransaction();
  const isRestoring = transaction.variables === 'restore';
  // A guest may sign in to an account that already has Premium, so signing in never goes on to a purchase by itself.
  const isGuest = useAccount() === null;
  const restore = useAccountGate(() => transaction.mutate('restore'));
  // A pending purchase that the store has since completed is no longer news.
  const outcome = isPremium && transaction.data === 'pending' ? 'activated' : transaction.data;

  function renderOffers(): ReactNode {
    if (offersQuery.isPending) {
      return <SkeletonCard />;
    }
    if (!selectedOffer) {
      return (
        <>
          {outcome !== 'unavailable' && <OutcomeBanner outcome="unavailable" />}
          <Button variant="secondary" icon="refresh" label={t('common.retry')} onPress={offersQuery.refetch} />
        </>
      );
    }
    const price = formatPrice(i18n.language, selectedOffer.price, selectedOffer.currencyCode);
    return (
      <>
        <OfferCards offers={offers} selectedTerm={selectedOffer.term} onSelect={setSelectedTerm} />
        <Button
          label={isGuest ? t('premium.signInToSubscribe') : t(`premium.subscribe.${selectedOffer.term}`, { price })}
          isLoading={transaction.isPending && !isRestoring}
          isDisabled={!isOnline}
          onPress={() => (isGuest ? navigation.navigate('SignIn') : transaction.mutate(selectedOffer.term))}
        />
      </>
    );
  }

  return (
    <>
      {outcome && <OutcomeBanner outcome={outcome} />}
      {isPremium ? <Button label={t('common.done')} onPress={navigation.goBack} /> : renderOffers()}
      <Column>
        {(isPremium || selectedOffer) && (
          <Text variant="footnote" color="textSecondary" isCentered>
            {t(isPremium ? 'premium.manageNote' : 'premium.renewalNote')}
          </Text>
        )}
        <Row isWrapping style={styles.links}>
          <Button
            variant="text"
            label={t('premium.restore')}
            isLoading={transaction.isPending && isRestoring}
            isDisabled={!isOnline}
            onPress={restore}
          />
          <Button variant="text" label={t('terms.title')} onPress={() => navigation.navigate('Terms')} />
        </Row>
      </Column>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({ links: { justifyContent: 'center', columnGap: spacing.sm } }));
