import { SAMPLE_TRIPS } from '../../sampleRegion/trips';
import { BOATS, openMenuRow, ROUTES, signIn } from '../account';
import { planRoute } from '../planning';
import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'lists-empty',
    async run(app) {
      await signIn(app);
      await app.openTab('routes');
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
    name: 'lists-unreachable',
    async run(app) {
      // Leaves the query for the routes unanswered, so that it runs into the app's timeout.
      await app.page.route(/:runQuery/, route =>
        route.request().postData()?.includes('"routes"') ? undefined : route.continue(),
      );
      await app.page.evaluate(() => window.preview.accounts.signIn({}));
      await app.openTab('routes');
      await app.capture('routes-loading');
      await app.waitForText(app.t('routes.loadFailed'));
      await app.capture('routes-error');
    },
  },
  {
    name: 'saved-routes',
    async run(app) {
      await signIn(app, { boats: BOATS, routes: ROUTES });
      await app.openTab('routes');
      await app.tap(app.t('routes.showMenu', { name: 'Down the Eider' }));
      await app.capture('routes-menu');
      await app.tap(app.t('common.delete'));
      await app.capture('routes-undo');
      await openMenuRow(app, app.t('boats.title'));
      await app.tap(app.t('boats.delete', { name: 'Marlin' }));
      await app.capture('boats-delete');
      await app.tap(app.t('boats.deleteConfirm'));
      await app.getControl(app.t('boats.deleteConfirm')).waitFor({ state: 'hidden' });
      await app.goBack();
      await app.openTab('routes');
      await app.setOnline(false);
      await app.capture('routes-offline');
      await app.setOnline(true);
      await app.page.getByText('Kiel to Rendsburg').click();
      await app.waitForText(app.t('routes.outdated.deleted'));
      await app.capture('route-deleted-boat');
      await app.tap(app.t('routes.outdated.recalculate', { name: '' }).trim());
      await app.getControl(app.t('routes.saved')).waitFor({ state: 'hidden' });
      await app.tap(app.t('common.save'));
      await app.capture('route-replace');
      await app.tap(app.t('routes.replace.confirm'));
      await app.waitForText(app.t('routes.savedToast'));
      await app.capture('route-saved');
    },
  },
  {
    name: 'saved-route-limit',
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
];
