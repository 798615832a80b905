import { MONTH_COUNT_BY_TERM, type ProductTerm } from '@keelway/domain/entitlement';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { Offer } from '../../services/billing';
import { useServices } from '../../services/ServicesContext';
import { createStyles } from '../../theme';
import { formatPrice, getMonthlyPrice, getSavingPercent } from './offerPricing';

interface OfferCardsProps {
  offers: readonly Offer[];
  selectedTerm: ProductTerm;
  onSelect: (term: ProductTerm) => void;
}

export function OfferCards({ offers, selectedTerm, onSelect }: OfferCardsProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { haptics } = useServices();
  const styles = useStyles();
  const bestSavingPercent = Math.max(...offers.map(offer => getSavingPercent(offer, offers)));
  return (
    <View role="radiogroup" aria-label={t('premium.term')} style={styles.cards}>
      {offers.map(offer => {
        const isSelected = offer.term === selectedTerm;
        const isBestSaving = bestSavingPercent > 0 && getSavingPercent(offer, offers) === bestSavingPercent;
        return (
          <Touchable
            key={offer.term}
            role="radio"
            aria-checked={isSelected}
            onPress={() => {
              haptics.play('selection');
              onSelect(offer.term);
            }}
            style={[styles.card, isSelected && styles.selectedCard]}
          >
            {isBestSaving && (
              <View style={styles.saving}>
                <Text variant="captionStrong" color="onPrimary">
                  {t('premium.saving', { percent: bestSavingPercent })}
                </Text>
              </View>
            )}
            <Row gap="xxs">
              {isSelected && <Icon name="check-circle" size="badge" color="primaryText" />}
              <Text variant="subheadStrong" color={isSelected ? 'primaryText' : 'text'}>
                {t('premium.months', { count: MONTH_COUNT_BY_TERM[offer.term] })}
              </Text>
            </Row>
            <Text variant="title">{formatPrice(i18n.language, offer.price, offer.currencyCode)}</Text>
            <Text variant="caption" color="textSecondary">
              {t('premium.monthlyPrice', {
                price: formatPrice(i18n.language, getMonthlyPrice(offer), offer.currencyCode),
              })}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  cards: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.lg, marginTop: spacing.sm },
  card: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xxs,
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedCard: { borderColor: colors.primary, backgroundColor: colors.primarySubtle },
  saving: {
    marginTop: -spacing.xl - spacing.xxs,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
