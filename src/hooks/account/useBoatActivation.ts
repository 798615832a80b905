import { activateBoat } from '@keelway/domain/boat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/ToastHost';
import { getErrorMessage } from '../../utils/errorMessage';
import { useBoatUpdate } from './useBoatUpdate';

interface BoatActivation {
  /** Makes `boatId` the account's active boat, or none for null. A failure is shown in a toast. */
  activate: (boatId: string | null, onActivated?: () => void) => void;
  /** The `boatId` of the request under way; undefined when there is none. */
  pendingBoatId: string | null | undefined;
}

export function useBoatActivation(): BoatActivation {
  const { t } = useTranslation();
  const { mutate, isPending } = useBoatUpdate();
  const [requestedBoatId, setRequestedBoatId] = useState<string | null>(null);
  return {
    activate(boatId, onActivated) {
      setRequestedBoatId(boatId);
      mutate(boats => activateBoat(boats, boatId), {
        onSuccess: onActivated,
        onError: error =>
          showToast({ tone: 'danger', title: t('boats.activateFailed'), message: getErrorMessage(t, error) }),
      });
    },
    pendingBoatId: isPending ? requestedBoatId : undefined,
  };
}
