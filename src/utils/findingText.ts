import { METERS_PER_KM } from '@keelway/domain/geo';
import type { DataGap, StructureKind, Warning } from '@keelway/domain/route';
import type { TFunction } from 'i18next';

import type { IconName } from '../components/Icon';
import type { QuantityFormat } from './quantityFormat';

export const STRUCTURE_ICONS: Record<StructureKind, IconName> = {
  lock: 'lock-gates',
  bridge: 'bridge',
  cable: 'transmission-tower',
  tunnel: 'tunnel',
};

export interface FindingText {
  title: string;
  message: string;
}

type DescribedWarning = Pick<Warning, 'code' | 'reason' | 'name' | 'required' | 'available'>;

/** `structureKind` is null for a stretch of water. */
export function getFindingName(t: TFunction, name: string | null, structureKind: StructureKind | null): string {
  return name ?? t(`findings.unnamed.${structureKind ?? 'waterway'}`);
}

/** Translates a warning, naming its structure and its numbers. */
export function describeWarning(
  t: TFunction,
  format: QuantityFormat,
  warning: DescribedWarning,
  structureKind: StructureKind | null,
): FindingText {
  const { code, reason, required, available } = warning;
  const formatRequired = code === 'CURRENT' ? format.formatSpeed : format.formatBoatDimension;
  const formatAvailable = code === 'CURRENT' ? format.formatSpeed : format.formatLimit;
  const values = {
    name: getFindingName(t, warning.name, structureKind),
    subject: t(`findings.subject.${structureKind ?? 'waterway'}`),
    required: required === null ? '' : formatRequired(required).text,
    available: available === null ? '' : formatAvailable(available).text,
  };
  return {
    title: t(`findings.warnings.${reason}.title`, values),
    message: t(`findings.warnings.${reason}.message`, values),
  };
}

/** Summarises data gaps of one kind: structures by their count, and stretches by their length. */
export function describeDataGaps(t: TFunction, format: QuantityFormat, gaps: readonly DataGap[]): FindingText {
  const { kind } = gaps[0];
  const lengthKm = gaps.reduce((sum, gap) => sum + gap.endKm - gap.startKm, 0);
  return {
    title: t(`findings.gaps.${kind}.title`, {
      count: gaps.length,
      length: format.formatShortDistance(lengthKm * METERS_PER_KM).text,
    }),
    message: t(`findings.gaps.${kind}.message`),
  };
}
