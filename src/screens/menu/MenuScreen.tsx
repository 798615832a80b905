import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { APP_VERSION } from '../../config/versions';
import { useAccount } from '../../hooks/account/useAccount';
import { useAccountData } from '../../hooks/account/useAccountData';
import { useEntitlementStatus } from '../../hooks/account/useEntitlementStatus';
import { useActiveBoat } from '../../hooks/useActiveBoat';
import type { TabScreenProps } from '../../navigation/types';
import { useSettingsStore } from '../../stores/settingsStore';
import { useTheme } from '../../theme';
import { DeleteAccountDialog, SignOutDialog } from './AccountDialogs';

/** Such as "Marlin and 2 more"; undefined without a boat. */
function useBoatsSummary(): string | undefined {
  const { t } = useTranslation();
  const boats = useAccountData('boats').data ?? [];
  const name = useActiveBoat().name ?? boats.at(0)?.name;
  return name && boats.length > 1 ? t('menu.moreBoats', { name, count: boats.length - 1 }) : name;
}

export function MenuScreen({ navigation }: TabScreenProps<'Menu'>): ReactElement {
  const { t } = useTranslation();
  const { isCompact } = useTheme();
  const account = useAccount();
  const displayName = useAccountData('profile').data?.displayName;
  const routeCount = useAccountData('routes').data?.length;
  const boatsSummary = useBoatsSummary();
  const plan = useEntitlementStatus();
  const units = useSettingsStore(settings => settings.units);
  const prefersNauticalUnits = useSettingsStore(settings => settings.prefersNauticalUnits);
  const unitsName = t(`unitSettings.systems.${units}.title`);
  const [openDialog, setOpenDialog] = useState<'signOut' | 'deleteAccount' | null>(null);

  return (
    <Screen>
      <RowGroup isInset={false}>
        <ListRow
          isEmphasized
          icon="account-outline"
          leading={isCompact ? undefined : <Avatar name={displayName ?? account?.email ?? null} />}
          title={account ? (displayName ?? t('account.title')) : t('menu.signIn')}
          subtitle={account?.email ?? t('menu.signInNote')}
          onPress={() => navigation.navigate(account ? 'Account' : 'SignIn')}
        />
        <ListRow
          icon="star-four-points-outline"
          title={t('premium.name')}
          subtitle={isCompact ? plan.label : undefined}
          value={!isCompact && plan.tone === 'neutral' ? plan.label : undefined}
          trailing={!isCompact && plan.tone !== 'neutral' && <Badge tone={plan.tone} label={plan.label} />}
          onPress={() => navigation.navigate('Premium')}
        />
      </RowGroup>
      <RowGroup>
        <ListRow
          icon="ferry"
          title={t('boats.title')}
          value={boatsSummary}
          onPress={() => navigation.navigate('Boats')}
        />
        <ListRow
          icon="map-marker-path"
          title={t('menu.savedRoutes')}
          value={routeCount ? String(routeCount) : undefined}
          onPress={() => navigation.navigate('Routes')}
        />
        <ListRow
          icon="ruler"
          title={t('unitSettings.title')}
          value={prefersNauticalUnits ? t('menu.nauticalUnits', { units: unitsName }) : unitsName}
          onPress={() => navigation.navigate('Units')}
        />
      </RowGroup>
      <RowGroup>
        <ListRow
          icon="book-open-outline"
          title={t('usage.title')}
          onPress={() => navigation.navigate('UsageInstructions')}
        />
        <ListRow icon="lifebuoy" title={t('support.title')} onPress={() => navigation.navigate('Support')} />
        <ListRow icon="file-document-outline" title={t('terms.title')} onPress={() => navigation.navigate('Terms')} />
      </RowGroup>
      {account && (
        <RowGroup>
          <ListRow
            icon="logout"
            title={t('menu.signOut')}
            hasChevron={false}
            onPress={() => setOpenDialog('signOut')}
          />
          <ListRow
            icon="trash-can-outline"
            title={t('menu.deleteAccount')}
            isDestructive
            onPress={() => setOpenDialog('deleteAccount')}
          />
        </RowGroup>
      )}
      <Text variant="caption" color="textSecondary" isCentered>
        {`${t('common.appName')} ${APP_VERSION}`}
      </Text>
      {openDialog === 'signOut' && <SignOutDialog onClose={() => setOpenDialog(null)} />}
      {openDialog === 'deleteAccount' && <DeleteAccountDialog onClose={() => setOpenDialog(null)} />}
    </Screen>
  );
}
