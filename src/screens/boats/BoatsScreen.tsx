import type { Boat } from '@keelway/domain/boat';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountList } from '../../components/AccountList';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useAccount } from '../../hooks/account/useAccount';
import { useAccountData } from '../../hooks/account/useAccountData';
import { useBoatActivation } from '../../hooks/account/useBoatActivation';
import { useActiveBoat } from '../../hooks/useActiveBoat';
import type { StackScreenProps } from '../../navigation/types';
import { useHeaderAction } from '../../navigation/useHeaderAction';
import { BoatCard } from './BoatCard';
import { BoatsIllustration } from './BoatsIllustration';
import { DeleteBoatDialog } from './DeleteBoatDialog';

export function BoatsScreen({ navigation }: StackScreenProps<'Boats'>): ReactElement {
  const { t } = useTranslation();
  const isGuest = useAccount() === null;
  const boatsQuery = useAccountData('boats');
  const activeBoatId = useActiveBoat().id;
  const { activate, pendingBoatId } = useBoatActivation();
  const [boatToDelete, setBoatToDelete] = useState<Boat | null>(null);
  const addBoat = (): void => navigation.navigate('BoatEditor');

  useHeaderAction(boatsQuery.data?.length ? { icon: 'plus', label: t('boats.add'), onPress: addBoat } : null);

  return (
    <Screen isScrollable={false}>
      <AccountList
        query={boatsQuery}
        items={boatsQuery.data}
        errorTitle={t('boats.loadFailed')}
        emptyState={
          <EmptyState
            illustration={<BoatsIllustration />}
            title={t(isGuest ? 'boats.guestTitle' : 'boats.emptyTitle')}
            message={t('boats.emptyMessage')}
            action={
              isGuest
                ? { label: t('signIn.title'), icon: 'login', onPress: () => navigation.navigate('SignIn') }
                : { label: t('boats.add'), icon: 'plus', onPress: addBoat }
            }
          />
        }
        renderItem={boat => (
          <BoatCard
            boat={boat}
            isActive={boat.id === activeBoatId}
            isActivating={boat.id === pendingBoatId}
            onEdit={() => navigation.navigate('BoatEditor', { boat })}
            onActivate={() => activate(boat.id)}
            onDelete={() => setBoatToDelete(boat)}
          />
        )}
      />
      {boatToDelete && (
        <DeleteBoatDialog
          boat={boatToDelete}
          onDeleted={() => setBoatToDelete(null)}
          onClose={() => setBoatToDelete(null)}
        />
      )}
    </Screen>
  );
}
