import { type Access, getAccess } from '@keelway/domain/entitlement';

import { useCurrentTimeMs } from '../useCurrentTimeMs';
import { useAccountData } from './useAccountData';

/** What the user may do now. It follows the clock, and works offline from the last entitlement that was read. */
export function useEntitlement(): Access {
  return getAccess(useAccountData('entitlement').data ?? null, useCurrentTimeMs());
}
