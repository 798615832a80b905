import { getBearingDeg, getCumulativeDistancesM, getPointAtDistance, type LatLng } from '@keelway/domain/geo';
import { MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from '@keelway/domain/time';
import { AisEncode } from 'ggencoder';

import { findSampleLine } from './sampleRegionData';

const METERS_PER_NAUTICAL_MILE = 1852;
const COURSE_BASELINE_MS = 10 * MS_PER_SECOND;
/** Model-written identities; 200 is not an assigned country code. */
const FIRST_MMSI = 200_000_001;
/** A tag block dates this vessel's reports back, so that the map has a grey target. */
const DELAYED_VESSEL = { name: 'SEESTERN', delayMs: 5 * MS_PER_MINUTE };

const VESSEL_NAMES_BY_WATERWAY = {
  'Kieler Förde': ['NORDLICHT', DELAYED_VESSEL.name, 'WINDSBRAUT', 'KORMORAN', 'LOTSE 3'],
  'Nord-Ostsee-Kanal': ['BALTIC TRADER', 'ANNIKA', 'HANSE STAR', 'FREYA', 'POLARIS', 'MARLEEN'],
  Elbe: ['ELBSAND', 'ATLANTIC DAWN', 'GREETJE', 'TIDE RUNNER'],
  Außenelbe: ['NORTHERN CARRIER', 'SEEHUND', 'BLINKFUER'],
  Norderelbe: ['HAFENFAEHRE 2', 'BARKASSE IDA'],
  Trave: ['HOLSTENTOR', 'SKANDIA', 'PRIWALL EXPRESS'],
};

/** Returns the position of a vessel that goes up and down `line` and has covered `travelledM`. */
function getShuttlePosition(line: LatLng[], distancesM: Float64Array, travelledM: number): LatLng {
  const lengthM = distancesM[distancesM.length - 1];
  return getPointAtDistance(line, distancesM, Math.abs((travelledM % (2 * lengthM)) - lengthM));
}

const VESSELS = Object.entries(VESSEL_NAMES_BY_WATERWAY).flatMap(([waterwayName, names]) => {
  const line = findSampleLine(waterwayName);
  const distancesM = getCumulativeDistancesM(line);
  return names.map((name, index) => {
    const speedKn = 5 + index * 1.1;
    const getPosition = (timeMs: number): LatLng =>
      getShuttlePosition(line, distancesM, (timeMs / MS_PER_HOUR) * speedKn * METERS_PER_NAUTICAL_MILE);
    return { name, speedKn, getPosition };
  });
});

function createTagBlock(timeMs: number): string {
  const fields = `c:${Math.floor(timeMs / MS_PER_SECOND)}`;
  const checksum = Buffer.from(fields).reduce((sum, byte) => sum ^ byte, 0);
  return `\\${fields}*${checksum.toString(16).padStart(2, '0').toUpperCase()}\\`;
}

/** Returns every sample vessel's name and position at `nowMs` as NMEA 0183 lines. */
export function encodeSampleVessels(nowMs: number): string {
  const sentences = VESSELS.flatMap(({ name, speedKn, getPosition }, index) => {
    const mmsi = FIRST_MMSI + index;
    const timeMs = nowMs - (name === DELAYED_VESSEL.name ? DELAYED_VESSEL.delayMs : 0);
    const position = getPosition(timeMs);
    const cog = getBearingDeg(position, getPosition(timeMs + COURSE_BASELINE_MS));
    return [
      new AisEncode({ aistype: 24, mmsi, part: 0, shipname: name }).nmea,
      createTagBlock(timeMs) + new AisEncode({ aistype: 18, mmsi, ...position, sog: speedKn, cog }).nmea,
    ];
  });
  return sentences.join('\r\n');
}
