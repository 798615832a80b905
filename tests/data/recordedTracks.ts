import { readFileSync } from 'node:fs';

import { getBearingDeg, getDistanceM } from '@keelway/domain/geo';
import type { LocationFix } from '@keelway/domain/guidance';

import { getDataPath } from './dataDirectory';

const KMH_PER_KNOT = 1.852;
/** Neither recording states its accuracy. */
const ACCURACY_M = 10;

function readTrackFile(fileName: string): string {
  return readFileSync(getDataPath('samples', 'tracks', fileName), 'utf8');
}

/** Converts NMEA's `dddmm.mmm` of the northern and eastern hemispheres. */
function parseNmeaDegrees(text: string): number {
  return Math.floor(Number(text) / 100) + (Number(text) % 100) / 60;
}

/** Reads a log in which a VTG sentence (course and speed) precedes each GLL sentence (position and time). */
export function readNmeaTrack(fileName: string): LocationFix[] {
  const sentences = readTrackFile(fileName)
    .split('\n')
    .map(line => line.split(','));
  return sentences.flatMap(([type, lat, , lon, , time], index) => {
    if (type !== '$GPGLL') {
      return [];
    }
    const [, courseDeg, , , , speedKn] = sentences[index - 1];
    return {
      position: { lat: parseNmeaDegrees(lat), lon: parseNmeaDegrees(lon) },
      accuracyM: ACCURACY_M,
      headingDeg: Number(courseDeg),
      speedKmh: Number(speedKn) * KMH_PER_KNOT,
      timestampMs: Date.UTC(1970, 0, 1, ...time.match(/../g).map(Number)),
    };
  });
}

/** Reads GPX track points, and derives heading and speed from each point's predecessor. */
export function readGpxTrack(fileName: string): LocationFix[] {
  const matches = readTrackFile(fileName).matchAll(/<trkpt lat="(.+?)" lon="(.+?)">\s*<time>(.+?)</g);
  const points = [...matches].map(([, lat, lon, time]) => ({
    position: { lat: Number(lat), lon: Number(lon) },
    timestampMs: Date.parse(time),
  }));
  return points.slice(1).map((point, index) => {
    const previous = points[index];
    const speedKmh =
      (3600 * getDistanceM(previous.position, point.position)) / (point.timestampMs - previous.timestampMs);
    const headingDeg = speedKmh >= 1 ? getBearingDeg(previous.position, point.position) : null;
    return { ...point, accuracyM: ACCURACY_M, headingDeg, speedKmh };
  });
}
