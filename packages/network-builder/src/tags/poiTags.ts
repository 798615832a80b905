import type { Poi, PoiType } from '@keelway/domain/places';

import type { TagReader } from './TagReader';

const FACILITY_KEY = 'seamark:small_craft_facility:category';
const FUEL_PREFIX = 'fuel:';

/** A feature is of each type for which one of the keys has one of the values. Locks and bridges are structures. */
const POI_RULES: [PoiType, Record<string, string[]>][] = [
  ['marina', { leisure: ['marina'], 'seamark:harbour:category': ['marina', 'marina_no_facilities'] }],
  ['anchorage', { 'seamark:type': ['anchorage', 'anchor_berth'] }],
  ['berth', { mooring: ['yes', 'guest'], 'seamark:type': ['berth', 'mooring'], [FACILITY_KEY]: ['visitor_berth'] }],
  ['ramp', { leisure: ['slipway'], [FACILITY_KEY]: ['slipway'] }],
  ['water', { waterway: ['water_point'], [FACILITY_KEY]: ['water_tap'] }],
  ['fuel', { waterway: ['fuel'], [FACILITY_KEY]: ['fuel_station'] }],
  ['gauge', { 'seamark:type': ['waterway_gauge'] }],
];

const POI_TAGS = POI_RULES.flatMap(([type, rule]) =>
  Object.entries(rule).map(([key, values]) => ({ type, key, values })),
);

export function readPoiTypes(reader: TagReader): PoiType[] {
  const types = POI_TAGS.filter(({ key, values }) => reader.hasKeyword(key, ...values)).map(({ type }) => type);
  return types.length > 1 ? [...new Set(types)] : types;
}

export function readPoiDetails(reader: TagReader): Pick<Poi, 'name' | 'hours' | 'vhf' | 'phone' | 'website' | 'fuels'> {
  const fuels = reader.keys
    .filter(key => key.startsWith(FUEL_PREFIX) && reader.hasKeyword(key, 'yes'))
    .map(key => key.slice(FUEL_PREFIX.length));
  return {
    name: reader.getText('name', 'seamark:name'),
    hours: reader.getText('opening_hours') ?? undefined,
    vhf: reader.getText('vhf') ?? undefined,
    phone: reader.getText('phone', 'contact:phone') ?? undefined,
    website: reader.getText('website', 'contact:website') ?? undefined,
    fuels: fuels.length > 0 ? fuels : undefined,
  };
}
