const METERS_PER_FOOT = 0.3048;
const METERS_PER_INCH = 0.0254;
const MAX_PLAUSIBLE_DRAFT_M = 30;
const MAX_PLAUSIBLE_CLEARANCE_M = 99;

/** Maps a pattern of unit spellings to its factor. The first entry also matches a value without a unit. */
type UnitTable = readonly (readonly [RegExp, number])[];

const LENGTH_UNITS: UnitTable = [
  [/^(m|met(er|re)s?)?$/, 1],
  [/^dm$/, 0.1],
  [/^cm$/, 0.01],
  [/^(ft|feet|foot|['′’])$/, METERS_PER_FOOT],
  [/^(in|inch(es)?|["″”])$/, METERS_PER_INCH],
];

const SPEED_UNITS: UnitTable = [
  [/^(km\/h|kmh|kph)?$/, 1],
  [/^(knots?|kn|kts?)$/, 1.852],
  [/^mph$/, 1.609344],
  [/^m\/s$/, 3.6],
];

const NUMBER = String.raw`(\d+[.,]?\d*|[.,]\d+)`;
const QUANTITY_PATTERN = new RegExp(String.raw`^${NUMBER}(?:\s*[-–]\s*${NUMBER})?\s*(\D*)$`);
const FEET_AND_INCHES_PATTERN = new RegExp(
  String.raw`^(\d+)\s*(?:ft|feet|['′’])\s*${NUMBER}\s*(?:in|inch(?:es)?|["″”]|'')?$`,
);

function parseDecimal(text: string): number {
  return Number(text.replace(',', '.'));
}

/** A range such as `2.5-3 m` gives its lower end. */
function parseQuantity(text: string, units: UnitTable): number | null {
  const [, first, second = first, unit] = QUANTITY_PATTERN.exec(text.trim().toLowerCase()) ?? [];
  const [, factor] = units.find(([pattern]) => pattern.test(unit)) ?? [];
  if (first === undefined || factor === undefined) {
    return null;
  }
  return Math.min(parseDecimal(first), parseDecimal(second)) * factor;
}

/** Rounds down to whole centimetres, so that a converted limit is never larger than the tagged one. */
function floorToCentimeters(lengthM: number): number {
  const floatTolerance = 1e-6;
  return Math.floor(lengthM * 100 + floatTolerance) / 100;
}

/** Parses one length, in metres by default. A negative length does not parse: it may be a depth or a drying height. */
export function parseLengthM(text: string): number | null {
  const [, feet, inches] = FEET_AND_INCHES_PATTERN.exec(text.trim().toLowerCase()) ?? [];
  const lengthM =
    feet === undefined
      ? parseQuantity(text, LENGTH_UNITS)
      : Number(feet) * METERS_PER_FOOT + parseDecimal(inches) * METERS_PER_INCH;
  return lengthM === null ? null : floorToCentimeters(lengthM);
}

function parseBoundedLengthM(text: string, maxLengthM: number): number | null {
  const lengthM = parseLengthM(text);
  return lengthM !== null && lengthM <= maxLengthM ? lengthM : null;
}

/** Parses a permitted draft. An implausible one does not parse, because it is likely to be in centimetres. */
export function parseDraftM(text: string): number | null {
  return parseBoundedLengthM(text, MAX_PLAUSIBLE_DRAFT_M);
}

/** Parses a height above the water. An implausible one does not parse, because it is likely to be in centimetres. */
export function parseClearanceM(text: string): number | null {
  return parseBoundedLengthM(text, MAX_PLAUSIBLE_CLEARANCE_M);
}

/** Parses one positive speed, in km/h by default. */
export function parseSpeedLimitKmh(text: string): number | null {
  return parseQuantity(text, SPEED_UNITS) || null;
}

/** Parses one signed speed, in km/h by default. */
export function parseFlowKmh(text: string): number | null {
  const [, sign, magnitude] = /^\s*([-−+]?)(.*)$/s.exec(text) ?? [];
  const speedKmh = parseQuantity(magnitude, SPEED_UNITS);
  return speedKmh && sign !== '' && sign !== '+' ? -speedKmh : speedKmh;
}

/** Returns the least of the known values; null if none is known. */
export function getLeast(...values: (number | null)[]): number | null {
  const knownValues = values.filter(value => value !== null);
  return knownValues.length === 0 ? null : Math.min(...knownValues);
}
