import type { LatLng } from '@keelway/domain/geo';
import {
  createCoordinatesPlace,
  createPoiPlace,
  MAX_SEARCH_RESULT_COUNT,
  parseCoordinates,
  type Place,
} from '@keelway/domain/places';

import { splitSearchWords } from '../format/places/searchTerms';
import { findLocality } from './describePosition';
import { matchEntries } from './matchEntries';
import type { Places } from './Places';
import { rankMatches } from './rankMatches';

function getPlace(places: Places, entry: number): Place {
  const position = places.getPosition(entry);
  if (entry < places.poiCount) {
    return { ...createPoiPlace(places.getPoi(entry)), locality: findLocality(places, position) };
  }
  const { kind, name } = places.getLabel(entry);
  return { kind, name, position, poiId: null, locality: kind === 'waterway' ? findLocality(places, position) : null };
}

/** Finds POIs, settlements and waterways by the start of each word in `query`, nearest first; or reads coordinates. */
export function searchPlaces(places: Places, query: string, near: LatLng): Place[] {
  const position = parseCoordinates(query);
  if (position) {
    return [{ ...createCoordinatesPlace(position), locality: findLocality(places, position) }];
  }
  const matches = matchEntries(places, splitSearchWords(query));
  return rankMatches(places, matches, near, MAX_SEARCH_RESULT_COUNT).map(entry => getPlace(places, entry));
}
