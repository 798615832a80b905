import type { DevAccountOptions } from '../../accounts/createDevAccount';
import { SAMPLE_TRIPS } from '../../sampleRegion/trips';
import { signIn } from '../account';
import type { AppDriver } from '../AppDriver';
import { planRoute } from '../planning';
import type { Scene } from '../scene';

const BOATS: DevAccountOptions['boats'] = [
  { name: 'Marlin', lengthM: 9.2, beamM: 3.1, draftM: 0.9, airDraftM: 2.4 },
  { name: 'Svala', type: 'sail' },
  { name: 'The Ratzeburg Rowing Club’s touring four', type: 'row' },
];
const ROUTES = [
  { name: 'Up the Trave', ...SAMPLE_TRIPS.luebeckToBerkenthin, boatName: 'Svala' },
  { name: 'Down the Eider', ...SAMPLE_TRIPS.rendsburgToFriedrichstadt },
  { name: 'Kiel to Rendsburg', ...SAMPLE_TRIPS.kielToRendsburg },
];

async function openTab(app: AppDriver, tab: 'routes' | 'menu'): Promise<void> {
  await app.page.getByRole('tab', { name: app.t(`tabs.${tab}`) }).click();
}

async function openMenuRow(app: AppDriver, title: string): Promise<void> {
  await openTab(app, 'menu');
  await app.tap(title);
}

async function goBack(app: AppDriver): Promise<void> {
  await app.page.getByLabel(/back$/).filter({ visible: true }).last().click();
}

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
      await openTab(app, 'routes');
      await app.capture('routes-guest');
      await openTab(app, 'menu');
      await app.capture('menu-guest');
      await app.tap(app.t('menu.signIn'));
      await app.fill(app.t('signIn.email'), `skipper.${Date.now()}@example.com`);
      await app.page.getByRole('textbox', { name: app.t('signIn.password') }).fill('wrong password');
      await app.page.keyboard.press('Enter');
      await app.waitForText(app.t('authErrors.wrongCredentials'));
      await app.capture('sign-in-refused');
      await app.tap(app.t('signIn.register'));
      await app.capture('sign-in-register');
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
    name: 'account-empty',
    async run(app) {
      await signIn(app);
      await openTab(app, 'routes');
      await app.capture('routes-empty');
      await openMenuRow(app, app.t('boats.title'));
      await app.capture('boats-empty');
      await app.tap(app.t('boats.add'));
      await app.tap(app.t('boatEditor.types.sail'));
      await app.fill(app.t('form.name'), 'Svala');
      await app.fill(app.t('boatEditor.fields.lengthM'), '10,5');
      await app.fill(app.t('boatEditor.fields.beamM'), '3.4');
      await app.page.getByRole('textbox', { name: app.t('boatEditor.fields.draftM'), exact: true }).fill('0');
      await app.fill(app.t('boatEditor.fields.airDraftM'), '15');
      await app.tap(app.t('boatEditor.save'));
      await app.capture('boat-editor-invalid');
    },
  },
  {
    name: 'account-unreachable',
    async run(app) {
      // Leaves the query for the routes unanswered, so that it runs into the app's timeout.
      await app.page.route(/:runQuery/, route =>
        route.request().postData()?.includes('"routes"') ? undefined : route.continue(),
      );
      await app.page.evaluate(() => window.preview.accounts.signIn({}));
      await openTab(app, 'routes');
      await app.capture('routes-loading');
      await app.waitForText(app.t('routes.loadFailed'));
      await app.capture('routes-error');
    },
  },
  {
    name: 'account-main',
    isMain: true,
    async run(app) {
      await signIn(app, { isPremium: true, boats: BOATS, routes: ROUTES });
      await openTab(app, 'routes');
      await app.capture('routes');
      await openTab(app, 'menu');
      await app.capture('menu');
      await app.tap(app.t('boats.title'));
      await app.capture('boats');
      await app.page.getByText('Marlin', { exact: true }).filter({ visible: true }).last().click();
      await app.capture('boat-editor');
    },
  },
  {
    name: 'account-routes',
    async run(app) {
      await signIn(app, { boats: BOATS, routes: ROUTES });
      await openTab(app, 'routes');
      await app.tap(app.t('routes.showMenu', { name: 'Down the Eider' }));
      await app.capture('routes-menu');
      await app.tap(app.t('common.delete'));
      await app.capture('routes-undo');
      await openMenuRow(app, app.t('boats.title'));
      await app.tap(app.t('boats.delete', { name: 'Marlin' }));
      await app.capture('boats-delete');
      await app.tap(app.t('boats.deleteConfirm'));
      await app.getControl(app.t('boats.deleteConfirm')).waitFor({ state: 'hidden' });
      await goBack(app);
      await openTab(app, 'routes');
      await app.setOnline(false);
      await app.capture('routes-offline');
      await app.setOnline(true);
      await app.page.getByText('Kiel to Rendsburg').click();
      await app.waitForText(app.t('routes.outdated.deleted'));
      await app.capture('route-deleted-boat');
    },
  },
  {
    name: 'account-route-limit',
    async run(app) {
      await signIn(app, { boats: BOATS, routes: ROUTES });
      await planRoute(app, SAMPLE_TRIPS.kielToRendsburg.start, SAMPLE_TRIPS.kielToRendsburg.end);
      await app.tap(app.t('common.save'));
      await app.capture('route-save');
      await app.tap(app.t('routes.save'));
      await app.waitForText(app.t('premium.routeLimitMessage'));
      await app.capture('premium-route-limit');
    },
  },
  {
    name: 'account-premium',
    isMain: true,
    async run(app) {
      await signIn(app);
      await openMenuRow(app, app.t('premium.name'));
      await app.capture('premium');
    },
  },
  {
    name: 'account-store',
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
    },
  },
  {
    name: 'account-settings',
    async run(app) {
      await signIn(app, { isPremium: true, boats: BOATS });
      await app.tap('Marlin');
      await app.capture('boat-picker-own');
      await goBack(app);
      const titles = {
        account: '@example.com',
        units: app.t('unitSettings.title'),
        support: app.t('support.title'),
        terms: app.t('terms.title'),
      };
      for (const [name, title] of Object.entries(titles)) {
        await openMenuRow(app, title);
        await app.capture(name);
        await goBack(app);
      }
      await app.tap(app.t('menu.deleteAccount'));
      await app.capture('delete-account');
    },
  },
];
