import { getAccess, type ProductTerm } from '@keelway/domain/entitlement';
import { hasErrorCode } from '@keelway/domain/api';
import type { UseMutationResult } from '@tanstack/react-query';

import { useReceiptVerification } from '../../hooks/account/useReceiptVerification';
import { useExclusiveMutation } from '../../hooks/useExclusiveMutation';
import { BillingError, type BillingFailure } from '../../services/billing';
import { useServices } from '../../services/ServicesContext';

export type StoreOutcome = BillingFailure | 'activated' | 'nothingToRestore' | 'rejected' | 'unconfirmed';

/** Buys a term or restores a purchase, and has the server verify the receipt. Only `activated` grants Premium. */
export function useStoreTransaction(): UseMutationResult<StoreOutcome, Error, ProductTerm | 'restore'> {
  const { billing, clock, haptics } = useServices();
  const { mutateAsync: verifyReceipt } = useReceiptVerification();

  async function redeemReceipt(receipt: string | null): Promise<StoreOutcome> {
    try {
      const entitlement = receipt === null ? null : await verifyReceipt(receipt);
      return getAccess(entitlement, clock.getTimeMs()).isPremium ? 'activated' : 'nothingToRestore';
    } catch (error) {
      return hasErrorCode(error, 'RECEIPT_REJECTED') ? 'rejected' : 'unconfirmed';
    }
  }

  return useExclusiveMutation({
    mutationFn: (request: ProductTerm | 'restore') =>
      (request === 'restore' ? billing.restore() : billing.purchase(request)).then(redeemReceipt, (error: unknown) =>
        error instanceof BillingError ? error.failure : 'unavailable',
      ),
    onSuccess: outcome => outcome === 'activated' && haptics.play('success'),
  });
}
