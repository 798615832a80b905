import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { AccountClient } from '../../services/account/AccountClient';
import { useServices } from '../../services/ServicesContext';
import type { AccountData, AccountDataName } from '../../stores/accountStore';
import { useAccount } from './useAccount';

export function useAccountClient(): AccountClient {
  const services = useServices();
  const queryClient = useQueryClient();
  const uid = useAccount()?.uid ?? null;
  return useMemo(() => new AccountClient(services, queryClient, uid), [services, queryClient, uid]);
}

/** Reads the account's profile, entitlement, boats or routes, starting from the device's copy. A guest has no data. */
export function useAccountData<Name extends AccountDataName>(name: Name): UseQueryResult<AccountData[Name]> {
  return useQuery(useAccountClient().getQueryOptions(name));
}
