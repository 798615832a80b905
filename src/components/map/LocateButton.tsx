import type { LatLng } from '@keelway/domain/geo';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocateAction } from '../../hooks/useLocateAction';
import { useLocationPermission } from '../../hooks/useLocationPermission';
import { IconButton } from '../IconButton';
import { LocationSettingsDialog } from '../LocationSettingsDialog';

interface LocateButtonProps {
  /** Called once for each press, as soon as a position is known. */
  onLocate: (position: LatLng) => void;
}

/** Without the permission the button is greyed out, and a press leads to the system settings. */
export function LocateButton({ onLocate }: LocateButtonProps): ReactElement {
  const { t } = useTranslation();
  const { locate, isWaitingForFix, isPromptOpen, closePrompt } = useLocateAction(onLocate);
  const { permission } = useLocationPermission();
  const isRefused = permission === 'denied' || permission === 'blocked';
  const activeIcon = isWaitingForFix ? 'crosshairs-question' : 'crosshairs-gps';
  return (
    <>
      <IconButton
        variant="floating"
        icon={isRefused ? 'crosshairs-off' : activeIcon}
        color={isRefused ? 'textDisabled' : 'primaryText'}
        accessibilityLabel={t('map.locate')}
        onPress={locate}
      />
      {isPromptOpen && <LocationSettingsDialog onClose={closePrompt} />}
    </>
  );
}
