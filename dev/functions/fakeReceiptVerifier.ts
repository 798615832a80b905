import { ApiError } from '@keelway/domain/api';

import type { ReceiptVerifier } from '../../functions/src/entitlement/receiptVerifier';
import { type FakeReceipt, fakeReceiptSchema, getOwnPurchaseId } from '../accounts/fakeReceipt';

function parseReceipt(receipt: string): FakeReceipt {
  try {
    return fakeReceiptSchema.parse(JSON.parse(receipt));
  } catch {
    throw new ApiError('RECEIPT_REJECTED', 'receipt was not issued by the fake store');
  }
}

/** Believes every well-formed receipt of the fake store. */
export const fakeReceiptVerifier: ReceiptVerifier = {
  async verifyReceipt(receipt, uid) {
    const purchase = parseReceipt(receipt);
    return { ...purchase, purchaseId: purchase.purchaseId ?? getOwnPurchaseId(uid) };
  },
};
