import {
  DATA_GAP_KINDS,
  type DataGap,
  type Navigability,
  type RouteResponse,
  type StructureKind,
} from '@keelway/domain/route';
import type { TFunction } from 'i18next';

import type { Tone } from '../theme';
import { describeDataGaps, type FindingText } from './findingText';
import type { QuantityFormat } from './quantityFormat';

export const NAVIGABILITY_TONES: Record<Navigability, Tone> = {
  passable: 'success',
  unverified: 'warning',
  blocked: 'danger',
};

const MAX_SUMMARIZED_GAP_KIND_COUNT = 2;

/** Groups data gaps by kind, with unknown heights first. */
export function groupDataGaps(dataGaps: readonly DataGap[]): DataGap[][] {
  return DATA_GAP_KINDS.map(kind => dataGaps.filter(gap => gap.kind === kind)).filter(gaps => gaps.length > 0);
}

export function getStructureKind(
  response: RouteResponse,
  { structureIndex }: { structureIndex: number | null },
): StructureKind | null {
  return structureIndex === null ? null : response.structures[structureIndex].kind;
}

/** The verdict on a route that is not blocked. */
export function describeVerdict(
  t: TFunction,
  format: QuantityFormat,
  response: RouteResponse,
  airDraftM: number,
): FindingText {
  const gapGroups = groupDataGaps(response.dataGaps);
  if (gapGroups.length > 0) {
    const summaries = gapGroups
      .slice(0, MAX_SUMMARIZED_GAP_KIND_COUNT)
      .map(gaps => describeDataGaps(t, format, gaps).title);
    const furtherCount = gapGroups.length - summaries.length;
    return {
      title: t(`findings.gaps.${gapGroups[0][0].kind}.verdict`),
      message: [...summaries, ...(furtherCount > 0 ? [t('result.moreGaps', { count: furtherCount })] : [])].join(' · '),
    };
  }
  const { minClearanceM, openingCount } = response;
  const facts = [
    ...(minClearanceM === null
      ? []
      : [t('result.spareHeight', { height: format.formatLimit(minClearanceM - airDraftM).text })]),
    ...(openingCount === 0 ? [] : [t('result.openings', { count: openingCount })]),
  ];
  return { title: t('result.fits'), message: facts.join(' · ') || t('result.noOverhead') };
}
