import type { ProductTerm } from '@keelway/domain/entitlement';

export interface Offer {
  term: ProductTerm;
  /** The price of the whole term. */
  price: number;
  /** ISO 4217. */
  currencyCode: string;
}

export type BillingFailure = 'cancelled' | 'unavailable' | 'pending';

export class BillingError extends Error {
  readonly failure: BillingFailure;

  constructor(failure: BillingFailure) {
    super(`The store request failed: ${failure}`);
    this.name = 'BillingError';
    this.failure = failure;
  }
}

/**
 * The device's store. It yields receipts and grants nothing: only `verifyPurchase` turns a receipt into an entitlement.
 * Each call may reject with a `BillingError`.
 */
export interface BillingService {
  getOffers(): Promise<Offer[]>;
  /** Resolves with the purchase's receipt. */
  purchase(term: ProductTerm): Promise<string>;
  /** Resolves with the receipt of the store account's latest subscription, or null when it has none. */
  restore(): Promise<string | null>;
  /** Reports a renewal, a lapse or a completed pending purchase. Returns a function that unsubscribes. */
  onEntitlementChange(listener: (receipt: string) => void): () => void;
}
