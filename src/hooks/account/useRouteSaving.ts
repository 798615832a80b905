import { saveRouteEndpoint } from '@keelway/domain/savedRoute';
import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/ToastHost';
import { createDocumentId } from '../../services/account/firestoreRequest';
import { SAVED_ROUTES_SCOPE } from '../../services/account/savedRouteRepository';
import { useServices } from '../../services/ServicesContext';
import { type PlannedRoute, setPlannedRoute, usePlannedRouteStore } from '../../stores/plannedRouteStore';
import { useExclusiveMutation } from '../useExclusiveMutation';
import { useAccountClient } from './useAccountData';

/** A very long route is several megabytes, sent over a mobile connection. */
const SAVE_TIMEOUT_MS = 90_000;

/** Every attempt to save one route uses one id, so a retry after a lost response does not save it twice. */
const requestIdByRoute = new WeakMap<PlannedRoute, string>();

interface SaveOptions {
  name: string;
  /** The saved route that the server deletes in the same transaction. */
  replacedRouteId?: string;
}

export function useRouteSaving(route: PlannedRoute): UseMutationResult<void, Error, SaveOptions> {
  const { t } = useTranslation();
  const { backend, haptics } = useServices();
  const client = useAccountClient();
  return useExclusiveMutation({
    scope: SAVED_ROUTES_SCOPE,
    async mutationFn({ name, replacedRouteId }: SaveOptions) {
      const { boat, stops, response } = route;
      const id = requestIdByRoute.get(route) ?? createDocumentId(backend.firestore);
      requestIdByRoute.set(route, id);
      await client.ensureProfile();
      const { route: savedRoute } = await backend.api.call(
        saveRouteEndpoint,
        {
          id,
          name,
          replacedRouteId,
          boatId: boat.id,
          boatName: boat.name,
          boatProfile: boat.profile,
          content: { stops, response },
        },
        { timeoutMs: SAVE_TIMEOUT_MS },
      );
      await client.applyChange('routes', routes => [
        savedRoute,
        ...routes.filter(other => other.id !== id && other.id !== replacedRouteId),
      ]);
      if (usePlannedRouteStore.getState().route === route) {
        setPlannedRoute({ ...route, savedRouteId: id, originalRouteId: undefined });
      }
    },
    onSuccess() {
      haptics.play('success');
      showToast({ tone: 'success', title: t('routes.savedToast') });
    },
  });
}
