import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../services/ServicesContext';
import { useSettingsStore } from '../stores/settingsStore';
import { createFeedFormat, type FeedFormat } from '../utils/feedFormat';
import { createQuantityFormat, type QuantityFormat } from '../utils/quantityFormat';
import { createTimeFormat, type TimeFormat } from '../utils/timeFormat';

export type Format = QuantityFormat & FeedFormat & TimeFormat;

/** Formats quantities and times in the user's language and units. */
export function useFormat(): Format {
  const { t, i18n } = useTranslation();
  const { uses24HourClock } = useServices().locale;
  const units = useSettingsStore(settings => settings.units);
  const prefersNauticalUnits = useSettingsStore(settings => settings.prefersNauticalUnits);
  return useMemo(() => {
    const preferences = { units, prefersNauticalUnits };
    const quantityFormat = createQuantityFormat(t, i18n.language, preferences);
    return {
      ...quantityFormat,
      ...createFeedFormat(t, quantityFormat, preferences),
      ...createTimeFormat(t, i18n.language, uses24HourClock),
    };
  }, [t, i18n.language, units, prefersNauticalUnits, uses24HourClock]);
}
