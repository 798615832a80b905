import type { BoatProfile, BoatType } from '@keelway/domain/boat';
import type { TFunction } from 'i18next';

import type { IconName } from '../components/Icon';
import type { PlanningBoat } from '../stores/plannedRouteStore';
import type { QuantityFormat } from './quantityFormat';

export const BOAT_ICONS: Record<BoatType, IconName> = { motor: 'ferry', sail: 'sail-boat', row: 'rowing' };

export function getBoatName(t: TFunction, boat: PlanningBoat): string {
  return boat.name ?? t(`boatPicker.presets.${boat.profile.type}`);
}

export function describeBoat(t: TFunction, format: QuantityFormat, profile: BoatProfile): string {
  return t('boatPicker.dimensions', {
    airDraft: format.formatBoatDimension(profile.airDraftM).text,
    draft: format.formatBoatDimension(profile.draftM).text,
  });
}
