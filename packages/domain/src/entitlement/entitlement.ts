import { z } from 'zod';

import { instantSchema } from '../time';

export const PRODUCT_TERMS = ['1m', '3m', '12m'] as const;
export type ProductTerm = (typeof PRODUCT_TERMS)[number];
export const MONTH_COUNT_BY_TERM: Record<ProductTerm, number> = { '1m': 1, '3m': 3, '12m': 12 };

export const ENTITLEMENT_STATES = ['none', 'active', 'grace', 'expired'] as const;
export type EntitlementState = (typeof ENTITLEMENT_STATES)[number];

export const FREE_SAVED_ROUTE_LIMIT = 3;

export const entitlementSchema = z.object({
  userId: z.string(),
  tier: z.enum(['free', 'premium']),
  /** Null for an operator's grant. */
  productTerm: z.enum(PRODUCT_TERMS).nullable(),
  /** The end of access: of the paid term when `active`, of the grace period when `grace`. Null never expires. */
  expiresAt: instantSchema.nullable(),
  /** The state when the document was written; `getAccess` applies the clock to it. */
  state: z.enum(ENTITLEMENT_STATES),
  /** The store purchase behind the entitlement; null for an operator's grant. */
  purchaseId: z.string().nullable(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

/** What a user may do at one instant. */
export interface Access {
  state: EntitlementState;
  /** Allows live routing, AIS, offline packs and current-aware timing. */
  isPremium: boolean;
  /** Limits new saves only: routes beyond the limit stay readable. */
  maxSavedRouteCount: number;
}

export function isPremiumState(state: EntitlementState): boolean {
  return state === 'active' || state === 'grace';
}

/** Decides what `entitlement` allows at `nowMs`. Null stands for a guest, or an account that never subscribed. */
export function getAccess(entitlement: Pick<Entitlement, 'state' | 'expiresAt'> | null, nowMs: number): Access {
  const storedState = entitlement?.state ?? 'none';
  const expiresAtMs = entitlement?.expiresAt ? Date.parse(entitlement.expiresAt) : Infinity;
  const state = isPremiumState(storedState) && nowMs >= expiresAtMs ? 'expired' : storedState;
  const isPremium = isPremiumState(state);
  return { state, isPremium, maxSavedRouteCount: isPremium ? Infinity : FREE_SAVED_ROUTE_LIMIT };
}
