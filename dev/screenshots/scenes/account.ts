import { BOATS, openMenuRow, ROUTES, signIn } from '../account';
import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'account-sign-in',
    isMain: true,
    async run(app) {
      await openMenuRow(app, app.t('menu.signIn'));
      await app.capture('sign-in');
    },
  },
  {
    name: 'account-guest',
    async run(app) {
      await app.openTab('routes');
      await app.capture('routes-guest');
      await app.openTab('menu');
      await app.capture('menu-guest');
      await app.tap(app.t('boats.title'));
      await app.capture('boats-guest');
      await app.goBack();
      await app.tap(app.t('menu.signIn'));
      await app.fill(app.t('signIn.email'), `skipper.${Date.now()}@example.com`);
      await app.page.getByRole('textbox', { name: app.t('signIn.password') }).fill('wrong password');
      await app.page.keyboard.press('Enter');
      await app.waitForText(app.t('authErrors.wrongCredentials'));
      await app.capture('sign-in-refused');
      await app.tap(app.t('signIn.register'));
      await app.capture('sign-in-register');
      await app.tap(app.t('signIn.back'));
      await app.tap(app.t('signIn.forgotPassword'));
      await app.capture('sign-in-reset');
      await app.tap(app.t('signIn.back'));
      await app.tap(app.t('signIn.methods.code'));
      await app.tap(app.t('signIn.steps.code.submit'));
      await app.waitForText(app.t('signIn.resendCode'));
      await app.capture('sign-in-code');
      await app.setOnline(false);
      await app.capture('sign-in-offline');
    },
  },
  {
    name: 'account-main',
    isMain: true,
    async run(app) {
      await signIn(app, { isPremium: true, boats: BOATS, routes: ROUTES });
      await app.openTab('routes');
      await app.capture('routes');
      await app.openTab('menu');
      await app.capture('menu');
      await app.tap(app.t('boats.title'));
      await app.capture('boats');
      await app.page.getByText('Marlin', { exact: true }).filter({ visible: true }).last().click();
      await app.capture('boat-editor');
    },
  },
  {
    name: 'account-settings',
    async run(app) {
      await signIn(app, { isPremium: true, boats: BOATS });
      await app.tap('Marlin');
      await app.capture('boat-picker-own');
      await app.goBack();
      const titles = {
        account: '@example.com',
        units: app.t('unitSettings.title'),
        support: app.t('support.title'),
        terms: app.t('terms.title'),
      };
      for (const [name, title] of Object.entries(titles)) {
        await openMenuRow(app, title);
        await app.capture(name);
        await app.goBack();
      }
      await app.tap(app.t('menu.signOut'));
      await app.capture('sign-out');
      await app.tap(app.t('common.cancel'));
      await app.tap(app.t('menu.deleteAccount'));
      await app.capture('delete-account');
    },
  },

  {
    name: 'support',
    async run(app) {
      await openMenuRow(app, app.t('support.title'));
      await app.tap(app.t('support.send'));
      await app.capture('support-invalid');
      await app.fill(app.t('support.message'), 'The Holstenbrücke is higher than shown.');
      await app.goBack();
      await app.capture('discard-changes');
      await app.tap(app.t('discard.cancel'));
      await app.breakFunction('feedback', 'unreachable');
      await app.tap(app.t('support.send'));
      await app.waitForText(app.t('support.sendFailed'));
      await app.capture('support-error');
      await app.restoreFunctions();
      await app.tap(app.t('support.send'));
      await app.waitForText(app.t('support.sentTitle'));
      await app.capture('support-sent');
    },
  },
];
