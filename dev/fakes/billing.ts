import {
  type EntitlementState,
  isPremiumState,
  MONTH_COUNT_BY_TERM,
  type ProductTerm,
} from '@keelway/domain/entitlement';
import { formatInstant, MS_PER_DAY } from '@keelway/domain/time';

import { BillingError, type BillingFailure, type BillingService, type Offer } from '../../src/services/billing';
import type { FakeReceipt } from '../accounts/fakeReceipt';

const OFFERS: Offer[] = [
  { term: '1m', price: 7.99, currencyCode: 'EUR' },
  { term: '3m', price: 19.99, currencyCode: 'EUR' },
  { term: '12m', price: 49.99, currencyCode: 'EUR' },
];
const MS_PER_MONTH = 30.5 * MS_PER_DAY;
const GRACE_PERIOD_MS = 16 * MS_PER_DAY;

export interface FakeBilling extends BillingService {
  /** Moves the subscription to `state` and reports its receipt, as a store would. */
  setState(state: EntitlementState): void;
  /** Makes every call fail with `failure`, until it is set to null. */
  setFailure(failure: BillingFailure | null): void;
}

export function createFakeBilling(getNowMs: () => number): FakeBilling {
  const listeners = new Set<(receipt: string) => void>();
  let subscription: FakeReceipt | null = null;
  let currentFailure: BillingFailure | null = null;

  function throwIfFailing(): void {
    if (currentFailure) {
      throw new BillingError(currentFailure);
    }
  }

  function updateSubscription(purchaseId: string | null, productTerm: ProductTerm, state: EntitlementState): string {
    const durationMs = state === 'grace' ? GRACE_PERIOD_MS : MONTH_COUNT_BY_TERM[productTerm] * MS_PER_MONTH;
    const expiresAt = formatInstant(getNowMs() + (isPremiumState(state) ? durationMs : 0));
    subscription = { purchaseId, productTerm, state, expiresAt };
    return JSON.stringify(subscription);
  }

  return {
    async getOffers() {
      throwIfFailing();
      return OFFERS;
    },
    async purchase(term) {
      throwIfFailing();
      return updateSubscription(`purchase-${Math.random()}`, term, 'active');
    },
    async restore() {
      throwIfFailing();
      return subscription && JSON.stringify(subscription);
    },
    onEntitlementChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setState(state) {
      const receipt = updateSubscription(subscription?.purchaseId ?? null, subscription?.productTerm ?? '1m', state);
      listeners.forEach(listener => listener(receipt));
    },
    setFailure(failure) {
      currentFailure = failure;
    },
  };
}
