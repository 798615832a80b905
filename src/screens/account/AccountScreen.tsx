import { displayNameSchema } from '@keelway/domain/account';
import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/Avatar';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { CachedCopyBadge } from '../../components/CachedCopyBadge';
import { RowGroup } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import { EmptyState } from '../../components/EmptyState';
import { FailureBanner } from '../../components/FailureBanner';
import { ListRow } from '../../components/ListRow';
import { NameForm } from '../../components/NameForm';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/ToastHost';
import { useAccount } from '../../hooks/account/useAccount';
import { useAccountData } from '../../hooks/account/useAccountData';
import { useProfileUpdate } from '../../hooks/account/useProfileUpdate';
import { useExclusiveMutation } from '../../hooks/useExclusiveMutation';
import { useFormat } from '../../hooks/useFormat';
import type { StackScreenProps } from '../../navigation/types';
import { sendPasswordMail, sendVerificationMail } from '../../services/account/authRequests';
import { useServices } from '../../services/ServicesContext';
import type { Account } from '../../stores/accountStore';

function DisplayNameDialog({ initialName, onClose }: { initialName: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const profileUpdate = useProfileUpdate();
  return (
    <Dialog title={t('account.nameTitle')} onClose={onClose}>
      <NameForm
        submitLabel={t('common.save')}
        initialName={initialName}
        nameSchema={displayNameSchema}
        mutation={profileUpdate}
        onSubmit={name => profileUpdate.mutate({ displayName: name || null }, { onSuccess: onClose })}
      />
    </Dialog>
  );
}

function ProfileCard({ email }: Account): ReactElement {
  const { t } = useTranslation();
  const { formatDateWithYear } = useFormat();
  const profileQuery = useAccountData('profile');
  const [isEditingName, setIsEditingName] = useState(false);
  const profile = profileQuery.data;

  if (!profile) {
    return <QueryPlaceholder query={profileQuery} errorTitle={t('account.loadFailed')} />;
  }
  return (
    <>
      <CachedCopyBadge query={profileQuery} />
      <RowGroup isInset={false}>
        <ListRow
          isEmphasized
          leading={<Avatar name={profile.displayName ?? email} />}
          title={email}
          subtitle={t('account.memberSince', { date: formatDateWithYear(Date.parse(profile.createdAt)) })}
        />
        <ListRow
          icon="account-outline"
          title={t('form.name')}
          value={profile.displayName ?? t('account.noName')}
          onPress={() => setIsEditingName(true)}
        />
      </RowGroup>
      {isEditingName && (
        <DisplayNameDialog initialName={profile.displayName ?? ''} onClose={() => setIsEditingName(false)} />
      )}
    </>
  );
}

function SecurityActions({ email, isEmailVerified }: Account): ReactElement {
  const { t, i18n } = useTranslation();
  const { auth } = useServices().backend;
  const {
    mutate: sendMail,
    isPending,
    variables: mailKind,
    error,
  } = useExclusiveMutation({
    mutationFn: (kind: 'password' | 'verification') =>
      kind === 'password' ? sendPasswordMail(auth, email, i18n.language) : sendVerificationMail(auth, i18n.language),
    onSuccess: () => showToast({ tone: 'success', title: t('account.linkSent'), message: email }),
  });
  // The link is opened outside the app, so the user is read again whenever the app returns to the foreground.
  useQuery({
    queryKey: ['emailVerification', email],
    queryFn: () => auth.currentUser?.reload().then(() => null) ?? null,
    enabled: !isEmailVerified,
    staleTime: 0,
  });

  return (
    <>
      {!isEmailVerified && (
        <>
          <Banner tone="warning" title={t('account.unverifiedTitle')} message={t('account.unverifiedMessage')} />
          <Button
            variant="secondary"
            icon="email-check-outline"
            label={t('account.sendVerification')}
            isLoading={isPending && mailKind === 'verification'}
            onPress={() => sendMail('verification')}
          />
        </>
      )}
      <Button
        variant="outline"
        icon="lock-reset"
        label={t('account.setPassword')}
        isLoading={isPending && mailKind === 'password'}
        onPress={() => sendMail('password')}
      />
      <FailureBanner title={t('signIn.steps.reset.failure')} error={error} />
    </>
  );
}

export function AccountScreen({ navigation }: StackScreenProps<'Account'>): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  return (
    <Screen>
      {account ? (
        <>
          <ProfileCard {...account} />
          <SecurityActions {...account} />
        </>
      ) : (
        <EmptyState
          icon="account-outline"
          title={t('account.signedOut')}
          action={{ label: t('signIn.title'), onPress: () => navigation.navigate('SignIn') }}
        />
      )}
    </Screen>
  );
}
