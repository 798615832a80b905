import type { LatLng } from '@keelway/domain/geo';

import { listSampleFeatures } from '../sampleRegion';

interface SamplePoint extends LatLng {
  tags: Record<string, string>;
}

export function listSamplePoints(key: string, value: string): SamplePoint[] {
  return listSampleFeatures().flatMap(({ geometry, properties }) =>
    geometry.type === 'Point' && properties?.[key] === value
      ? { lon: geometry.coordinates[0], lat: geometry.coordinates[1], tags: properties }
      : [],
  );
}

/** Returns the sample region's longest line with this name, by its number of points. */
export function findSampleLine(name: string): LatLng[] {
  const lines = listSampleFeatures().flatMap(({ geometry, properties }) =>
    geometry.type === 'LineString' && properties?.name === name ? [geometry.coordinates] : [],
  );
  if (lines.length === 0) {
    throw new Error(`The sample region has no line named ${name}`);
  }
  return lines.sort((a, b) => b.length - a.length)[0].map(([lon, lat]) => ({ lat, lon }));
}
