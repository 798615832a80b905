import { createLineSimplifier, getBounds, getRouteLine, type LatLng } from '../geo';

/** Many chart plotters refuse or truncate a route with more points. */
const MAX_ROUTE_POINT_COUNT = 250;
/** Simplifying for this zoom keeps the line within about 5 m of the route. */
const SIMPLIFICATION_ZOOM = 14;

const XML_ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&apos;' };
/** Characters outside the `Char` production of XML 1.0, which no escape can represent. */
const FORBIDDEN_CHARACTERS = /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

export interface GpxWaypoint {
  position: LatLng;
  name: string;
  description: string;
  type: string;
}

export interface GpxRoute {
  name: string;
  description: string;
  encodedGeometry: string;
  waypoints: readonly GpxWaypoint[];
}

function writeTextElement(tag: string, text: string): string {
  const escapedText = text.replace(FORBIDDEN_CHARACTERS, '').replace(/[&<>"']/g, character => XML_ENTITIES[character]);
  return `<${tag}>${escapedText}</${tag}>`;
}

function writePoint(tag: 'wpt' | 'rtept', { lat, lon }: LatLng, content: string): string {
  return `<${tag} lat="${lat.toFixed(5)}" lon="${lon.toFixed(5)}">${content}</${tag}>`;
}

/** Splits the line into parts that share their end points. Thinning it further instead could cut across land. */
function splitLine(points: readonly LatLng[]): LatLng[][] {
  const step = MAX_ROUTE_POINT_COUNT - 1;
  return Array.from({ length: Math.max(1, Math.ceil((points.length - 1) / step)) }, (_, index) =>
    points.slice(index * step, index * step + MAX_ROUTE_POINT_COUNT),
  );
}

/** Returns a GPX 1.1 document with the waypoints and one route, or several numbered ones for a long line. */
export function writeGpx({ name, description, encodedGeometry, waypoints }: GpxRoute): string {
  const line = getRouteLine(encodedGeometry).points;
  const indexes = createLineSimplifier(line).selectIndexes(getBounds(line), SIMPLIFICATION_ZOOM, Infinity);
  const parts = splitLine(indexes.map(index => line[index]));
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Keelway" xmlns="http://www.topografix.com/GPX/1/1">',
    `<metadata>${writeTextElement('name', name)}${writeTextElement('desc', description)}</metadata>`,
    ...waypoints.map(waypoint =>
      writePoint(
        'wpt',
        waypoint.position,
        writeTextElement('name', waypoint.name) +
          writeTextElement('desc', waypoint.description) +
          writeTextElement('type', waypoint.type),
      ),
    ),
    ...parts.flatMap((points, partIndex) => [
      `<rte>${writeTextElement('name', parts.length === 1 ? name : `${name} ${partIndex + 1}/${parts.length}`)}`,
      ...points.map((point, index) => writePoint('rtept', point, `<name>${partIndex + 1}-${index + 1}</name>`)),
      '</rte>',
    ]),
    '</gpx>',
    '',
  ].join('\n');
}
