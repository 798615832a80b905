import type { BoatType } from '@keelway/domain/boat';
import { MS_PER_HOUR } from '@keelway/domain/time';
import {
  assessRouteWind,
  type DepartureOption,
  findBestDeparture,
  listDepartureTimesMs,
  type RouteForecast,
  summarizeDeparture,
} from '@keelway/domain/trip';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native-gesture-handler';

import { Banner } from '../../../components/Banner';
import { IconLabel, type IconLabelProps } from '../../../components/IconLabel';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useCurrentTimeMs } from '../../../hooks/useCurrentTimeMs';
import { useFormat } from '../../../hooks/useFormat';
import { createStyles } from '../../../theme';
import { joinLabels } from '../../../utils/placeLabels';
import { DetailSection } from '../DetailSection';
import { formatArrival, useRouteTime } from '../useRouteTime';
import type { TripPlanning } from '../useTrip';

interface DepartureComparisonProps {
  planning: TripPlanning;
  forecasts: RouteForecast[] | null;
  boatType: BoatType;
  onChoose: (departureMs: number) => void;
}

/** Compares the departures of the next 48 hours by arrival, waits, darkness and wind. */
export function DepartureComparison({
  planning,
  forecasts,
  boatType,
  onChoose,
}: DepartureComparisonProps): ReactElement {
  const { t } = useTranslation();
  const { formatShortDuration, formatSpeed } = useFormat();
  const styles = useStyles();
  const { trip, timeDeparture } = planning;
  const { distanceKm, durationMin } = trip.route;
  const getRouteTime = useRouteTime(trip.route);
  const nextHourMs = Math.ceil(useCurrentTimeMs() / MS_PER_HOUR) * MS_PER_HOUR;
  const options = useMemo(
    () =>
      listDepartureTimesMs(nextHourMs, durationMin ?? 0)
        .map(timeDeparture)
        .map(candidate => summarizeDeparture(candidate, forecasts && assessRouteWind(forecasts, candidate, boatType))),
    [nextHourMs, durationMin, timeDeparture, forecasts, boatType],
  );
  const best = findBestDeparture(options);

  function listFacts({ waitMin, darkMin, maxWindKmh, hasWeatherCaution }: DepartureOption): IconLabelProps[] {
    const isDark = Math.round(darkMin) > 0;
    return [
      {
        icon: 'clock-outline',
        label:
          Math.round(waitMin) > 0
            ? t('trip.timeline.wait', { duration: formatShortDuration(waitMin) })
            : t('trip.compare.noWaits'),
      },
      {
        icon: isDark ? 'weather-night' : 'white-balance-sunny',
        color: isDark ? 'warning' : 'text',
        label: isDark ? t('trip.compare.dark', { duration: formatShortDuration(darkMin) }) : t('trip.compare.daylight'),
      },
      {
        icon: hasWeatherCaution ? 'alert' : 'weather-windy',
        color: hasWeatherCaution ? 'warning' : 'text',
        label: maxWindKmh === null ? t('weather.windUnknown') : formatSpeed(maxWindKmh, 0).text,
      },
    ];
  }

  function renderOption(option: DepartureOption): ReactElement {
    const departure = getRouteTime(0, option.departureMs);
    const arrival = getRouteTime(distanceKm, option.arrivalMs);
    const isChecked = option.departureMs === trip.timing.departureMs;
    return (
      <Touchable
        key={option.departureMs}
        role="radio"
        aria-checked={isChecked}
        onPress={() => onChoose(option.departureMs)}
        style={[styles.option, isChecked && styles.checked]}
      >
        <Text
          variant="headline"
          color={isChecked ? 'primaryText' : 'text'}
        >{`${departure.weekday} ${departure.time}`}</Text>
        {option.needsNewRoute ? (
          <Text variant="footnote" color="textSecondary" style={styles.recheck}>
            {t('trip.compare.needsNewRoute')}
          </Text>
        ) : (
          <>
            <Text variant="footnote" color="textSecondary">
              {t('trip.compare.arrive', {
                time: formatArrival(departure, arrival),
              })}
            </Text>
            {listFacts(option).map(fact => (
              <IconLabel key={fact.icon} variant="footnote" {...fact} />
            ))}
          </>
        )}
      </Touchable>
    );
  }

  const bestTime = best && getRouteTime(0, best.departureMs);
  return (
    <DetailSection title={t('trip.compare.title')} footnote={t('trip.compare.note')}>
      {best && bestTime ? (
        <Banner
          tone="info"
          icon="star"
          title={t('trip.compare.best', { time: `${bestTime.weekday} ${bestTime.time}` })}
          message={joinLabels(listFacts(best).map(fact => fact.label))}
          onPress={() => onChoose(best.departureMs)}
        />
      ) : (
        <Banner tone="warning" title={t('trip.compare.noBest')} message={t('trip.compare.noBestMessage')} />
      )}
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.options}
      >
        {options.map(renderOption)}
      </ScrollView>
    </DetailSection>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  scroller: { marginHorizontal: -spacing.lg },
  options: { paddingHorizontal: spacing.lg, gap: spacing.sm },
  option: {
    minWidth: 132,
    padding: spacing.md,
    gap: spacing.xxs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primarySubtle },
  recheck: { maxWidth: 132 },
}));
