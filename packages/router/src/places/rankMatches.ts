import { getDistanceM, type LatLng, METERS_PER_DEGREE } from '@keelway/domain/geo';

import { COORDINATE_SCALE } from '../format/waterwayLayout';
import { type Matches, PREFIX_MATCH, TYPO_MATCH } from './matchEntries';
import type { Places } from './Places';

// A corrected match ranks as if it were this much farther away.
const TYPO_DISTANCE_FACTOR = 10;
const TYPO_DISTANCE_PENALTY_M = 200_000;

/** A settlement or waterway that the query names in full leads, unless another match is nearer by more than this. */
const FULL_NAME_BONUS_M = 500_000;

const METERS_PER_COORDINATE_UNIT = METERS_PER_DEGREE / COORDINATE_SCALE;

interface RankedEntry {
  entry: number;
  placeKey: number;
  costM: number;
}

/** Returns a number that is equal for the entries of one place. A waterway has many entries with one label. */
function getPlaceKey(places: Places, entry: number): number {
  const firstWaterEntry = places.poiCount + (places.settlementIndex?.numItems ?? 0);
  return entry < firstWaterEntry ? entry : firstWaterEntry + places.sections.entryLabels[entry - places.poiCount];
}

/** Adds `candidate` to the ascending `ranking`, which keeps the cheapest entry of up to `maxCount` places. */
function insertEntry(ranking: RankedEntry[], candidate: RankedEntry, maxCount: number): RankedEntry[] {
  const rival = ranking.find(ranked => ranked.placeKey === candidate.placeKey);
  if (rival && rival.costM <= candidate.costM) {
    return ranking;
  }
  return [...ranking.filter(ranked => ranked !== rival), candidate]
    .sort((first, second) => first.costM - second.costM)
    .slice(0, maxCount);
}

/** Returns the best entry of up to `maxCount` places, best first. */
export function rankMatches(places: Places, matches: Matches, near: LatLng, maxCount: number): number[] {
  const { entryCoordinates, entryWordCounts } = places.sections;
  const { flags } = matches;
  const nearLatUnits = near.lat * COORDINATE_SCALE;

  const getCostM = (entry: number, distanceM: number): number =>
    flags[entry] & TYPO_MATCH ? distanceM * TYPO_DISTANCE_FACTOR + TYPO_DISTANCE_PENALTY_M : distanceM;

  function rankEntry(entry: number, bonusM: number): RankedEntry {
    const distanceM = getDistanceM(near, places.getPosition(entry)) - bonusM;
    return { entry, placeKey: getPlaceKey(places, entry), costM: getCostM(entry, distanceM) };
  }

  function findBestEntries(entries: readonly number[], count: number): RankedEntry[] {
    let ranking: RankedEntry[] = [];
    let maxCostM = Infinity;
    for (const entry of entries) {
      // The difference in latitude is a cheap lower bound that rejects most of a large result.
      const minDistanceM = Math.abs(entryCoordinates[2 * entry + 1] - nearLatUnits) * METERS_PER_COORDINATE_UNIT;
      const candidate = getCostM(entry, minDistanceM) < maxCostM ? rankEntry(entry, 0) : null;
      if (candidate && candidate.costM < maxCostM) {
        ranking = insertEntry(ranking, candidate, count);
        maxCostM = ranking.at(count - 1)?.costM ?? Infinity;
      }
    }
    return ranking;
  }

  const ranking = findBestEntries(matches.entries, maxCount);
  const fullNameEntries = matches.entries.filter(
    entry =>
      entry >= places.poiCount &&
      entryWordCounts[entry - places.poiCount] === matches.wordCount &&
      !(flags[entry] & PREFIX_MATCH),
  );
  const fullName = findBestEntries(fullNameEntries, 1).at(0);
  // A corrected name does not overtake a match that needed no correction.
  const isPromoted = fullName && (flags[fullName.entry] & TYPO_MATCH) <= (flags[ranking[0].entry] & TYPO_MATCH);
  const finalRanking = isPromoted
    ? insertEntry(ranking, rankEntry(fullName.entry, FULL_NAME_BONUS_M), maxCount)
    : ranking;
  return finalRanking.map(({ entry }) => entry);
}
