import { z } from 'zod';

import type { Endpoint } from '../api';
import { type Entitlement, entitlementSchema, getAccess } from './entitlement';

const MAX_RECEIPT_LENGTH = 16_384;

export const verifyPurchaseEndpoint = {
  name: 'verifyPurchase',
  requestSchema: z.object({ receipt: z.string().min(1).max(MAX_RECEIPT_LENGTH) }),
  responseSchema: z.object({ entitlement: entitlementSchema }),
} satisfies Endpoint;

function getAccessEndMs(entitlement: Entitlement, nowMs: number): number {
  if (!getAccess(entitlement, nowMs).isPremium) {
    return nowMs;
  }
  return entitlement.expiresAt === null ? Infinity : Date.parse(entitlement.expiresAt);
}

/**
 * Returns the entitlement to keep after a receipt was verified. The store's word on the current purchase always holds;
 * the receipt of another purchase never shortens the access that the user has.
 */
export function selectEntitlement(current: Entitlement | null, verified: Entitlement, nowMs: number): Entitlement {
  if (current === null || current.purchaseId === verified.purchaseId) {
    return verified;
  }
  return getAccessEndMs(current, nowMs) > getAccessEndMs(verified, nowMs) ? current : verified;
}
