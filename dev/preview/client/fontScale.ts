import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps, useWindowDimensions } from 'react-native';

/** A component made with `forwardRef`, as react-native-web's are. */
interface ForwardRefComponent {
  render(props: TextProps, ref: unknown): ReactNode;
}

function useScaledStyle({ style, allowFontScaling = true, maxFontSizeMultiplier }: TextProps): TextProps['style'] {
  const { fontScale } = useWindowDimensions();
  const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier || Infinity) : 1;
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
  return [style, { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale }];
}

/**
 * A browser has no system text size, so this adds one that follows a phone's rules: `fontScale`, `allowFontScaling` and
 * `maxFontSizeMultiplier`. Call it before the first render. Returns the function that sets the size.
 */
export function emulateFontScale(): (fontScale: number) => void {
  let currentFontScale = 1;
  // This listener is the first, so the app's listeners receive the changed value.
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = currentFontScale;
  });
  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = function ScaledText(props, ref) {
      return render({ ...props, style: useScaledStyle(props) }, ref);
    };
  }
  return fontScale => {
    currentFontScale = fontScale;
    window.visualViewport?.dispatchEvent(new Event('resize'));
  };
}
