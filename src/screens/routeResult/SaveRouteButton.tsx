import { hasErrorCode } from '@keelway/domain/api';
import { MAX_ROUTE_NAME_LENGTH, routeNameSchema } from '@keelway/domain/savedRoute';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { NameForm } from '../../components/NameForm';
import { useAccountData } from '../../hooks/account/useAccountData';
import { useAccountGate } from '../../hooks/account/useAccountGate';
import { useRouteSaving } from '../../hooks/account/useRouteSaving';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { PlannedRoute } from '../../stores/plannedRouteStore';
import { getRouteTitle } from '../../utils/routeLabels';

export function SaveRouteButton({ route, style }: { route: PlannedRoute; style?: StyleProp<ViewStyle> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isNaming, setIsNaming] = useState(false);
  const savedRoutes = useAccountData('routes').data ?? [];
  const isSaved = !route.isRetimed && savedRoutes.some(({ id }) => id === route.savedRouteId);
  const saving = useRouteSaving(route);
  const askForName = useAccountGate(() => {
    saving.reset();
    setIsNaming(true);
  });

  function saveRoute(name: string): void {
    saving.mutate(name, {
      onSuccess: () => setIsNaming(false),
      onError(error) {
        if (hasErrorCode(error, 'ROUTE_LIMIT_REACHED')) {
          setIsNaming(false);
          navigation.navigate('Premium', { reason: 'routeLimit' });
        }
      },
    });
  }

  return (
    <>
      <Button
        variant="secondary"
        icon={isSaved ? 'bookmark-check' : 'bookmark-outline'}
        label={t(isSaved ? 'routes.saved' : 'common.save')}
        isDisabled={isSaved}
        isLoading={saving.isPending}
        onPress={askForName}
        style={style}
      />
      {isNaming && (
        <Dialog title={t('routes.saveTitle')} onClose={() => setIsNaming(false)}>
          <NameForm
            submitLabel={t('routes.save')}
            initialName={getRouteTitle(t, route).slice(0, MAX_ROUTE_NAME_LENGTH)}
            nameSchema={routeNameSchema}
            mutation={saving}
            onSubmit={saveRoute}
          />
        </Dialog>
      )}
    </>
  );
}
