import type { LatLng } from '@keelway/domain/geo';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { LocationSettingsDialog } from '../../components/LocationSettingsDialog';
import { useLocateAction } from '../../hooks/useLocateAction';

interface PositionShortcutsProps {
  onLocate: (position: LatLng) => void;
  onChooseOnMap?: () => void;
}

/** The ways to choose a position without typing. */
export function PositionShortcuts({ onLocate, onChooseOnMap }: PositionShortcutsProps): ReactElement {
  const { t } = useTranslation();
  const { locate, isWaitingForFix, isPromptOpen, closePrompt } = useLocateAction(onLocate);
  return (
    <>
      <RowGroup>
        <ListRow
          icon="crosshairs-gps"
          title={t(isWaitingForFix ? 'search.waitingForPosition' : 'search.myPosition')}
          onPress={locate}
        />
        {onChooseOnMap && <ListRow icon="map-marker-outline" title={t('search.chooseOnMap')} onPress={onChooseOnMap} />}
      </RowGroup>
      {isPromptOpen && <LocationSettingsDialog onClose={closePrompt} />}
    </>
  );
}
