import path from 'node:path';

import type { LatLng } from '@keelway/domain/geo';
import { formatInstant, MS_PER_DAY } from '@keelway/domain/time';
import type { TFunction } from 'i18next';
import type { Locator, Page } from 'playwright-core';

import { type Device, PHONE, type Variant } from './devices';

const SETTLE_MS = 500;
const CONTROL_SELECTOR = ['button', 'radio', 'switch', 'checkbox', 'link', 'tab']
  .map(role => `[role="${role}"]`)
  .concat('button', 'a', 'input', 'textarea')
  .join(',');

interface AppDriverOptions {
  page: Page;
  t: TFunction;
  outputDirectory: string;
  /** They all have the run's language. */
  variants: Variant[];
  emulateDevice: (device: Device) => Promise<void>;
}

/** Operates the preview as a user would. `t` gives the app's texts in the run's language. */
export class AppDriver {
  readonly page: Page;
  readonly t: TFunction;

  constructor(private readonly options: AppDriverOptions) {
    this.page = options.page;
    this.t = options.t;
  }

  /** Finds the visible control whose label or text contains `name`, on the topmost screen. */
  getControl(name: string): Locator {
    const controls = this.page.locator(CONTROL_SELECTOR).filter({ visible: true });
    const labelledControls = this.page.getByLabel(name).and(controls);
    return labelledControls.or(controls.filter({ hasText: name })).last();
  }

  async tap(name: string): Promise<void> {
    await this.getControl(name).click();
  }

  async openTab(tab: 'map' | 'routes' | 'weather' | 'news' | 'menu'): Promise<void> {
    await this.page.getByRole('tab', { name: this.t(`tabs.${tab}`) }).click();
  }

  /** Selects the option whose label is exactly `name`. */
  async choose(name: string): Promise<void> {
    await this.page.getByRole('radio', { name, exact: true }).last().click();
  }

  async fill(label: string, text: string): Promise<void> {
    await this.page.getByRole('textbox', { name: label }).last().fill(text);
  }

  async search(query: string): Promise<void> {
    await this.page.getByRole('searchbox').fill(query);
  }

  async waitForText(text: string | RegExp): Promise<void> {
    await this.page.getByText(text).filter({ visible: true }).first().waitFor();
  }

  async moveMap(center: LatLng, zoom: number): Promise<void> {
    await this.page.waitForFunction(() => window.preview.map.isVisible());
    await this.page.evaluate(camera => window.preview.map.jumpTo(camera.center, camera.zoom), { center, zoom });
  }

  async longPressMap(position: LatLng): Promise<void> {
    await this.page.waitForFunction(() => window.preview.map.isVisible());
    await this.page.evaluate(point => window.preview.map.longPress(point), position);
  }

  async setOnline(isOnline: boolean): Promise<void> {
    await this.page.evaluate(value => window.preview.services.connectivity.setOnline(value), isOnline);
  }

  /** Sets the app's clock; the backend keeps the real time. */
  async setTime(instant: string): Promise<void> {
    await this.page.evaluate(epochMs => window.preview.services.clock.setTime(epochMs), Date.parse(instant));
  }

  /** Presses the navigation header's back button. */
  async goBack(): Promise<void> {
    await this.page.getByLabel(/back$/i).filter({ visible: true }).last().click();
  }

  /** Drags the map's sheet to its full height. */
  async expandSheet(): Promise<void> {
    await this.waitUntilSettled();
    await this.drag(
      this.page
        .getByRole('slider', { name: /handle/i })
        .filter({ visible: true })
        .last(),
      0,
    );
    await this.waitUntilSettled();
  }

  /** Drags `handle` straight up or down, to `targetY` on the screen. */
  async drag(handle: Locator, targetY: number): Promise<void> {
    await handle.hover();
    const x = await handle.evaluate(element => element.getBoundingClientRect().x + element.clientWidth / 2);
    await this.page.mouse.down();
    await this.page.mouse.move(x, targetY, { steps: 6 });
    await this.page.mouse.up();
  }

  async scrollToText(text: string): Promise<void> {
    const target = this.page.getByText(text, { exact: true }).filter({ visible: true }).last();
    // `scrollIntoView` would also scroll the ancestors that only clip.
    await target.evaluate(element => {
      let scroller = element.parentElement;
      while (scroller && getComputedStyle(scroller).overflowY !== 'auto') {
        scroller = scroller.parentElement;
      }
      scroller?.scrollBy(0, element.getBoundingClientRect().top - scroller.getBoundingClientRect().top - 12);
    });
  }

  /** Sets the app's clock to 08:00 UTC tomorrow, for a trip in daylight that the forecast covers. */
  async setNextMorning(): Promise<void> {
    await this.setTime(`${formatInstant(Date.now() + MS_PER_DAY).slice(0, 10)}T08:00:00Z`);
  }

  /** Makes calls to a function fail with a network error, or never answer, until `restoreFunctions`. */
  async breakFunction(name: string, fault: 'unreachable' | 'unanswered'): Promise<void> {
    await this.page.route(`**/${name}`, route => (fault === 'unreachable' ? route.abort() : undefined));
  }

  async restoreFunctions(): Promise<void> {
    await this.page.unrouteAll({ behavior: 'ignoreErrors' });
  }

  /** Saves the current state as `<name>.<variant>.png`, once for each variant. */
  async capture(name: string): Promise<void> {
    const { variants, outputDirectory, emulateDevice } = this.options;
    await this.assertControlsAreLabelled(name);
    for (const variant of variants) {
      await emulateDevice(variant.device);
      await this.waitUntilSettled();
      await this.page.screenshot({ path: path.join(outputDirectory, `${name}.${variant.name}.png`) });
    }
    if (variants.at(-1)?.device !== PHONE) {
      await emulateDevice(PHONE);
      await this.page.waitForTimeout(SETTLE_MS);
    }
  }

  async waitUntilSettled(): Promise<void> {
    // Twice, because a camera that comes to rest makes the app load what is in view.
    for (let round = 0; round < 2; round += 1) {
      await this.page.waitForTimeout(SETTLE_MS);
      await this.page.waitForFunction(() => window.preview.map.isIdle() && document.fonts.status === 'loaded');
    }
  }

  private async assertControlsAreLabelled(name: string): Promise<void> {
    const unlabelledControls = await this.page.locator(CONTROL_SELECTOR).evaluateAll(controls =>
      controls
        // An icon's glyph is text too, so a label must have a letter or a digit.
        .filter(control => !/[\p{L}\p{N}]/u.test(`${control.getAttribute('aria-label') ?? ''}${control.textContent}`))
        .filter(control => !control.closest('[aria-hidden="true"]'))
        .map(control => control.outerHTML.slice(0, 200)),
    );
    if (unlabelledControls.length > 0) {
      throw new Error(`${name} has controls without a label: ${unlabelledControls.join('\n')}`);
    }
  }
}
