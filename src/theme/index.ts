export { createStyles } from './createStyles';
export { MAX_FONT_SCALE, MAX_FONT_SCALE_BY_VARIANT, type TextVariant } from './metrics';
export type { Palette } from './palettes/light';
export type { ColorName, PaletteName, Theme } from './theme';
export { ThemeProvider, useTheme } from './ThemeProvider';
export { type Tone, TONES } from './tones';
