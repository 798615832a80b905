import { useEffect } from 'react';

import { useAccount } from '../../hooks/account/useAccount';
import { useAccountData } from '../../hooks/account/useAccountData';
import { checkPacks } from '../../services/offlinePacks';
import { useServices } from '../../services/ServicesContext';

/** Keeps the device's packs in step with the account's saved routes; a guest has none. Renders nothing. */
export function PackHost(): null {
  const { crashReporter, files } = useServices();
  const isGuest = useAccount() === null;
  const routes = useAccountData('routes').data;

  useEffect(() => {
    const routeIds = isGuest ? [] : routes?.map(route => route.id);
    if (routeIds) {
      checkPacks(files, routeIds).catch(crashReporter.captureError);
    }
  }, [crashReporter, files, isGuest, routes]);

  return null;
}
