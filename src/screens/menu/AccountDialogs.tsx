import { deleteAccountEndpoint } from '@keelway/domain/account';
import { signOut } from 'firebase/auth';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { ConfirmDialog } from '../../components/Dialog';
import { FailureBanner } from '../../components/FailureBanner';
import { showToast } from '../../components/ToastHost';
import { useEntitlement } from '../../hooks/account/useEntitlement';
import { useExclusiveMutation } from '../../hooks/useExclusiveMutation';
import { useServices } from '../../services/ServicesContext';

const DELETION_TIMEOUT_MS = 60_000;

export function SignOutDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { auth } = useServices().backend;
  const { mutate, isPending, error } = useExclusiveMutation({ mutationFn: () => signOut(auth), onSuccess: onClose });
  return (
    <ConfirmDialog
      title={t('menu.signOutTitle')}
      message={t('menu.signOutMessage')}
      confirmButton={{ label: t('menu.signOutConfirm'), isLoading: isPending, onPress: mutate }}
      onClose={onClose}
    >
      <FailureBanner title={t('menu.signOutFailed')} error={error} />
    </ConfirmDialog>
  );
}

export function DeleteAccountDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { api, auth } = useServices().backend;
  const { isPremium } = useEntitlement();
  const { mutate, isPending, error } = useExclusiveMutation({
    async mutationFn() {
      await api.call(deleteAccountEndpoint, {}, { timeoutMs: DELETION_TIMEOUT_MS });
      await signOut(auth);
    },
    onSuccess() {
      onClose();
      showToast({ tone: 'success', title: t('menu.accountDeleted') });
    },
  });
  return (
    <ConfirmDialog
      title={t('menu.deleteTitle')}
      message={t('menu.deleteMessage')}
      confirmButton={{ label: t('menu.deleteConfirm'), variant: 'danger', isLoading: isPending, onPress: mutate }}
      onClose={onClose}
    >
      {isPremium && (
        <Banner tone="warning" title={t('menu.subscriptionTitle')} message={t('menu.subscriptionMessage')} />
      )}
      <FailureBanner title={t('menu.deleteFailed')} error={error} />
    </ConfirmDialog>
  );
}
