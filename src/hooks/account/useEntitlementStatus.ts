import type { EntitlementState } from '@keelway/domain/entitlement';
import { useTranslation } from 'react-i18next';

import type { Tone } from '../../theme';
import { useFormat } from '../useFormat';
import { useAccountData } from './useAccountData';
import { useEntitlement } from './useEntitlement';

const TONE_BY_STATE: Record<EntitlementState, Tone> = {
  none: 'neutral',
  active: 'success',
  grace: 'warning',
  expired: 'neutral',
};

interface EntitlementStatus {
  tone: Tone;
  /** A few words, for a badge. */
  label: string;
  description: string;
}

/** The user's plan in words. */
export function useEntitlementStatus(): EntitlementStatus {
  const { t } = useTranslation();
  const { formatDateWithYear } = useFormat();
  const { state, isPremium } = useEntitlement();
  const { data: entitlement, isEnabled } = useAccountData('entitlement');

  if (isEnabled && entitlement === undefined) {
    return { tone: 'neutral', label: t('common.unknown'), description: t('premium.status.unchecked') };
  }
  const date = entitlement?.expiresAt ? formatDateWithYear(Date.parse(entitlement.expiresAt)) : '';
  const textKey = isPremium && date === '' ? 'unlimited' : state;
  return {
    tone: TONE_BY_STATE[state],
    label: t(`premium.status.${textKey}.label`, { date }),
    description: t(`premium.status.${textKey}.description`, { date }),
  };
}
