import type { Page } from 'playwright-core';

export interface Device {
  width: number;
  height: number;
  insets: { top: number; right: number; bottom: number; left: number };
  fontScale?: number;
  colorScheme?: 'light' | 'dark';
}

export const PHONE: Device = { width: 390, height: 844, insets: { top: 47, right: 0, bottom: 34, left: 0 } };

const SMALL_PHONE: Device = { width: 320, height: 568, insets: { top: 20, right: 0, bottom: 0, left: 0 } };
const LANDSCAPE_PHONE: Device = { width: 844, height: 390, insets: { top: 0, right: 47, bottom: 21, left: 47 } };
const TABLET: Device = { width: 820, height: 1180, insets: { top: 24, right: 0, bottom: 20, left: 0 } };

export interface Variant {
  name: string;
  device: Device;
  language: string;
}

export const BASIC_VARIANTS: Variant[] = [
  { name: 'light', device: PHONE, language: 'en' },
  { name: 'dark', device: { ...PHONE, colorScheme: 'dark' }, language: 'en' },
];

export const ALL_VARIANTS: Variant[] = [
  ...BASIC_VARIANTS,
  { name: 'small', device: SMALL_PHONE, language: 'en' },
  { name: 'large-text', device: { ...PHONE, fontScale: 2 }, language: 'en' },
  { name: 'landscape', device: LANDSCAPE_PHONE, language: 'en' },
  { name: 'tablet', device: TABLET, language: 'en' },
  { name: 'de', device: PHONE, language: 'de' },
];

export async function createDeviceEmulator(page: Page): Promise<(device: Device) => Promise<void>> {
  const session = await page.context().newCDPSession(page);
  return async ({ width, height, insets, fontScale = 1, colorScheme = 'light' }) => {
    await page.emulateMedia({ colorScheme });
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize({ width, height });
    await page.evaluate(value => window.preview.setFontScale(value), fontScale);
  };
}
