import { hasErrorCode } from '@keelway/domain/api';
import type { SavedRoute } from '@keelway/domain/savedRoute';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/ToastHost';
import { useAccountClient } from '../../hooks/account/useAccountData';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { readRouteContent } from '../../services/account/savedRouteRepository';
import { readPack } from '../../services/offlinePacks';
import { useServices } from '../../services/ServicesContext';
import { getPackRecord } from '../../stores/offlinePackStore';
import { setPlannedRoute } from '../../stores/plannedRouteStore';
import { getErrorMessage } from '../../utils/errorMessage';
import { getPlannedBoat } from './savedRouteText';

interface RouteOpener {
  /** Loads the route's content, from its offline pack if there is one, and shows it. Of several calls, the last one wins. */
  openRoute: (route: SavedRoute) => void;
  openingRouteId: string | null;
}

export function useOpenRoute(): RouteOpener {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const client = useAccountClient();
  const { files } = useServices();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: async (route: SavedRoute) =>
      (await readPack(files, route.id))?.content ?? client.runRequest(database => readRouteContent(database, route.id)),
  });

  function describeFailure(route: SavedRoute, error: unknown): string {
    if (!hasErrorCode(error, 'NETWORK')) {
      return getErrorMessage(t, error);
    }
    return t(getPackRecord(route.id)?.isDamaged ? 'offlinePack.damagedOffline' : 'offlinePack.missingOffline');
  }

  return {
    openRoute: route =>
      mutate(route, {
        onSuccess(content) {
          // A slow answer must not pull the user away from the screen that they have gone to since.
          if (navigation.isFocused()) {
            setPlannedRoute({ ...content, boat: getPlannedBoat(route), savedRouteId: route.id });
            navigation.navigate('RouteResult');
          }
        },
        onError: error =>
          showToast({ tone: 'danger', title: t('routes.openFailed'), message: describeFailure(route, error) }),
      }),
    openingRouteId: isPending ? variables.id : null,
  };
}
