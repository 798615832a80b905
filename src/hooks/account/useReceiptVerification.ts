import { type Entitlement, verifyPurchaseEndpoint } from '@keelway/domain/entitlement';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '../../services/ServicesContext';
import { useAccountClient } from './useAccountData';

/** Exchanges a store's receipt for the entitlement. Receipts are verified in the order in which they were issued. */
export function useReceiptVerification(): UseMutationResult<Entitlement, Error, string> {
  const { api } = useServices().backend;
  const client = useAccountClient();
  return useMutation({
    scope: { id: 'receipts' },
    mutationFn: async receipt => {
      await client.ensureProfile();
      const { entitlement } = await api.call(verifyPurchaseEndpoint, { receipt });
      await client.applyChange('entitlement', () => entitlement);
      return entitlement;
    },
  });
}
