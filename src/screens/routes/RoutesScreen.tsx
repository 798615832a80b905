import { FREE_SAVED_ROUTE_LIMIT } from '@keelway/domain/entitlement';
import type { SavedRoute } from '@keelway/domain/savedRoute';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountList } from '../../components/AccountList';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { UndoBanner } from '../../components/UndoBanner';
import { useAccount } from '../../hooks/account/useAccount';
import { useAccountData } from '../../hooks/account/useAccountData';
import { useEntitlement } from '../../hooks/account/useEntitlement';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useHeaderAction } from '../../navigation/useHeaderAction';
import { useServices } from '../../services/ServicesContext';
import { RouteCard } from './RouteCard';
import { RouteMenu } from './RouteMenu';
import { RoutesIllustration } from './RoutesIllustration';
import { useOpenRoute } from './useOpenRoute';
import { useRouteDeletion } from './useRouteDeletion';

function RoutesEmptyState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isGuest = useAccount() === null;
  return (
    <EmptyState
      illustration={<RoutesIllustration />}
      title={t('routes.emptyTitle')}
      message={t(isGuest ? 'routes.guestMessage' : 'routes.emptyMessage')}
      action={
        isGuest
          ? { label: t('signIn.title'), icon: 'login', onPress: () => navigation.navigate('SignIn') }
          : {
              label: t('routes.openMap'),
              icon: 'map-outline',
              onPress: () => navigation.navigate('Tabs', { screen: 'Map' }),
            }
      }
    />
  );
}

function FreePlanBanner({ routeCount }: { routeCount: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const limit = FREE_SAVED_ROUTE_LIMIT;
  return (
    <Banner
      tone="info"
      icon="star-four-points-outline"
      title={routeCount > limit ? t('premium.routeLimitTitle', { limit }) : t('routes.usage', { routeCount, limit })}
      message={t(routeCount > limit ? 'routes.overLimitMessage' : 'routes.usageMessage')}
      onPress={() => navigation.navigate('Premium')}
    />
  );
}

export function RoutesScreen(): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const navigation = useAppNavigation();
  const { isPremium } = useEntitlement();
  const routesQuery = useAccountData('routes');
  const { openRoute, openingRouteId } = useOpenRoute();
  const { deleteRoute, undo, undoableRoute, hiddenRouteIds } = useRouteDeletion();
  const [menuRoute, setMenuRoute] = useState<SavedRoute | null>(null);
  const routes = routesQuery.data?.filter(({ id }) => !hiddenRouteIds.includes(id));

  useHeaderAction({ icon: 'plus', label: t('planner.title'), onPress: () => navigation.navigate('Planner') });

  return (
    <Screen isScrollable={false}>
      <AccountList
        query={routesQuery}
        items={routes}
        errorTitle={t('routes.loadFailed')}
        emptyState={<RoutesEmptyState />}
        footer={routes && !isPremium ? <FreePlanBanner routeCount={routes.length} /> : null}
        renderItem={route => (
          <RouteCard
            route={route}
            isOpening={route.id === openingRouteId}
            onOpen={() => openRoute(route)}
            onShowMenu={() => setMenuRoute(route)}
          />
        )}
      />
      {undoableRoute && <UndoBanner message={t('routes.deleted', { name: undoableRoute.name })} onUndo={undo} />}
      {menuRoute && (
        <RouteMenu
          route={menuRoute}
          onClose={() => setMenuRoute(null)}
          onDelete={() => {
            haptics.play('confirmation');
            setMenuRoute(null);
            deleteRoute(menuRoute);
          }}
        />
      )}
    </Screen>
  );
}
