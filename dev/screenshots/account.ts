import type { DevAccount, DevAccountOptions } from '../accounts/createDevAccount';
import type { AppDriver } from './AppDriver';

/** Signs the preview in to a new account, and waits until the app holds that account's data. */
export async function signIn(app: AppDriver, options: DevAccountOptions = {}): Promise<DevAccount> {
  const account = await app.page.evaluate(accountOptions => window.preview.accounts.signIn(accountOptions), options);
  await app.page.waitForFunction(() => window.preview.accounts.hasData());
  return account;
}
