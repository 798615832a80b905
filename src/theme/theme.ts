import type { TextStyle } from 'react-native';

import type { Layout } from './layout';
import { radii, shadows, sizes, spacing, type TextVariant, typeScale } from './metrics';
import { darkPalette } from './palettes/dark';
import { lightPalette, type Palette } from './palettes/light';
import { nightPalette } from './palettes/night';

const PALETTES = { light: lightPalette, dark: darkPalette, night: nightPalette };

export type PaletteName = keyof typeof PALETTES;
export type ColorName = Exclude<keyof Palette, 'map' | 'poi'>;

export interface Theme {
  paletteName: PaletteName;
  isDark: boolean;
  isWide: boolean;
  isCompact: boolean;
  colors: Palette;
  typography: Record<TextVariant, TextStyle>;
  spacing: typeof spacing;
  radii: typeof radii;
  sizes: typeof sizes;
  shadows: typeof shadows;
}

function scaleTypography(textScale: number): Theme['typography'] {
  const entries = Object.entries(typeScale).map(([variant, style]) => [
    variant,
    {
      ...style,
      fontSize: Math.round(style.fontSize * textScale),
      lineHeight: Math.round(style.lineHeight * textScale),
    },
  ]);
  return Object.fromEntries(entries);
}

export function createTheme(paletteName: PaletteName, { isWide, isCompact, textScale }: Layout): Theme {
  return {
    paletteName,
    isDark: paletteName !== 'light',
    isWide,
    isCompact,
    colors: PALETTES[paletteName],
    typography: scaleTypography(textScale),
    spacing,
    radii,
    sizes: { ...sizes, sidePanelWidth: Math.round(sizes.sidePanelWidth * textScale) },
    shadows,
  };
}
