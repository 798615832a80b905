import { type RefObject, useCallback, useEffect, useRef } from 'react';
import type MapView from 'react-native-maps';
import type { Camera } from 'react-native-maps';

import type { MapCamera, MapInsets, MapViewHandle } from '../../map';
import { toNativeLatLng } from './coordinates';

/** Android runs a frame's view commands before its prop updates, so the restart must fall in a later frame. */
const RESTART_DELAY_MS = 100;

interface CameraAnimation {
  camera: Partial<MapCamera>;
  durationMs: number;
  endMs: number;
}

/** Omits absent fields, because the native side tests for a key and then reads its value. */
function toNativeCamera({ center, zoom, headingDeg }: Partial<MapCamera>): Partial<Camera> {
  return {
    ...(center && { center: toNativeLatLng(center) }),
    ...(zoom !== undefined && { zoom }),
    ...(headingDeg !== undefined && { heading: headingDeg }),
  };
}

/**
 * Returns the function that animates the camera. On Android, new padding and a reload of the map both stop the camera
 * where it is, so an animation that overlaps a change of `insets` or `loadCount` is restarted.
 */
export function useCameraAnimation(
  mapRef: RefObject<MapView | null>,
  { top, right, bottom, left }: MapInsets,
  loadCount: number,
): MapViewHandle['moveCamera'] {
  const lastAnimationRef = useRef<CameraAnimation>(null);
  const interruptedAtMsRef = useRef<number>(null);

  const moveCamera = useCallback(
    (camera: Partial<MapCamera>, durationMs: number) => {
      lastAnimationRef.current = { camera, durationMs, endMs: Date.now() + durationMs };
      mapRef.current?.animateCamera(toNativeCamera(camera), { duration: durationMs });
    },
    [mapRef],
  );

  useEffect(() => {
    // Of several changes in quick succession, the first one has stopped the camera.
    const interruptedAtMs = (interruptedAtMsRef.current ??= Date.now());
    const timer = setTimeout(() => {
      interruptedAtMsRef.current = null;
      const animation = lastAnimationRef.current;
      if (animation && animation.endMs > interruptedAtMs) {
        moveCamera(animation.camera, animation.durationMs);
      }
    }, RESTART_DELAY_MS);
    return () => clearTimeout(timer);
  }, [top, right, bottom, left, loadCount, moveCamera]);

  return moveCamera;
}
