import type { LatLng } from '@keelway/domain/geo';
import type { LocationFix } from '@keelway/domain/guidance';
import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '../services/ServicesContext';
import { useLocationPermission } from './useLocationPermission';

interface LocateAction {
  locate(): Promise<void>;
  isWaitingForFix: boolean;
  /** The permission was refused; the caller shows the settings prompt until `closePrompt`. */
  isPromptOpen: boolean;
  closePrompt(): void;
}

/** `locate` asks for the permission, and calls `onLocate` once as soon as the current position is known. */
export function useLocateAction(onLocate: (position: LatLng) => void): LocateAction {
  const { location } = useServices();
  const { requestAccess } = useLocationPermission();
  const [isWaitingForFix, setIsWaitingForFix] = useState(false);
  const [isPromptOpen, setIsPromptOpen] = useState(false);

  const handleFix = useEffectEvent(({ position }: LocationFix) => {
    setIsWaitingForFix(false);
    onLocate(position);
  });
  useEffect(
    () => (isWaitingForFix ? location.watchPosition(fix => handleFix(fix)) : undefined),
    [location, isWaitingForFix],
  );

  return {
    async locate() {
      const isGranted = await requestAccess();
      setIsWaitingForFix(isGranted);
      setIsPromptOpen(!isGranted);
    },
    isWaitingForFix,
    isPromptOpen,
    closePrompt: () => setIsPromptOpen(false),
  };
}
