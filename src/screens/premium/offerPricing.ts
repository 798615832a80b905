import { MONTH_COUNT_BY_TERM } from '@keelway/domain/entitlement';

import type { Offer } from '../../services/billing';

export function getMonthlyPrice(offer: Offer): number {
  return offer.price / MONTH_COUNT_BY_TERM[offer.term];
}

/** The saving against paying month by month, rounded down so that it is never overstated; 0 without a monthly offer. */
export function getSavingPercent(offer: Offer, offers: readonly Offer[]): number {
  const monthlyOffer = offers.find(({ term }) => term === '1m');
  return monthlyOffer ? Math.max(0, Math.floor(100 * (1 - getMonthlyPrice(offer) / monthlyOffer.price))) : 0;
}

export function formatPrice(language: string, price: number, currencyCode: string): string {
  return new Intl.NumberFormat(language, { style: 'currency', currency: currencyCode }).format(price);
}
