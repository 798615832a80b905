import { BOAT_LIMITS, type BoatProfile, boatSchema, type BoatType } from '@keelway/domain/boat';
import { z } from 'zod';

import { getDistanceUnits, METERS_PER_FOOT, roundTowards, type UnitPreferences } from '../../utils/units';

export type NumberFieldName = Exclude<keyof BoatProfile, 'type'>;

/** The editor's state. The number fields hold text in the user's units. */
export interface BoatFormValues extends Record<NumberFieldName, string> {
  name: string;
  type: BoatType;
  isActive: boolean;
}

/** What the editor saves, in metres and km/h. */
export interface BoatDraft extends BoatProfile {
  name: string;
  isActive: boolean;
}

export interface NumberFormat extends UnitPreferences {
  decimalSeparator: string;
}

const MAX_VALUES: Record<NumberFieldName, number> = {
  lengthM: BOAT_LIMITS.maxLengthM,
  beamM: BOAT_LIMITS.maxBeamM,
  draftM: BOAT_LIMITS.maxDraftM,
  airDraftM: BOAT_LIMITS.maxAirDraftM,
  cruiseKmh: BOAT_LIMITS.maxCruiseKmh,
};
const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const STORED_FRACTION_DIGIT_COUNT = 4;

/** Returns how many stored units (m or km/h) make one unit of the field's text. */
function getUnitSize(field: NumberFieldName, format: NumberFormat): number {
  if (field === 'cruiseKmh') {
    return getDistanceUnits(format).kmPerUnit;
  }
  return format.units === 'imperial' ? METERS_PER_FOOT : 1;
}

function formatDecimal(value: number, format: NumberFormat): string {
  return String(value).replace('.', format.decimalSeparator);
}

/** Returns a stored value as the field's text. Dimensions are rounded up, so a boat never looks smaller than it is. */
export function formatField(field: NumberFieldName, storedValue: number, format: NumberFormat): string {
  const value = storedValue / getUnitSize(field, format);
  return formatDecimal(field === 'cruiseKmh' ? Number(value.toFixed(1)) : roundTowards(value, 'up', 2), format);
}

/** Returns the field's range in the user's units, rounded inwards so that both ends are accepted. */
export function formatFieldRange(field: NumberFieldName, format: NumberFormat): { min: string; max: string } {
  const unitSize = getUnitSize(field, format);
  const minValue = field === 'cruiseKmh' ? BOAT_LIMITS.minCruiseKmh : 0;
  return {
    min: formatDecimal(roundTowards(minValue / unitSize, 'up', 1), format),
    max: formatDecimal(roundTowards(MAX_VALUES[field] / unitSize, 'down', 1), format),
  };
}

/** Returns the stored value for the field's text, which may have a decimal comma; 0, which no field accepts, when it is no number. */
function parseField(field: NumberFieldName, text: string, format: NumberFormat): number {
  const value = DECIMAL_PATTERN.test(text) ? Number(text.replace(',', '.')) : 0;
  return roundTowards(value * getUnitSize(field, format), 'up', STORED_FRACTION_DIGIT_COUNT);
}

export function createFormValues(
  draft: Partial<BoatDraft> & Pick<BoatDraft, 'type' | 'isActive'>,
  format: NumberFormat,
): BoatFormValues {
  function getText(field: NumberFieldName): string {
    const storedValue = draft[field];
    return storedValue === undefined ? '' : formatField(field, storedValue, format);
  }
  return {
    name: draft.name ?? '',
    type: draft.type,
    isActive: draft.isActive,
    lengthM: getText('lengthM'),
    beamM: getText('beamM'),
    draftM: getText('draftM'),
    airDraftM: getText('airDraftM'),
    cruiseKmh: getText('cruiseKmh'),
  };
}

/** A field that still shows the text of its value in `stored` keeps that exact value, whatever the units. */
export function createFormSchema(
  stored: Partial<BoatProfile>,
  format: NumberFormat,
): z.ZodType<BoatDraft, BoatFormValues> {
  function createFieldSchema(field: NumberFieldName): z.ZodType<number, string> {
    const storedValue = stored[field];
    return z
      .string()
      .trim()
      .transform(text =>
        storedValue !== undefined && text === formatField(field, storedValue, format)
          ? storedValue
          : parseField(field, text, format),
      )
      .pipe(boatSchema.shape[field]);
  }
  return boatSchema.pick({ name: true, type: true, isActive: true }).extend({
    lengthM: createFieldSchema('lengthM'),
    beamM: createFieldSchema('beamM'),
    draftM: createFieldSchema('draftM'),
    airDraftM: createFieldSchema('airDraftM'),
    cruiseKmh: createFieldSchema('cruiseKmh'),
  });
}
