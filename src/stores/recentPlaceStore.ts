import { type Place, placeSchema } from '@keelway/domain/places';
import { z } from 'zod';

import { getPlaceKey } from '../utils/placeLabels';
import { createPersistedStore } from './persistedStore';

const MAX_RECENT_PLACE_COUNT = 8;

/** The search results that the user chose, most recent first. */
export const useRecentPlaceStore = createPersistedStore<{ places: Place[] }>({
  name: 'recentPlaces',
  version: 1,
  schema: z.object({ places: z.array(placeSchema) }),
  initialState: { places: [] },
});

export function addRecentPlace(place: Place): void {
  useRecentPlaceStore.setState(({ places }) => {
    const otherPlaces = places.filter(other => getPlaceKey(other) !== getPlaceKey(place));
    return { places: [place, ...otherPlaces].slice(0, MAX_RECENT_PLACE_COUNT) };
  });
}

export function clearRecentPlaces(): void {
  useRecentPlaceStore.setState({ places: [] });
}
