import { ENTITLEMENT_STATES, PRODUCT_TERMS } from '@keelway/domain/entitlement';
import { instantSchema } from '@keelway/domain/time';
import { z } from 'zod';

/** A receipt of the fake store is this object as JSON. */
export const fakeReceiptSchema = z.object({
  /** Null stands for the own subscription of whichever account presents the receipt. */
  purchaseId: z.string().nullable(),
  productTerm: z.enum(PRODUCT_TERMS),
  state: z.enum(ENTITLEMENT_STATES),
  expiresAt: instantSchema,
});
export type FakeReceipt = z.infer<typeof fakeReceiptSchema>;

export function getOwnPurchaseId(uid: string): string {
  return `subscription-of-${uid}`;
}
