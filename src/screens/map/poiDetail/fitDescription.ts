import {
  type Violation,
  assessStructure,
  getRequiredM,
  SAFETY_MARGIN_M,
  type StructureLimits,
} from '@keelway/domain/navigability';
import type { TFunction } from 'i18next';

import type { PlanningBoat } from '../../../stores/plannedRouteStore';
import type { Tone } from '../../../theme';
import { getBoatName } from '../../../utils/boatLabels';
import type { QuantityFormat } from '../../../utils/quantityFormat';

interface FitDescription {
  tone: Tone;
  title: string;
  message: string;
}

type StructureDimension = 'height' | 'width' | 'length';

export function getLimitedDimension({ reason }: Violation): StructureDimension {
  return reason === 'width' || reason === 'length' ? reason : 'height';
}

/** Puts the domain's verdict on a structure into words, with the numbers behind it. */
export function describeFit(
  t: TFunction,
  { formatBoatDimension, formatLimit }: QuantityFormat,
  limits: StructureLimits,
  boat: PlanningBoat,
): FitDescription {
  const { profile } = boat;
  const { fit, passage, violations, clearanceM } = assessStructure(limits, profile);
  const names = { boat: getBoatName(t, boat) };
  const airDraft = formatBoatDimension(profile.airDraftM).text;

  function describeNeed(dimension: StructureDimension): string {
    const required = formatBoatDimension(getRequiredM(profile, dimension)).text;
    return t(`poi.needs.${dimension}`, { required, airDraft, margin: formatBoatDimension(SAFETY_MARGIN_M).text });
  }

  if (fit === 'blocked') {
    const needs = violations.map(getLimitedDimension).map(describeNeed);
    return { tone: 'danger', title: t('poi.verdicts.blocked', names), message: needs.join('\n') };
  }
  if (passage === 'lock') {
    const message = t('poi.needs.lock', {
      length: formatBoatDimension(profile.lengthM).text,
      beam: formatBoatDimension(profile.beamM).text,
    });
    return fit === 'passable'
      ? { tone: 'success', title: t('poi.verdicts.fits', names), message }
      : { tone: 'warning', title: t('poi.verdicts.unknownLockSize'), message };
  }
  if (fit === 'passable' && passage === 'under' && clearanceM !== null) {
    const spare = formatLimit(clearanceM - profile.airDraftM).text;
    return {
      tone: 'success',
      title: t('poi.verdicts.fits', names),
      message: t('poi.spareHeight', { spare, airDraft }),
    };
  }
  const title = fit === 'passable' ? t('poi.verdicts.mustOpen', names) : t('poi.verdicts.unknownHeight');
  return { tone: 'warning', title, message: describeNeed('height') };
}
