import { hasErrorCode } from '@keelway/domain/api';
import { MAX_ROUTE_NAME_LENGTH, routeNameSchema } from '@keelway/domain/savedRoute';
import type { UseMutationResult } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button, type ButtonProps } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { FailureBanner } from '../../components/FailureBanner';
import { NameForm } from '../../components/NameForm';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAccountData } from '../../hooks/account/useAccountData';
import { useAccountGate } from '../../hooks/account/useAccountGate';
import { useRouteSaving } from '../../hooks/account/useRouteSaving';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { usePackRecordStore } from '../../stores/offlinePackStore';
import type { PlannedRoute } from '../../stores/plannedRouteStore';
import { getRouteTitle } from '../../utils/routeLabels';

interface ReplaceChoiceProps {
  originalRouteId: string;
  saving: Pick<UseMutationResult, 'isPending' | 'error'>;
  onReplace: () => void;
  onKeepBoth: () => void;
}

function ReplaceChoice({ originalRouteId, saving, onReplace, onKeepBoth }: ReplaceChoiceProps): ReactElement {
  const { t } = useTranslation();
  const hasPack = usePackRecordStore(state => originalRouteId in state.recordsByRouteId);
  return (
    <>
      <Text color="textSecondary">{t('routes.replace.message')}</Text>
      {hasPack && (
        <Banner tone="warning" title={t('routes.replace.packTitle')} message={t('routes.replace.packMessage')} />
      )}
      <FailureBanner title={t('form.saveFailed')} error={saving.error} />
      <Column gap="sm">
        <Button label={t('routes.replace.confirm')} isLoading={saving.isPending} onPress={onReplace} />
        <Button
          variant="outline"
          label={t('routes.replace.keepBoth')}
          isDisabled={saving.isPending}
          onPress={onKeepBoth}
        />
      </Column>
    </>
  );
}

/** Saves the route under a name. A changed version of a saved route can replace that route instead. */
export function SaveRouteButton({ route, style }: { route: PlannedRoute } & Pick<ButtonProps, 'style'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [openDialog, setOpenDialog] = useState<'replace' | 'name' | null>(null);
  const savedRoutes = useAccountData('routes').data ?? [];
  const originalRoute = savedRoutes.find(({ id }) => id === route.originalRouteId);
  const isSaved = !originalRoute && savedRoutes.some(({ id }) => id === route.savedRouteId);
  const routeToReplace = openDialog === 'replace' ? originalRoute : undefined;
  const saving = useRouteSaving(route);
  const closeDialog = (): void => setOpenDialog(null);
  const startSaving = useAccountGate(() => showDialog(originalRoute ? 'replace' : 'name'));

  function showDialog(dialog: 'replace' | 'name'): void {
    saving.reset();
    setOpenDialog(dialog);
  }

  function saveRoute(name: string, replacedRouteId?: string): void {
    saving.mutate(
      { name, replacedRouteId },
      {
        onSuccess: closeDialog,
        onError(error) {
          if (hasErrorCode(error, 'ROUTE_LIMIT_REACHED')) {
            closeDialog();
            navigation.navigate('Premium', { reason: 'routeLimit' });
          }
        },
      },
    );
  }

  return (
    <>
      <Button
        variant="secondary"
        icon={isSaved ? 'bookmark-check' : 'bookmark-outline'}
        label={t(isSaved ? 'routes.saved' : 'common.save')}
        isDisabled={isSaved}
        isLoading={saving.isPending}
        onPress={startSaving}
        style={style}
      />
      {openDialog && (
        <Dialog
          title={routeToReplace ? t('routes.replace.title', { name: routeToReplace.name }) : t('routes.saveTitle')}
          onClose={closeDialog}
        >
          {routeToReplace ? (
            <ReplaceChoice
              originalRouteId={routeToReplace.id}
              saving={saving}
              onReplace={() => saveRoute(routeToReplace.name, routeToReplace.id)}
              onKeepBoth={() => showDialog('name')}
            />
          ) : (
            <NameForm
              submitLabel={t('routes.save')}
              initialName={getRouteTitle(t, route).slice(0, MAX_ROUTE_NAME_LENGTH)}
              nameSchema={routeNameSchema}
              mutation={saving}
              onSubmit={saveRoute}
            />
          )}
        </Dialog>
      )}
    </>
  );
}
