import type { LatLng } from '@keelway/domain/geo';
import type { OfflinePack } from '@keelway/domain/offlinePack';
import type { TidePrediction } from '@keelway/domain/tide';
import { getUtcOffsetMin } from '@keelway/domain/time';
import { getTimeAtDistance, timeRoute } from '@keelway/domain/timing';
import { findHourlyConditions } from '@keelway/domain/weather';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOfflinePack } from '../../hooks/queries/useOfflinePack';
import { useCurrentTimeMs } from '../../hooks/useCurrentTimeMs';
import { useFormat } from '../../hooks/useFormat';
import { usePagedItems } from '../../hooks/usePagedItems';
import { isServicePoi } from '../../utils/packChart';
import { formatVhfChannels, getPlaceTitle, joinLabels } from '../../utils/placeLabels';
import { RowGroup, Section } from '../Card';
import { SourceNotes } from '../feeds/SourceNotes';
import { ListRow } from '../ListRow';
import { PlaceSymbol } from '../PlaceSymbol';
import { ShowMoreButton } from '../ShowMoreButton';
import { Text } from '../Text';

const FIRST_PAGE_SIZE = 8;
const TIDE_EXTREME_COUNT = 4;

interface PackSectionProps {
  pack: OfflinePack;
}

/** The wind at each forecast point, at the time the boat would pass it if it left now. */
function PackWeather({ pack }: PackSectionProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const nowMs = useCurrentTimeMs();
  if (pack.forecasts.length === 0) {
    return (
      <Section title={t('offlinePack.weather')}>
        <Text color="textSecondary">{t('offlinePack.noWeather')}</Text>
      </Section>
    );
  }
  const timing = timeRoute(pack.content.response, { departureMs: nowMs });
  const fetchedAtMs = Math.min(...pack.forecasts.map(forecast => Date.parse(forecast.fetchedAt)));
  return (
    <Section title={t('offlinePack.weatherFrom', { age: format.formatAge(nowMs - fetchedAtMs) })}>
      <RowGroup>
        {pack.forecasts.map(forecast => {
          const timeMs = getTimeAtDistance(timing, forecast.distanceKm);
          const utcOffsetMin = getUtcOffsetMin(forecast.utcOffsets, timeMs);
          const { windKmh = null, windFromDeg = null, gustKmh = null } = findHourlyConditions(forecast, timeMs) ?? {};
          const wind = joinLabels([
            windFromDeg === null ? null : format.formatCompassPoint(windFromDeg),
            windKmh === null ? null : format.formatSpeed(windKmh, 0).text,
            gustKmh === null ? null : t('weather.gusts', { speed: format.formatSpeed(gustKmh, 0).text }),
          ]);
          return (
            <ListRow
              key={forecast.distanceKm}
              icon="weather-windy"
              title={wind || t('offlinePack.noForecast')}
              subtitle={`${format.formatDay(timeMs, nowMs, utcOffsetMin)} ${format.formatTime(timeMs, utcOffsetMin)}`}
              value={format.formatRoutePosition(forecast.distanceKm)}
            />
          );
        })}
      </RowGroup>
      <Text variant="caption" color="textSecondary">
        {t('weather.credit')}
      </Text>
    </Section>
  );
}

function PackTides({ pack }: PackSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const nowMs = useCurrentTimeMs();

  function describeTides({ station, extremes }: TidePrediction): string {
    const lines = extremes
      .filter(({ timeMs }) => timeMs > nowMs)
      .slice(0, TIDE_EXTREME_COUNT)
      .map(({ type, timeMs, heightM }) => {
        const utcOffsetMin = getUtcOffsetMin(station.utcOffsets, timeMs);
        const time = `${format.formatWeekday(timeMs, utcOffsetMin)} ${format.formatTime(timeMs, utcOffsetMin)}`;
        return joinLabels([t(`tides.${type}`), time, `${format.formatHeight(heightM).text} ${station.datum}`]);
      });
    return lines.join('\n') || t('offlinePack.noTides');
  }

  if (pack.tides.length === 0) {
    return null;
  }
  return (
    <Section title={t('offlinePack.tidesFrom', { age: format.formatAge(nowMs - Date.parse(pack.createdAt)) })}>
      <RowGroup>
        {pack.tides.map(prediction => (
          <ListRow
            key={prediction.station.name}
            icon="waves"
            title={prediction.station.name}
            subtitle={describeTides(prediction)}
          />
        ))}
      </RowGroup>
      <SourceNotes notes={[...new Set(pack.tides.map(({ station }) => station.attribution))]} />
    </Section>
  );
}

function PackPois({
  pack,
  onShowPosition,
}: PackSectionProps & Pick<PackDetailsProps, 'onShowPosition'>): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { visibleItems, hiddenCount, showMore } = usePagedItems(pack.pois.filter(isServicePoi), FIRST_PAGE_SIZE);
  if (visibleItems.length === 0) {
    return null;
  }
  return (
    <Section title={t('offlinePack.places')}>
      <RowGroup>
        {visibleItems.map(({ id, type, name, lat, lon, distanceKm, vhf, phone }) => (
          <ListRow
            key={id}
            leading={<PlaceSymbol kind={type} />}
            title={getPlaceTitle(t, { kind: type, name })}
            subtitle={joinLabels([
              t(`placeKinds.${type}`),
              vhf && t('live.structure.vhf', { channel: formatVhfChannels(vhf) }),
              phone,
            ])}
            value={format.formatRoutePosition(distanceKm)}
            onPress={() => onShowPosition({ lat, lon })}
          />
        ))}
        {hiddenCount > 0 && <ShowMoreButton hiddenCount={hiddenCount} onPress={showMore} />}
      </RowGroup>
    </Section>
  );
}

interface PackDetailsProps {
  savedRouteId?: string;
  onShowPosition: (position: LatLng) => void;
}

/** The weather, tides and POIs in a saved route's pack; nothing without one. */
export function PackDetails({ savedRouteId, onShowPosition }: PackDetailsProps): ReactElement | null {
  const pack = useOfflinePack(savedRouteId);
  return (
    pack && (
      <>
        <PackWeather pack={pack} />
        <PackTides pack={pack} />
        <PackPois pack={pack} onShowPosition={onShowPosition} />
      </>
    )
  );
}
