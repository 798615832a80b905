import type { LatLng } from '@keelway/domain/geo';
import { useEffect, useState } from 'react';

import type { DeviceLocation } from './useDeviceLocation';

interface LocateAction {
  locate(): Promise<void>;
  isWaitingForFix: boolean;
  /** The permission was refused; the caller shows the settings prompt until `closePrompt`. */
  isPromptOpen: boolean;
  closePrompt(): void;
}

/** `locate` asks for the permission, and calls `onLocate` once as soon as a position is known. */
export function useLocateAction(
  { fix, requestAccess }: DeviceLocation,
  onLocate: (position: LatLng) => void,
): LocateAction {
  const [isWaitingForFix, setIsWaitingForFix] = useState(false);
  const [isPromptOpen, setIsPromptOpen] = useState(false);

  useEffect(() => {
    if (isWaitingForFix && fix) {
      setIsWaitingForFix(false);
      onLocate(fix.position);
    }
  }, [isWaitingForFix, fix, onLocate]);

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
