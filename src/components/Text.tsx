import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import {
  type ColorName,
  createStyles,
  MAX_FONT_SCALE,
  MAX_FONT_SCALE_BY_VARIANT,
  type TextVariant,
  useTheme,
} from '../theme';

const MaxFontScaleContext = createContext<number>(MAX_FONT_SCALE.standard);

/** Keeps the text in `children` from growing until it covers the map or breaks a fixed layout. */
export function LimitedFontScale({ children }: { children: ReactNode }): ReactElement {
  return <MaxFontScaleContext value={MAX_FONT_SCALE.limited}>{children}</MaxFontScaleContext>;
}

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Gives every digit the same width, for figures that change or align in a column. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  isTabular,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const maxFontScale = Math.min(useContext(MaxFontScaleContext), MAX_FONT_SCALE_BY_VARIANT[variant] ?? Infinity);
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      {...props}
      style={[
        styles[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const useStyles = createStyles(({ typography }) => ({
  ...typography,
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
}));
