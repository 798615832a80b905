import type { RouteStructure } from '@keelway/domain/route';
import type { StructureEntry } from '@keelway/domain/trip';
import { LOCK_DURATION_MIN } from '@keelway/domain/timing';
import type { TFunction } from 'i18next';

import type { IconName } from '../../../components/Icon';
import type { Format } from '../../../hooks/useFormat';
import type { Tone } from '../../../theme';
import { formatVhfChannels } from '../../../utils/placeLabels';

/** Such as "Opens · 1.5 m closed · VHF 18". */
export function describePassage(t: TFunction, format: Format, structure: RouteStructure): string {
  const { kind, passage, clearanceM, closedClearanceM, vhf } = structure;
  const parts: string[] = [];
  if (passage === 'open') {
    parts.push(t('trip.timeline.opens'));
    if (closedClearanceM !== null) {
      parts.push(t('trip.timeline.closedHeight', { height: format.formatLimit(closedClearanceM).text }));
    }
  } else {
    parts.push(t(`findings.unnamed.${kind}`));
    if (clearanceM !== null) {
      parts.push(format.formatLimit(clearanceM).text);
    }
  }
  if (vhf !== null && passage !== 'under') {
    parts.push(t('live.structure.vhf', { channel: formatVhfChannels(vhf) }));
  }
  return parts.join('\u00a0· ');
}

interface StatusBadge {
  tone: Tone;
  label: string;
  icon?: IconName;
}

/** Returns what a skipper must know about a passage, the most important first. */
export function listStructureBadges(t: TFunction, format: Format, entry: StructureEntry): StatusBadge[] {
  const { structure, spareHeightM, waitMin } = entry;
  if (entry.isOutOfService) {
    return [{ tone: 'danger', label: t('trip.timeline.noService') }];
  }
  if (entry.isBlocking) {
    return [{ tone: 'danger', label: t('result.blocked') }];
  }
  const badges: StatusBadge[] = [];
  if (structure.fit === 'unverified') {
    badges.push({
      tone: 'warning',
      icon: 'help-circle',
      label: t(structure.kind === 'lock' ? 'trip.timeline.unknownSize' : 'trip.timeline.unknownHeight'),
    });
  } else if (spareHeightM !== null) {
    badges.push({
      tone: 'success',
      icon: 'check',
      label: t('trip.timeline.spare', { height: format.formatLimit(spareHeightM).text }),
    });
  }
  if (Math.round(waitMin) > 0) {
    badges.push({
      tone: 'warning',
      icon: 'clock-outline',
      label: t('trip.timeline.wait', { duration: format.formatShortDuration(waitMin) }),
    });
  } else if (structure.passage === 'lock' && badges.length === 0) {
    badges.push({ tone: 'neutral', icon: 'clock-outline', label: format.formatShortDuration(LOCK_DURATION_MIN) });
  }
  return badges;
}
