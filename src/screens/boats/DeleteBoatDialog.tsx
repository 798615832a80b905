import { type Boat, removeBoat } from '@keelway/domain/boat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components/Dialog';
import { FailureBanner } from '../../components/FailureBanner';
import { useAccountData } from '../../hooks/account/useAccountData';
import { useBoatUpdate } from '../../hooks/account/useBoatUpdate';

interface DeleteBoatDialogProps {
  boat: Boat;
  onDeleted: () => void;
  onClose: () => void;
}

export function DeleteBoatDialog({ boat, onDeleted, onClose }: DeleteBoatDialogProps): ReactElement {
  const { t } = useTranslation();
  const routeCount = useAccountData('routes').data?.filter(route => route.boatId === boat.id).length ?? 0;
  const { mutate, isPending, error } = useBoatUpdate();
  return (
    <ConfirmDialog
      title={t('boats.deleteTitle', { name: boat.name })}
      message={routeCount > 0 ? t('boats.deleteUsedMessage', { count: routeCount }) : t('boats.deleteMessage')}
      confirmButton={{
        label: t('boats.deleteConfirm'),
        variant: 'danger',
        isLoading: isPending,
        onPress: () => mutate(boats => removeBoat(boats, boat.id), { onSuccess: onDeleted }),
      }}
      onClose={onClose}
    >
      <FailureBanner title={t('form.deleteFailed')} error={error} />
    </ConfirmDialog>
  );
}
