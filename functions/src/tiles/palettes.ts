import type { TilePaletteName } from '@keelway/domain/places';

export interface Palette {
  ink: string;
  halo: string;
  fairway: string;
  restriction: string;
  hazard: string;
  lock: string;
  light: string;
  /** The fill for each value of a seamark's `colour` tag. */
  seamarkColours: ReadonlyMap<string, string>;
  unknownSeamarkColour: string;
}

const DAY_SEAMARK_COLOURS = new Map([
  ['red', '#DC2626'],
  ['green', '#16A34A'],
  ['yellow', '#FACC15'],
  ['black', '#111827'],
  ['white', '#FFFFFF'],
  ['orange', '#F97316'],
  ['blue', '#2563EB'],
]);

export const PALETTES: Record<TilePaletteName, Palette> = {
  light: {
    ink: '#111827',
    halo: '#FFFFFF',
    fairway: '#17508F',
    restriction: '#C026D3',
    hazard: '#B91C1C',
    lock: '#7E22CE',
    light: '#C026D3',
    seamarkColours: DAY_SEAMARK_COLOURS,
    unknownSeamarkColour: '#9CA3AF',
  },
  dark: {
    ink: '#E5E7EB',
    halo: '#111827',
    fairway: '#93BBFD',
    restriction: '#F0ABFC',
    hazard: '#FCA5A5',
    lock: '#D8B4FE',
    light: '#F0ABFC',
    seamarkColours: DAY_SEAMARK_COLOURS,
    unknownSeamarkColour: '#6B7280',
  },
  // Only red preserves night vision, so marks differ by shape and brightness; a green mark must not look red.
  night: {
    ink: '#F03526',
    halo: '#000000',
    fairway: '#B8261C',
    restriction: '#B8261C',
    hazard: '#FF4B3A',
    lock: '#F03526',
    light: '#FF4B3A',
    seamarkColours: new Map([
      ['red', '#F03526'],
      ['yellow', '#7A1811'],
      ['white', '#7A1811'],
    ]),
    unknownSeamarkColour: '#000000',
  },
};
