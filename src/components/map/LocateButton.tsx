import type { LatLng } from '@keelway/domain/geo';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DeviceLocation } from '../../hooks/useDeviceLocation';
import { IconButton } from '../IconButton';
import { LocationSettingsDialog } from '../LocationSettingsDialog';

interface LocateButtonProps {
  deviceLocation: DeviceLocation;
  /** Called once for each press, as soon as a position is known. */
  onLocate: (position: LatLng) => void;
}

/** Without the permission the button is greyed out, and a press leads to the system settings. */
export function LocateButton({ deviceLocation, onLocate }: LocateButtonProps): ReactElement {
  const { t } = useTranslation();
  const { permission, fix, requestAccess } = deviceLocation;
  const [isWaitingForFix, setIsWaitingForFix] = useState(false);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const isRefused = permission === 'denied' || permission === 'blocked';

  useEffect(() => {
    if (isWaitingForFix && fix) {
      setIsWaitingForFix(false);
      onLocate(fix.position);
    }
  }, [isWaitingForFix, fix, onLocate]);

  async function locate(): Promise<void> {
    const isGranted = await requestAccess();
    setIsWaitingForFix(isGranted);
    setIsDialogOpen(!isGranted);
  }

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
      {isDialogOpen && <LocationSettingsDialog onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}
