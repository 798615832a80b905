import { latLngSchema } from '@keelway/domain/geo';
import { z } from 'zod';

import { createPersistedStore } from './persistedStore';

const mapCameraStateSchema = z.object({
  /** The last viewed area of the Map tab; null until the map has moved once. */
  camera: z.object({ center: latLngSchema, zoom: z.number() }).nullable(),
});
type MapCameraState = z.infer<typeof mapCameraStateSchema>;
type StoredCamera = NonNullable<MapCameraState['camera']>;

/** The western Baltic and the German Bight. */
const DEFAULT_CAMERA: StoredCamera = { center: { lat: 54.05, lon: 9.85 }, zoom: 7.6 };

export const useMapCameraStore = createPersistedStore<MapCameraState>({
  name: 'mapCamera',
  version: 1,
  schema: mapCameraStateSchema,
  initialState: { camera: null },
});

export function selectMapCamera(state: MapCameraState): StoredCamera {
  return state.camera ?? DEFAULT_CAMERA;
}

export function saveMapCamera({ center, zoom }: StoredCamera): void {
  useMapCameraStore.setState({ camera: { center, zoom } });
}

export function clearMapCamera(): void {
  useMapCameraStore.setState({ camera: null });
}
