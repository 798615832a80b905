import { useQuery, useQueryClient } from '@tanstack/react-query';
import { onIdTokenChanged, type User } from 'firebase/auth';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/ToastHost';
import { useAccountClient } from '../../hooks/account/useAccountData';
import { usePreferenceSync } from '../../hooks/account/usePreferenceSync';
import { useReceiptVerification } from '../../hooks/account/useReceiptVerification';
import { type Account, type AccountDataName, useSessionStore } from '../../stores/accountStore';
import { useServices } from '../ServicesContext';
import { clearUserData } from './clearUserData';

function toAccount(user: User | null): Account | null {
  return user && !user.isAnonymous
    ? { uid: user.uid, email: user.email ?? '', isEmailVerified: user.emailVerified }
    : null;
}

function useSessionSync(): void {
  const { t } = useTranslation();
  const services = useServices();
  const queryClient = useQueryClient();
  useEffect(
    () =>
      onIdTokenChanged(services.backend.auth, user => {
        const account = toAccount(user);
        const previousAccount = useSessionStore.getState().account;
        if (previousAccount && previousAccount.uid !== account?.uid) {
          clearUserData(services, queryClient).catch(services.crashReporter.captureError);
          // The server can also end a session, and the user must learn that their boat is no longer the active one.
          showToast({ tone: 'info', title: t('menu.signedOutTitle'), message: t('menu.signedOutMessage') });
        }
        useSessionStore.setState({ account });
      }),
    [services, queryClient, t],
  );
}

/** Reads the data at every launch and reconnect, however recent the device's copy is. */
function useRefresh(name: AccountDataName): void {
  useQuery({ ...useAccountClient().getQueryOptions(name), refetchOnMount: 'always', refetchOnReconnect: 'always' });
}

function useStoreReceipts(): void {
  const { billing } = useServices();
  const { mutate: verifyReceipt } = useReceiptVerification();
  useEffect(() => billing.onEntitlementChange(receipt => verifyReceipt(receipt)), [billing, verifyReceipt]);
}

/** Synchronises the device with Firebase Authentication, the account's documents and the store. Renders nothing. */
export function AccountSync(): null {
  useSessionSync();
  useRefresh('profile');
  useRefresh('entitlement');
  useRefresh('boats');
  useRefresh('routes');
  usePreferenceSync();
  useStoreReceipts();
  return null;
}
