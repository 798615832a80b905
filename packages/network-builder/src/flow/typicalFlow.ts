import { getCumulativeDistancesM, type LatLng, projectOntoSegment } from '@keelway/domain/geo';
import type { Position } from 'geojson';

import { convertToLatLng } from '../geometry/positions';
import type { LineAttributes } from '../tags/lineTags';
import type { TagReader } from '../tags/TagReader';
import { CENTRAL_EUROPEAN_RIVERS } from './centralEurope';
import { EASTERN_EUROPEAN_RIVERS } from './easternEurope';
import { NORTH_AMERICAN_RIVERS } from './northAmerica';
import type { River } from './River';
import { WESTERN_EUROPEAN_RIVERS } from './westernEurope';

export const RIVERS: readonly River[] = [
  ...CENTRAL_EUROPEAN_RIVERS,
  ...WESTERN_EUROPEAN_RIVERS,
  ...EASTERN_EUROPEAN_RIVERS,
  ...NORTH_AMERICAN_RIVERS,
];

/** A line belongs to a reach within this fraction of the reach's length from its straight axis, or the minimum. */
const CORRIDOR_FRACTION = 0.35;
const MIN_CORRIDOR_M = 20_000;
/** No meander leads this far back along the axis, so a line that does is drawn upstream. */
const MAX_BACKTRACK_M = 20_000;

const GENERIC_WORD_PATTERN = /^((the|river|la|le|rio|fleuve|fiume|riviere( des)?) |l['’])+| river$/g;

/** The straight lines between a river's listed places. */
interface Axis {
  river: River;
  points: LatLng[];
  distancesM: Float64Array;
}

interface LinePart {
  coordinates: Position[];
  attributes: LineAttributes;
}

function normalizeName(name: string): string {
  const plainName = name.normalize('NFD').replace(/\p{Diacritic}/gu, '');
  return plainName.trim().toLowerCase().replace(GENERIC_WORD_PATTERN, '');
}

const AXES_BY_NAME = new Map(
  RIVERS.flatMap(river => {
    const points = [...river.reaches, river.end].map(([, lat, lon]) => ({ lat, lon }));
    const axis = { river, points, distancesM: getCumulativeDistancesM(points) };
    return river.names.map((name): [string, Axis] => [normalizeName(name), axis]);
  }),
);

/** A border river has a name such as `Le Rhin / Rhein`. */
function findAxis(name: string): Axis | undefined {
  return name
    .split(/[/;]| - /)
    .map(part => AXES_BY_NAME.get(normalizeName(part)))
    .find(axis => axis !== undefined);
}

/** Returns the flow of the nearest reach, which is null beside or beyond the listed course, and how far down it is. */
function locateOnAxis(
  { river, points, distancesM }: Axis,
  point: LatLng,
): { flowKmh: number | null; distanceM: number } {
  const { index, fraction, offsetM } = river.reaches
    .map((_, index) => ({ index, ...projectOntoSegment(point, points[index], points[index + 1]) }))
    .reduce((nearest, projection) => (projection.offsetM < nearest.offsetM ? projection : nearest));
  const reachLengthM = distancesM[index + 1] - distancesM[index];
  const isBeyondCourse = index + fraction === 0 || index + fraction === river.reaches.length;
  const isInCorridor = offsetM <= Math.max(MIN_CORRIDOR_M, CORRIDOR_FRACTION * reachLengthM);
  const [, , , flowKmh] = river.reaches[index];
  return {
    flowKmh: isInCorridor && !isBeyondCourse ? flowKmh : null,
    distanceM: distancesM[index] + fraction * reachLengthM,
  };
}

/** Canals and fairways that carry a river's name are still water, or are not drawn downstream. */
function needsTypicalFlow(reader: TagReader, { facts, lock }: LineAttributes): boolean {
  return reader.hasKeyword('waterway', 'river') && facts.flowSource === 'none' && !facts.isTidal && lock === null;
}

/** Splits a line of a listed river by reach and sets each part's typical flow. Any other line is returned whole. */
export function applyTypicalFlow(reader: TagReader, { coordinates, attributes }: LinePart): LinePart[] {
  const axis = needsTypicalFlow(reader, attributes) ? findAxis(attributes.name ?? '') : undefined;
  if (axis === undefined) {
    return [{ coordinates, attributes }];
  }
  const locations = coordinates.map(position => locateOnAxis(axis, convertToLatLng(position)));
  const isDrawnUpstream = locations[0].distanceM - locations[locations.length - 1].distanceM > MAX_BACKTRACK_M;
  const parts: LinePart[] = [];
  locations.slice(0, -1).forEach(({ flowKmh }, index) => {
    if (index === 0 || flowKmh !== locations[index - 1].flowKmh) {
      const facts =
        flowKmh === null
          ? attributes.facts
          : { ...attributes.facts, flowKmh: isDrawnUpstream ? -flowKmh : flowKmh, flowSource: 'typical' as const };
      parts.push({ coordinates: [coordinates[index]], attributes: { ...attributes, facts } });
    }
    parts[parts.length - 1].coordinates.push(coordinates[index + 1]);
  });
  return parts;
}
