import { BillingError, type BillingService } from '../billing';

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new BillingError('unavailable'));
}

/** No store is integrated; docs/accounts.md lists what an integration must add. */
export const unavailableBilling: BillingService = {
  getOffers: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  onEntitlementChange: () => () => {},
};
