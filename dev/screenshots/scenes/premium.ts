import { openMenuRow, signIn } from '../account';
import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'premium',
    isMain: true,
    async run(app) {
      await signIn(app);
      await openMenuRow(app, app.t('premium.name'));
      await app.capture('premium');
    },
  },
  {
    name: 'premium-store',
    async run(app) {
      await signIn(app);
      await app.page.evaluate(() => window.preview.services.billing.setFailure('unavailable'));
      await openMenuRow(app, app.t('premium.name'));
      await app.waitForText(app.t('premium.outcomes.unavailable.title'));
      await app.capture('premium-unavailable');
      await app.page.evaluate(() => window.preview.services.billing.setFailure(null));
      await app.tap(app.t('common.retry'));
      await app.waitForText(app.t('premium.renewalNote'));
      await app.page.evaluate(() => window.preview.services.billing.setFailure('pending'));
      await app.tap('Subscribe for');
      await app.capture('premium-pending');
      await app.page.evaluate(() => window.preview.services.billing.setState('active'));
      await app.waitForText(app.t('premium.manageNote'));
      await app.capture('premium-active');
      await app.tap(app.t('common.done'));
      await app.tap(app.t('premium.name'));
      await app.page.evaluate(() => window.preview.services.billing.setState('grace'));
      await app.waitForText(app.t('premium.status.grace.description').split('{{')[0]);
      await app.capture('premium-grace');
      await app.page.evaluate(() => window.preview.services.billing.setState('expired'));
      await app.waitForText(app.t('premium.status.expired.description'));
      await app.capture('premium-expired');
    },
  },

  {
    name: 'premium-guest',
    async run(app) {
      await openMenuRow(app, app.t('premium.name'));
      await app.capture('premium-guest');
      await app.setOnline(false);
      await app.capture('premium-offline');
    },
  },
];
