import { ApiError } from '@keelway/domain/api';
import type { EntitlementState, ProductTerm } from '@keelway/domain/entitlement';

/** A subscription as its store reports it now. */
export interface VerifiedPurchase {
  /** The same for every receipt and renewal of one subscription. */
  purchaseId: string;
  productTerm: ProductTerm;
  state: EntitlementState;
  /** The end of access, with any grace period. */
  expiresAt: string;
}

export interface ReceiptVerifier {
  /**
   * Asks the store about `receipt`, which the account `uid` presents. Throws RECEIPT_REJECTED for a receipt that is not
   * genuine, and BILLING_UNAVAILABLE when the store cannot answer.
   */
  verifyReceipt(receipt: string, uid: string): Promise<VerifiedPurchase>;
}

/** The production verifier while no store is integrated. */
export const unavailableReceiptVerifier: ReceiptVerifier = {
  verifyReceipt: () => Promise.reject(new ApiError('BILLING_UNAVAILABLE', 'No store is configured')),
};
