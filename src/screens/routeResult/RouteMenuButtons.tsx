import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Stack';
import { showToast } from '../../components/ToastHost';
import { useExclusiveMutation } from '../../hooks/useExclusiveMutation';
import { useFormat } from '../../hooks/useFormat';
import { useServices } from '../../services/ServicesContext';
import type { PlannedRoute } from '../../stores/plannedRouteStore';
import { getBoatName } from '../../utils/boatLabels';
import { getRouteTitle } from '../../utils/routeLabels';
import { createGpxFile } from './routeGpx';
import type { RouteEditing } from './useRouteEditing';

interface RouteMenuButtonsProps {
  route: PlannedRoute;
  editing: RouteEditing;
}

/** The floating buttons that edit and export the route. */
export function RouteMenuButtons({ route, editing }: RouteMenuButtonsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { sharing } = useServices();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const gpxExport = useExclusiveMutation({
    mutationFn: () => sharing.shareFile(createGpxFile(t, format, route)),
    onError: () => showToast({ tone: 'danger', title: t('trip.exportFailed'), message: t('trip.exportFailedMessage') }),
  });

  function closeMenuAndRun(action: () => void): () => void {
    return () => {
      setIsMenuOpen(false);
      action();
    };
  }

  return (
    <Row gap="sm">
      <IconButton
        variant="floating"
        icon="pencil-outline"
        accessibilityLabel={t('result.edit')}
        onPress={() => setIsMenuOpen(true)}
      />
      <IconButton
        variant="floating"
        icon="export-variant"
        accessibilityLabel={t('trip.exportGpx')}
        onPress={() => gpxExport.mutate()}
      />
      {isMenuOpen && (
        <Dialog title={t('result.edit')} subtitle={getRouteTitle(t, route)} onClose={() => setIsMenuOpen(false)}>
          <RowGroup>
            <ListRow
              icon="map-marker-path"
              title={t('trip.editStops')}
              subtitle={t('trip.editStopsHint')}
              onPress={closeMenuAndRun(editing.editStops)}
            />
            <ListRow
              icon="ferry"
              title={t('result.changeBoat')}
              value={getBoatName(t, route.boat)}
              onPress={closeMenuAndRun(editing.changeBoat)}
            />
            <ListRow
              icon="swap-vertical"
              title={t('trip.reverse')}
              hasChevron={false}
              onPress={closeMenuAndRun(editing.reverse)}
            />
          </RowGroup>
        </Dialog>
      )}
    </Row>
  );
}
