import { type LatLng, roundPosition } from '@keelway/domain/geo';
import { tidesEndpoint } from '@keelway/domain/tide';
import { MS_PER_MINUTE } from '@keelway/domain/time';
import { waterLevelsEndpoint } from '@keelway/domain/waterLevel';
import { findCurrentConditions, weatherEndpoint } from '@keelway/domain/weather';
import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import { Button } from '../../components/Button';
import { QueryCard } from '../../components/feeds/QueryCard';
import { SourceNotes } from '../../components/feeds/SourceNotes';
import { Screen } from '../../components/Screen';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { usePositionDescription } from '../../hooks/queries/usePositionDescription';
import { usePositionQuery } from '../../hooks/queries/usePositionQuery';
import { useCurrentTimeMs } from '../../hooks/useCurrentTimeMs';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import type { TabScreenProps } from '../../navigation/types';
import { selectMapCamera, useMapCameraStore } from '../../stores/mapCameraStore';
import { ConditionsCard } from './ConditionsCard';
import { WaveCard, WindCard } from './ForecastCards';
import { OutlookCard } from './OutlookCard';
import { coversPresent, NoTideStationCard, TideCard } from './TideCard';
import { WaterLevelsCard } from './WaterLevelsCard';
import { ChartSkeleton, WeatherSkeleton } from './WeatherSkeleton';

/** About 100 m, which absorbs the drift of a restored camera. */
const GRID_SIZE_DEG = 0.001;
/** A day more than the chart shows, so that a cached copy still fills it tomorrow. */
const FORECAST_HOURS = 72;
const GAUGE_RADIUS_KM = 25;
const REFRESH_INTERVAL_MS = 15 * MS_PER_MINUTE;

/** Reads the map's centre when this screen gains focus, so that panning the map starts no request here. */
function useMapCenterOnFocus(): LatLng {
  const [center, setCenter] = useState(() => selectMapCamera(useMapCameraStore.getState()).center);
  useFocusEffect(useCallback(() => setCenter(selectMapCamera(useMapCameraStore.getState()).center), []));
  return center;
}

export function WeatherScreen({ navigation, route }: TabScreenProps<'Weather'>): ReactElement {
  const { t } = useTranslation();
  const nowMs = useCurrentTimeMs();
  const mapCenter = useMapCenterOnFocus();
  const refreshIntervalMs = useIsFocused() && REFRESH_INTERVAL_MS;
  const { position: chosenPosition, name: chosenName } = route.params ?? {};
  const position = roundPosition(chosenPosition ?? mapCenter, GRID_SIZE_DEG);
  const description = usePositionDescription(position, !chosenName);
  const name =
    chosenName ??
    description?.locality ??
    description?.name ??
    t(chosenPosition ? 'weather.chosenPlace' : 'weather.mapCenter');

  const weather = usePositionQuery(
    weatherEndpoint,
    position,
    { positions: [position], forecastHours: FORECAST_HOURS },
    refreshIntervalMs,
  );
  const tides = usePositionQuery(tidesEndpoint, position, { position }, refreshIntervalMs);
  const waterLevels = usePositionQuery(
    waterLevelsEndpoint,
    position,
    { position, radiusKm: GAUGE_RADIUS_KM },
    refreshIntervalMs,
  );
  const refreshProps = usePullToRefresh(() => Promise.all([weather.refetch(), tides.refetch(), waterLevels.refetch()]));

  const forecast = weather.data?.forecasts.find(candidate => findCurrentConditions(candidate, nowMs) !== null);
  const station = tides.data?.prediction?.station;
  const notes = [
    t('weather.localTimeNote'),
    ...(forecast ? [t('weather.credit')] : []),
    ...(station ? [t('tides.predictionNote')] : []),
  ];
  const sourceNotes = [
    ...(forecast?.waveStatus === 'available' ? [t('weather.marineCredit')] : []),
    ...(station ? [station.attribution] : []),
  ];

  return (
    <Screen refreshControl={<RefreshControl {...refreshProps} />}>
      <Column gap="md">
        {chosenPosition && (
          <Button
            variant="text"
            icon="map-outline"
            label={t('weather.useMapCenter')}
            onPress={() => navigation.replaceParams(undefined)}
          />
        )}
        <QueryCard
          query={weather}
          errorTitle={t('weather.loadError')}
          skeleton={<WeatherSkeleton />}
          isUsable={() => forecast !== undefined}
        >
          {({ forecasts }) => (
            <Column gap="md">
              <ConditionsCard name={name} forecast={forecasts[0]} nowMs={nowMs} />
              <WindCard forecast={forecasts[0]} nowMs={nowMs} />
            </Column>
          )}
        </QueryCard>
        <QueryCard
          query={tides}
          errorTitle={t('tides.loadError')}
          skeleton={<ChartSkeleton />}
          isUsable={({ prediction }) => !prediction || coversPresent(prediction, nowMs)}
        >
          {({ prediction }) =>
            prediction ? <TideCard prediction={prediction} position={position} nowMs={nowMs} /> : <NoTideStationCard />
          }
        </QueryCard>
        {forecast && <WaveCard forecast={forecast} nowMs={nowMs} />}
        {forecast && <OutlookCard forecast={forecast} nowMs={nowMs} />}
        {waterLevels.data?.levels.length !== 0 && (
          <QueryCard query={waterLevels} errorTitle={t('waterLevels.loadError')}>
            {({ levels }) => <WaterLevelsCard levels={levels} position={position} />}
          </QueryCard>
        )}
        <Column>
          <Text variant="footnote" color="textSecondary">
            {notes.join(' ')}
          </Text>
          {sourceNotes.length > 0 && <SourceNotes notes={sourceNotes} />}
        </Column>
      </Column>
    </Screen>
  );
}
