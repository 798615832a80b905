import { useEffect } from 'react';

import { useAccountData } from '../../hooks/account/useAccountData';
import { checkPacks } from '../../services/offlinePacks';
import { useServices } from '../../services/ServicesContext';

/** Checks the device's packs whenever the account's saved routes change. Renders nothing. */
export function PackHost(): null {
  const { crashReporter, files } = useServices();
  const routes = useAccountData('routes').data;

  useEffect(() => {
    if (routes) {
      const routeIds = routes.map(route => route.id);
      checkPacks(files, routeIds).catch(crashReporter.captureError);
    }
  }, [crashReporter, files, routes]);

  return null;
}
