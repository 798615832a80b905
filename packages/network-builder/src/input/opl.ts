import { parseGeoJson, type SourceFeature } from './sourceFeature';

function decodeOplText(text: string): string {
  return text.replace(/%([0-9a-f]+)%/gi, (_, hex) => String.fromCodePoint(parseInt(hex, 16)));
}

/**
 * Parses one line of osmium's OPL format with locations on ways, such as `w1 Twaterway=canal Nn1x5.1y52.1,n2xy`.
 * Returns a line for each run of nodes that have a location, and nothing for an object that is not a way.
 */
export function parseOplWay(line: string): SourceFeature[] {
  if (!line.startsWith('w')) {
    return [];
  }
  const fields = new Map(line.split(' ').map(field => [field[0], field.slice(1).split(',')]));
  const properties = Object.fromEntries((fields.get('T') ?? []).map(tag => tag.split('=').map(decodeOplText)));
  const runs: number[][][] = [[]];
  for (const node of fields.get('N') ?? []) {
    const location = /x(.+)y(.+)$/.exec(node);
    if (location) {
      runs[runs.length - 1].push([Number(location[1]), Number(location[2])]);
    } else {
      runs.push([]);
    }
  }
  return parseGeoJson({ type: 'Feature', properties, geometry: { type: 'MultiLineString', coordinates: runs } });
}
