import type { BoatType } from '@keelway/domain/boat';
import type { LatLng } from '@keelway/domain/geo';
import {
  exceedsCautionThreshold,
  getRouteConditions,
  type RouteConditions,
  type Trip,
  WEATHER_FACTORS,
  type WeatherPeak,
} from '@keelway/domain/trip';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { CachedCopyBadge } from '../../../components/CachedCopyBadge';
import { RowGroup } from '../../../components/Card';
import { WindArrow } from '../../../components/feeds/WindArrow';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { QueryPlaceholder } from '../../../components/QueryPlaceholder';
import { useFormat } from '../../../hooks/useFormat';
import { joinLabels } from '../../../utils/placeLabels';
import { DetailSection } from '../DetailSection';
import { useRouteTime } from '../useRouteTime';
import { SailingLegs } from './SailingLegs';
import type { RouteWind } from './useRouteWind';

interface WindTabProps {
  trip: Trip;
  wind: RouteWind;
  boatType: BoatType;
  onShowPosition: (position: LatLng) => void;
}

export function WindTab({ trip, wind, boatType, onShowPosition }: WindTabProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const getRouteTime = useRouteTime(trip.route);
  const { query, forecasts, assessment } = wind;

  if (!forecasts || !assessment) {
    return <QueryPlaceholder query={query} errorTitle={t('trip.wind.failed')} />;
  }

  function renderCaution({ factor, value, distanceKm, timeMs }: WeatherPeak): ReactElement {
    const quantity = factor === 'waveHeightM' ? format.formatHeight(value) : format.formatSpeed(value, 0);
    const location = { position: format.formatRoutePosition(distanceKm), time: getRouteTime(distanceKm, timeMs).text };
    return (
      <Banner
        key={factor}
        tone="warning"
        title={t(`trip.wind.peaks.${factor}`, { value: quantity.text })}
        message={`${t('trip.wind.peakLocation', location)} ${t(`trip.wind.advice.${boatType}`)}`}
      />
    );
  }

  function renderConditions({ distanceKm, timeMs, conditions }: RouteConditions): ReactElement {
    const { windKmh = null, windFromDeg = null, gustKmh = null, waveHeightM = null } = conditions ?? {};
    const isCaution = WEATHER_FACTORS.some(factor =>
      exceedsCautionThreshold(boatType, factor, conditions?.[factor] ?? null),
    );
    const facts = [
      ...(gustKmh === null ? [] : [t('trip.wind.gusts', { speed: format.formatSpeed(gustKmh, 0).text })]),
      ...(waveHeightM === null ? [] : [t('trip.wind.waves', { height: format.formatHeight(waveHeightM).text })]),
    ];
    const direction = windFromDeg === null ? '' : `${format.formatCompassPoint(windFromDeg)} `;
    return (
      <ListRow
        key={distanceKm}
        isEmphasized
        icon="help-circle-outline"
        leading={windFromDeg === null ? undefined : <WindArrow windFromDeg={windFromDeg} />}
        title={windKmh === null ? t('weather.windUnknown') : `${direction}${format.formatSpeed(windKmh, 0).text}`}
        subtitle={joinLabels(facts) || undefined}
        value={`${getRouteTime(distanceKm, timeMs).text}\n${format.formatRoutePosition(distanceKm)}`}
        trailing={isCaution && <Icon name="alert" size="medium" color="warning" />}
      />
    );
  }

  return (
    <>
      <DetailSection title={t('trip.wind.title')} footnote={t('weather.credit')}>
        <CachedCopyBadge query={query} />
        {assessment.peaks.filter(peak => peak.isCaution).map(renderCaution)}
        {!assessment.isComplete && (
          <Banner tone="neutral" title={t('trip.wind.incomplete')} message={t('trip.wind.incompleteMessage')} />
        )}
        {assessment.hasUnknownWaves && (
          <Banner tone="neutral" title={t('trip.wind.wavesUnknown')} message={t('trip.wind.wavesUnknownMessage')} />
        )}
        <RowGroup>
          {forecasts.map(({ distanceKm }) => renderConditions(getRouteConditions(forecasts, trip.timing, distanceKm)))}
        </RowGroup>
      </DetailSection>
      {boatType === 'sail' && <SailingLegs trip={trip} forecasts={forecasts} onShowPosition={onShowPosition} />}
    </>
  );
}
