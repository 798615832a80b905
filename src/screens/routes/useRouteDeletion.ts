import type { SavedRoute } from '@keelway/domain/savedRoute';
import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { showToast } from '../../components/ToastHost';
import { useAccountClient } from '../../hooks/account/useAccountData';
import { deleteSavedRoute, SAVED_ROUTES_SCOPE } from '../../services/account/savedRouteRepository';
import { getErrorMessage } from '../../utils/errorMessage';

const UNDO_PERIOD_MS = 5000;

interface RouteDeletion {
  deleteRoute: (route: SavedRoute) => void;
  undo: () => void;
  /** The route whose deletion can still be undone. */
  undoableRoute: SavedRoute | null;
  /** The routes that the list leaves out, although they may still be stored. */
  hiddenRouteIds: string[];
}

/**
 * Deletes a route after an undo period. A client cannot create a route, so nothing is sent until that period ends, or
 * until the user deletes another route or leaves the screen or the app.
 */
export function useRouteDeletion(): RouteDeletion {
  const { t } = useTranslation();
  const client = useAccountClient();
  const isFocused = useIsFocused();
  const [undoableRoute, setUndoableRoute] = useState<SavedRoute | null>(null);
  const [sentRouteIds, setSentRouteIds] = useState<string[]>([]);

  const { mutate } = useMutation({
    scope: SAVED_ROUTES_SCOPE,
    mutationFn: async (route: SavedRoute) => {
      await client.runRequest(database => deleteSavedRoute(database, route));
      await client.applyChange('routes', routes => routes.filter(({ id }) => id !== route.id));
    },
    onError(error, route) {
      setSentRouteIds(ids => ids.filter(id => id !== route.id));
      showToast({
        tone: 'danger',
        title: t('routes.deleteFailed', { name: route.name }),
        message: getErrorMessage(t, error),
      });
    },
  });

  function sendDeletion(): void {
    if (undoableRoute) {
      setSentRouteIds(ids => [...ids, undoableRoute.id]);
      setUndoableRoute(null);
      mutate(undoableRoute);
    }
  }

  const endUndoPeriod = useEffectEvent(sendDeletion);
  useEffect(() => {
    if (!undoableRoute) {
      return undefined;
    }
    const timer = setTimeout(endUndoPeriod, isFocused ? UNDO_PERIOD_MS : 0);
    const subscription = AppState.addEventListener('change', state => state === 'background' && endUndoPeriod());
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [undoableRoute, isFocused]);

  return {
    deleteRoute(route) {
      if (route.id !== undoableRoute?.id) {
        sendDeletion();
        setUndoableRoute(route);
      }
    },
    undo: () => setUndoableRoute(null),
    undoableRoute,
    hiddenRouteIds: undoableRoute ? [...sentRouteIds, undoableRoute.id] : sentRouteIds,
  };
}
