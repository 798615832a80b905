import { routeNameSchema, type SavedRoute } from '@keelway/domain/savedRoute';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import { ListRow } from '../../components/ListRow';
import { NameForm } from '../../components/NameForm';
import { PackMenuRows } from '../../components/offlinePack/PackMenuRows';
import { useAccountClient } from '../../hooks/account/useAccountData';
import { renameSavedRoute } from '../../services/account/savedRouteRepository';

interface RouteMenuProps {
  route: SavedRoute;
  onDelete: () => void;
  onClose: () => void;
}

export function RouteMenu({ route, onDelete, onClose }: RouteMenuProps): ReactElement {
  const { t } = useTranslation();
  const client = useAccountClient();
  const [isRenaming, setIsRenaming] = useState(false);
  const rename = useMutation({
    mutationFn: async (name: string) => {
      await client.runRequest(database => renameSavedRoute(database, route.id, name));
      await client.applyChange('routes', routes =>
        routes.map(other => (other.id === route.id ? { ...other, name } : other)),
      );
    },
  });
  return (
    <Dialog title={isRenaming ? t('routes.renameTitle') : route.name} onClose={onClose}>
      {isRenaming ? (
        <NameForm
          submitLabel={t('common.save')}
          initialName={route.name}
          nameSchema={routeNameSchema}
          mutation={rename}
          onSubmit={name => rename.mutate(name, { onSuccess: onClose })}
        />
      ) : (
        <>
          <PackMenuRows routeId={route.id} onClose={onClose} />
          <RowGroup>
            <ListRow icon="pencil-outline" title={t('routes.rename')} onPress={() => setIsRenaming(true)} />
            <ListRow icon="trash-can-outline" title={t('common.delete')} isDestructive onPress={onDelete} />
          </RowGroup>
        </>
      )}
    </Dialog>
  );
}
