import type { LocationFix } from '@keelway/domain/guidance';
import { MS_PER_SECOND } from '@keelway/domain/time';
import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';

import { useLocationPermission } from '../../hooks/useLocationPermission';
import { useServices } from '../../services/ServicesContext';
import { PositionMarker } from './PositionMarker';

/** Longer than the timeout under way, because a phone at rest indoors reports only a few fixes a minute. */
const STALE_FIX_AGE_MS = 30 * MS_PER_SECOND;

/** Follows the device's position while the screen is focused, so that a fix renders nothing else. It never prompts. */
export function DevicePositionMarker(): ReactElement | null {
  const { location } = useServices();
  const isFocused = useIsFocused();
  const isGranted = useLocationPermission().permission === 'granted';
  const [fix, setFix] = useState<LocationFix | null>(null);
  const [staleFix, setStaleFix] = useState<LocationFix | null>(null);

  useEffect(
    () => (isGranted && isFocused ? location.watchPosition(setFix) : undefined),
    [location, isGranted, isFocused],
  );

  useEffect(() => {
    const timer = setTimeout(() => setStaleFix(fix), STALE_FIX_AGE_MS);
    return () => clearTimeout(timer);
  }, [fix]);

  return isGranted && fix ? <PositionMarker fix={fix} isStale={fix === staleFix} /> : null;
}
