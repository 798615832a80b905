import type { Place, PlaceKind } from '@keelway/domain/places';
import type { TFunction } from 'i18next';

import type { IconName } from '../components/Icon';

export const PLACE_ICONS: Record<PlaceKind, IconName> = {
  marina: 'sail-boat',
  anchorage: 'anchor',
  berth: 'pier',
  lock: 'lock-gates',
  bridge: 'bridge',
  ramp: 'slope-downhill',
  water: 'water',
  fuel: 'gas-station',
  gauge: 'waves-arrow-up',
  city: 'city-variant-outline',
  town: 'home-city-outline',
  village: 'home-outline',
  waterway: 'waves',
  coordinates: 'crosshairs',
};

/** Returns the name, or the kind of a place that has none. */
export function getPlaceTitle(t: TFunction, { kind, name }: Pick<Place, 'kind' | 'name'>): string {
  return name ?? t(`placeKinds.${kind}`);
}

export function joinLabels(labels: readonly (string | null | undefined)[]): string {
  return labels.filter(Boolean).join(' · ');
}

/** Map data separates channels with semicolons. */
export function formatVhfChannels(vhf: string): string {
  return vhf.split(/\s*;\s*/).join(', ');
}

export function getPlaceKey({ kind, name, position, poiId }: Place): string {
  return JSON.stringify([kind, name, position.lat, position.lon, poiId]);
}
