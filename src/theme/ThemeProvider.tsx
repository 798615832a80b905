import { createContext, type ReactElement, type ReactNode, useContext, useMemo } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';

import { useSettingsStore } from '../stores/settingsStore';
import { getLayout } from './layout';
import { createTheme, type PaletteName, type Theme } from './theme';

const ThemeContext = createContext<Theme>(createTheme('light', { isWide: false, isCompact: false, textScale: 1 }));

interface ThemeProviderProps {
  /** Overrides the appearance setting for the children. */
  paletteName?: PaletteName;
  children: ReactNode;
}

export function ThemeProvider({ paletteName, children }: ThemeProviderProps): ReactElement {
  const appearance = useSettingsStore(settings => settings.appearance);
  const systemPaletteName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const activePaletteName = paletteName ?? (appearance === 'auto' ? systemPaletteName : appearance);
  const { width, height, fontScale } = useWindowDimensions();
  const { isWide, isCompact, textScale } = getLayout(width, height, fontScale);
  const theme = useMemo(
    () => createTheme(activePaletteName, { isWide, isCompact, textScale }),
    [activePaletteName, isWide, isCompact, textScale],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
