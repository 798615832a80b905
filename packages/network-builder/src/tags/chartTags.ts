import type { ChartShape, Seamark } from '@keelway/router/format';

import type { TagReader } from './TagReader';

export const HAZARD_TYPES = ['rock', 'wreck', 'obstruction'];
const MARK_KINDS = ['buoy', 'beacon', 'light'] as const;

export function isFairway(reader: TagReader): boolean {
  return reader.hasKeyword('waterway', 'fairway') || reader.hasKeyword('seamark:type', 'fairway');
}

/** Returns null unless the tags describe a buoy, beacon, light or hazard. */
export function readSeamark(reader: TagReader): Omit<Seamark, 'position'> | null {
  const [type = ''] = reader.getKeywords('seamark:type');
  const kind = HAZARD_TYPES.includes(type) ? 'hazard' : MARK_KINDS.find(markKind => type.split('_')[0] === markKind);
  if (kind === undefined) {
    return null;
  }
  const colours = [`seamark:${type}:colour`, ...(kind === 'light' ? ['seamark:light:colour'] : [])]
    .map(key => reader.getKeywords(key))
    .find(keywords => keywords.length > 0);
  return {
    kind,
    name: reader.getText('seamark:name', 'name'),
    colours: [...(colours ?? [])],
    shape: reader.getKeywords(`seamark:${type}:shape`).at(0) ?? null,
    category: kind === 'hazard' ? type : (reader.getKeywords(`seamark:${type}:category`).at(0) ?? null),
    isLit: kind === 'light' || reader.hasKeyPrefix('seamark:light:'),
  };
}

/** Returns how the nautical overlay draws a line, or an area if `isArea`; null if it does not. */
export function readChartShapeKind(reader: TagReader, isArea: boolean): ChartShape['kind'] | null {
  if (isArea && reader.hasKeyword('seamark:type', 'fairway')) {
    return 'fairwayArea';
  }
  if (!isArea) {
    return isFairway(reader) ? 'fairwayLine' : null;
  }
  if (reader.hasKeyword('seamark:type', 'restricted_area')) {
    return 'restrictedArea';
  }
  const isHazard = reader.hasKeyword('seamark:type', ...HAZARD_TYPES) || reader.hasKeyword('natural', 'reef', 'shoal');
  return isHazard ? 'hazardArea' : null;
}
