import { isWithinBounds } from '@keelway/domain/geo';
import { formatInstant } from '@keelway/domain/time';

import { AMERICAN_GAUGES, type SampleGauge, type SampleReading, simulateReadings } from './sampleGauges';

const CENTIMETERS_PER_FOOT = 30.48;

function toObservation(gauge: SampleGauge, { timeMs, valueCm }: SampleReading): object {
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [gauge.lon, gauge.lat] },
    properties: {
      time_series_id: gauge.id,
      monitoring_location_id: gauge.id,
      parameter_code: '00065',
      time: formatInstant(timeMs),
      unit_of_measure: 'ft',
      value: (valueCm / CENTIMETERS_PER_FOOT).toFixed(2),
    },
  };
}

function listFeatures(path: string, query: URLSearchParams, nowMs: number): object[] | undefined {
  switch (path) {
    case 'collections/latest-continuous/items': {
      const [west, south, east, north] = String(query.get('bbox')).split(',').map(Number);
      return AMERICAN_GAUGES.filter(gauge => isWithinBounds(gauge, { west, south, east, north })).map(gauge =>
        toObservation(gauge, simulateReadings(gauge, nowMs)[0]),
      );
    }
    case 'collections/continuous/items':
      return AMERICAN_GAUGES.filter(gauge => gauge.id === query.get('time_series_id')).flatMap(gauge =>
        simulateReadings(gauge, nowMs).map(reading => toObservation(gauge, reading)),
      );
    case 'collections/monitoring-locations/items':
      return AMERICAN_GAUGES.filter(gauge => gauge.id === query.get('id')).map(gauge => ({
        type: 'Feature',
        properties: { monitoring_location_name: gauge.name },
      }));
    default:
      return undefined;
  }
}

/** Answers a USGS OGC API request with one page; undefined for an unknown path. */
export function getUsgsBody(path: string, query: URLSearchParams, nowMs: number): unknown {
  const features = listFeatures(path, query, nowMs);
  return features && { type: 'FeatureCollection', features, numberReturned: features.length, links: [] };
}
