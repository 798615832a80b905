import { type LatLng, latLngSchema } from '../geo';

// A hemisphere letter (O is the German "Ost"), a signed number, or the separator between the two angles.
const TOKEN_PATTERN = /[NSEWO]|[-+]?\d+(?:\.\d+)?|[,;/]/g;
const ALLOWED_TEXT_PATTERN = /^[\dNSEWO\s.,;/+\-°º˚'′’´"″”()]+$/;
const MINUTES_PER_DEGREE = 60;
const MAX_ANGLE_PART_COUNT = 3;

const isHemisphere = (token: string): boolean => /^[NSEWO]$/.test(token);
const isSeparator = (token: string): boolean => /^[,;/]$/.test(token);

/** Reads a comma between digits as a decimal mark, unless the text already has a decimal point or only one comma. */
function normalizeDecimalMarks(text: string): string {
  const hasDecimalCommas = !text.includes('.') && !/^[^,\s]+,[^,\s]+$/.test(text);
  return hasDecimalCommas ? text.replace(/(\d),(\d+)/g, '$1.$2') : text;
}

/** Returns the index of the first token of the second angle. */
function findSecondAngleIndex(tokens: string[]): number {
  const separatorIndex = tokens.findIndex(isSeparator);
  if (separatorIndex >= 0) {
    return separatorIndex;
  }
  const hemisphereIndex = tokens.findIndex((token, index) => index > 0 && isHemisphere(token));
  if (hemisphereIndex < 0) {
    return tokens.length % 2 === 0 ? tokens.length / 2 : 0;
  }
  return isHemisphere(tokens[0]) ? hemisphereIndex : hemisphereIndex + 1;
}

interface Angle {
  degrees: number;
  /** Null without a hemisphere letter. */
  axis: keyof LatLng | null;
}

function parseAngle(tokens: string[]): Angle | null {
  const hemispheres = tokens.filter(isHemisphere);
  const parts = tokens.filter(token => !isHemisphere(token));
  if (hemispheres.length > 1 || parts.length === 0 || parts.length > MAX_ANGLE_PART_COUNT) {
    return null;
  }
  const hasInnerFraction = parts.slice(0, -1).some(part => part.includes('.'));
  const areSubunitsValid = parts.slice(1).every(part => /^\d/.test(part) && Number(part) < MINUTES_PER_DEGREE);
  const hemisphere = hemispheres.at(0);
  const hasMinusSign = parts[0].startsWith('-');
  if (hasInnerFraction || !areSubunitsValid || (hasMinusSign && hemisphere)) {
    return null;
  }
  const magnitude = parts.reduce((sum, part, index) => sum + Math.abs(Number(part)) / MINUTES_PER_DEGREE ** index, 0);
  const degrees = hasMinusSign || hemisphere === 'S' || hemisphere === 'W' ? -magnitude : magnitude;
  if (!hemisphere) {
    return { degrees, axis: null };
  }
  return { degrees, axis: hemisphere === 'N' || hemisphere === 'S' ? 'lat' : 'lon' };
}

/**
 * Parses a pair of coordinates in decimal degrees, degrees and minutes, or degrees, minutes and seconds.
 * Latitude comes first unless hemisphere letters say otherwise. Returns null for any other text.
 */
export function parseCoordinates(text: string): LatLng | null {
  const normalizedText = normalizeDecimalMarks(text.trim().toUpperCase().replace(/[−–]/g, '-'));
  if (!ALLOWED_TEXT_PATTERN.test(normalizedText)) {
    return null;
  }
  const tokens = normalizedText.match(TOKEN_PATTERN) ?? [];
  const splitIndex = findSecondAngleIndex(tokens);
  const first = parseAngle(tokens.slice(0, splitIndex));
  const second = parseAngle(tokens.slice(splitIndex).filter((token, index) => index > 0 || !isSeparator(token)));
  if (!first || !second || (first.axis !== null && first.axis === second.axis)) {
    return null;
  }
  const [lat, lon] = first.axis === 'lon' || second.axis === 'lat' ? [second, first] : [first, second];
  return latLngSchema.safeParse({ lat: lat.degrees, lon: lon.degrees }).data ?? null;
}
