import { formatInstant } from '@keelway/domain/time';

import { EUROPEAN_GAUGES, type SampleReading, simulateReadings } from './sampleGauges';

function toMeasurement({ timeMs, valueCm }: SampleReading): object {
  return { timestamp: formatInstant(timeMs), value: valueCm };
}

/** Answers a PEGELONLINE REST v2 request; undefined for an unknown path. */
export function getPegelonlineBody(path: string, nowMs: number): unknown {
  if (path === 'stations.json') {
    return EUROPEAN_GAUGES.map(gauge => ({
      uuid: gauge.id,
      longname: gauge.name.toUpperCase(),
      latitude: gauge.lat,
      longitude: gauge.lon,
      timeseries: [
        {
          shortname: 'W',
          unit: 'cm',
          currentMeasurement: toMeasurement(simulateReadings(gauge, nowMs)[0]),
          characteristicValues: [{ shortname: 'HSW', unit: 'cm', value: gauge.meanCm + gauge.amplitudeCm + 150 }],
        },
      ],
    }));
  }
  const gauge = EUROPEAN_GAUGES.find(({ id }) => path === `stations/${id}/W/measurements.json`);
  return gauge && simulateReadings(gauge, nowMs).reverse().map(toMeasurement);
}
