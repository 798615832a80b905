import type { Page } from 'playwright-core';

export interface Device {
  width: number;
  height: number;
  insets: { top: number; right: number; bottom: number; left: number };
  textScale?: number;
}

export const PHONE: Device = { width: 390, height: 844, insets: { top: 47, right: 0, bottom: 34, left: 0 } };

export const EXTRA_DEVICES: Record<string, Device> = {
  small: { width: 320, height: 568, insets: { top: 20, right: 0, bottom: 0, left: 0 } },
  'large-text': { ...PHONE, textScale: 2 },
  landscape: { width: 844, height: 390, insets: { top: 0, right: 47, bottom: 21, left: 47 } },
  tablet: { width: 820, height: 1180, insets: { top: 24, right: 0, bottom: 20, left: 0 } },
};

/** The browser has no system text size, so this overrides the font rules that react-native-web has inserted. */
function scaleText(textScale: number): void {
  const overrides = [...document.styleSheets]
    .flatMap(sheet => [...sheet.cssRules])
    .filter(rule => rule instanceof CSSStyleRule && /^\.r-(fontSize|lineHeight)-/.test(rule.selectorText))
    .map(rule => rule.cssText.replace('{', ':not([role="tablist"] *, .maplibregl-marker *) {'))
    .map(cssText => cssText.replace(' :not', ':not').replace(/([\d.]+)px/, (_match, size) => `${size * textScale}px`));
  const sheet = new CSSStyleSheet();
  sheet.replaceSync(overrides.join('\n'));
  document.adoptedStyleSheets = textScale === 1 ? [] : [sheet];
}

export async function createDeviceEmulator(page: Page): Promise<(device: Device) => Promise<void>> {
  const session = await page.context().newCDPSession(page);
  return async ({ width, height, insets, textScale = 1 }) => {
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize({ width, height });
    await page.evaluate(scaleText, textScale);
  };
}
