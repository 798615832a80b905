import path from 'node:path';

import type { Browser } from 'playwright-core';

import { createI18n } from '../../src/i18n';
import { AppDriver } from './AppDriver';
import { createDeviceEmulator, PHONE, type Variant } from './devices';
import type { Scene } from './scene';

const ACTION_TIMEOUT_MS = 90_000;
/** The browser logs every failed request, and scenes make requests fail on purpose. */
const FAILED_REQUEST_PATTERN = /^Failed to load resource/;

interface SceneRunOptions {
  browser: Browser;
  previewUrl: string;
  outputDirectory: string;
  language: string;
  scaleFactor: number;
  variants: Variant[];
}

/** Runs `scene` in a fresh browser profile. Returns its failures: an exception, or an error in the console. */
export async function runScene(scene: Scene, { browser, previewUrl, ...options }: SceneRunOptions): Promise<string[]> {
  const context = await browser.newContext({
    viewport: { width: PHONE.width, height: PHONE.height },
    locale: options.language,
    timezoneId: 'Europe/Berlin',
    deviceScaleFactor: options.scaleFactor,
    reducedMotion: 'reduce',
  });
  const page = await context.newPage();
  const failures: string[] = [];
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.on('pageerror', error => failures.push(error.stack ?? error.message));
  page.on('console', message => {
    const isExpected = [FAILED_REQUEST_PATTERN, scene.expectedConsoleError].some(pattern =>
      pattern?.test(message.text()),
    );
    if (message.type() === 'error' && !isExpected) {
      failures.push(message.text());
    }
  });
  try {
    const emulateDevice = await createDeviceEmulator(page);
    await page.goto(`${previewUrl}?noControls`);
    await emulateDevice(PHONE);
    const { t } = createI18n([options.language]);
    const app = new AppDriver({ ...options, page, t, emulateDevice });
    if (!scene.showsSafetyNotice) {
      await app.tap(t('safety.accept'));
    }
    await scene.run(app);
  } catch (error) {
    failures.push(String(error));
    await page.screenshot({ path: path.join(options.outputDirectory, `${scene.name}.failure.png`) });
  }
  await context.close();
  return failures;
}
