import { getDistanceM, type LatLng } from '@keelway/domain/geo';
import {
  createCoordinatesPlace,
  createPoiPlace,
  MAX_SEARCH_RESULT_COUNT,
  parseCoordinates,
  type Place,
} from '@keelway/domain/places';
import FlatQueue from 'flatqueue';

import { splitSearchWords } from '../format/places/searchTerms';
import { findLocality } from './describePosition';
import { type Matches, matchEntries, PREFIX_MATCH, TYPO_MATCH } from './matchEntries';
import type { Places } from './Places';

// A corrected match ranks as if it were this much farther away.
const TYPO_DISTANCE_FACTOR = 10;
const TYPO_DISTANCE_PENALTY_M = 200_000;

/** A settlement or waterway that the query names in full leads, unless another match is nearer by more than this. */
const FULL_NAME_BONUS_M = 500_000;

function getCostM(distanceM: number, matchFlags: number): number {
  return matchFlags & TYPO_MATCH ? distanceM * TYPO_DISTANCE_FACTOR + TYPO_DISTANCE_PENALTY_M : distanceM;
}

/** Returns the matching entries in a queue that yields the best one first. */
function rankMatches(places: Places, { entries, flags }: Matches, wordCount: number, near: LatLng): FlatQueue<number> {
  const queue = new FlatQueue<number>();
  let fullName: { entry: number; costM: number } | null = null;
  for (const entry of entries) {
    const costM = getCostM(getDistanceM(near, places.getPosition(entry)), flags[entry]);
    queue.push(entry, costM);
    const isFullName =
      entry >= places.poiCount &&
      !(flags[entry] & PREFIX_MATCH) &&
      places.sections.entryWordCounts[entry - places.poiCount] === wordCount;
    if (isFullName && costM < (fullName?.costM ?? Infinity)) {
      fullName = { entry, costM };
    }
  }
  // A corrected name does not overtake a match that needed no correction.
  const bestEntry = queue.peek();
  if (fullName && bestEntry !== undefined && (flags[fullName.entry] & TYPO_MATCH) <= (flags[bestEntry] & TYPO_MATCH)) {
    const distanceM = getDistanceM(near, places.getPosition(fullName.entry));
    queue.push(fullName.entry, getCostM(distanceM - FULL_NAME_BONUS_M, flags[fullName.entry]));
  }
  return queue;
}

function getPlace(places: Places, entry: number): Place {
  const position = places.getPosition(entry);
  if (entry < places.poiCount) {
    return { ...createPoiPlace(places.getPoi(entry)), locality: findLocality(places, position) };
  }
  const { kind, name } = places.getLabel(entry);
  return { kind, name, position, poiId: null, locality: kind === 'waterway' ? findLocality(places, position) : null };
}

/** Returns a value that is equal for entries of the same place. A waterway has many entries with one label. */
function getPlaceKey(places: Places, entry: number): string | number {
  const firstWaterEntry = places.poiCount + (places.settlementIndex?.numItems ?? 0);
  return entry < firstWaterEntry ? entry : `water ${places.sections.entryLabels[entry - places.poiCount]}`;
}

/** Finds POIs, settlements and waterways by the start of each word in `query`, nearest first; or reads coordinates. */
export function searchPlaces(places: Places, query: string, near: LatLng): Place[] {
  const position = parseCoordinates(query);
  if (position) {
    return [{ ...createCoordinatesPlace(position), locality: findLocality(places, position) }];
  }
  const words = splitSearchWords(query);
  const queue = rankMatches(places, matchEntries(places, words), words.length, near);
  const placesByKey = new Map<string | number, Place>();
  for (
    let entry = queue.pop();
    entry !== undefined && placesByKey.size < MAX_SEARCH_RESULT_COUNT;
    entry = queue.pop()
  ) {
    const key = getPlaceKey(places, entry);
    if (!placesByKey.has(key)) {
      placesByKey.set(key, getPlace(places, entry));
    }
  }
  return [...placesByKey.values()];
}
