import { SAMPLE_TRIPS } from '../sampleRegion/trips';
import type { DevAccount, DevAccountOptions } from '../accounts/createDevAccount';
import type { AppDriver } from './AppDriver';

export const BOATS: DevAccountOptions['boats'] = [
  { name: 'Marlin', lengthM: 9.2, beamM: 3.1, draftM: 0.9, airDraftM: 2.4 },
  { name: 'Svala', type: 'sail' },
  { name: 'The Ratzeburg Rowing Club’s touring four', type: 'row' },
];
export const ROUTES = [
  { name: 'Up the Trave', ...SAMPLE_TRIPS.luebeckToBerkenthin, boatName: 'Svala' },
  { name: 'Down the Eider', ...SAMPLE_TRIPS.rendsburgToFriedrichstadt },
  { name: 'Kiel to Rendsburg', ...SAMPLE_TRIPS.kielToRendsburg },
];

/** Signs the preview in to a new account, and waits until the app holds that account's data. */
export async function signIn(app: AppDriver, options: DevAccountOptions = {}): Promise<DevAccount> {
  const account = await app.page.evaluate(accountOptions => window.preview.accounts.signIn(accountOptions), options);
  await app.page.waitForFunction(() => window.preview.accounts.hasData());
  return account;
}

export async function openMenuRow(app: AppDriver, title: string): Promise<void> {
  await app.openTab('menu');
  await app.tap(title);
}
