import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { createDevAccount } from '../../dev/accounts/createDevAccount';
import { readMails, readSignInCode } from '../../dev/mail/mailbox';
import {
  addresses,
  dropResponse,
  injectFaultOnce,
  launchApp,
  launchSignedIn,
  launchToSignIn,
  openMenuRow,
  openTab,
  pressButton,
  pressRadio,
  pressTwice,
  submitPassword,
  typeText,
} from './support';

const createAddress = () => `${randomUUID()}@example.com`;

async function requestCode(email: string) {
  await pressRadio('One-time code');
  await typeText('E-mail', email);
  await pressTwice('Send code');
  await screen.findByText('Check your e-mail');
}

describe('signing in', () => {
  test('registering returns to the screen that asked, and the session survives a restart', async () => {
    const email = createAddress();
    await launchToSignIn();

    await pressButton('Create an account');
    await typeText('E-mail', ` ${email.toUpperCase()} `);
    await typeText('Password', 'long enough');
    await pressTwice('Create account');
    expect(await screen.findByRole('button', { name: /Sign out/ })).toBeVisible();

    await launchApp();
    await screen.findByTestId('map');
    openTab('Menu');
    expect(await screen.findByText(email)).toBeVisible();
  });

  test('a wrong password is refused inline', async () => {
    const { email } = await createDevAccount(addresses);
    await launchToSignIn();

    await submitPassword({ email, password: 'wrong' });

    expect(await screen.findByText('The e-mail address or the password is wrong.')).toBeVisible();
  });

  test('a wrong code is refused inline, and the mailed code then signs in', async () => {
    const email = createAddress();
    await launchToSignIn();
    await requestCode(email);
    const code = await readSignInCode('test', email);

    await typeText('6-digit code', code === '000000' ? '000001' : '000000');
    await pressButton('Sign in');
    expect(await screen.findByText('That code is wrong or has expired.')).toBeVisible();
    await typeText('6-digit code', code);
    await pressTwice('Sign in');

    expect(await screen.findByRole('button', { name: /Sign out/ })).toBeVisible();
  });

  test('a double tap sends one code', async () => {
    const email = createAddress();
    await launchToSignIn();

    await requestCode(email);

    expect(await readMails('test', email)).toHaveLength(1);
  });

  test('a forgotten password gets a reset link', async () => {
    const { email } = await createDevAccount(addresses);
    await launchToSignIn();

    await pressButton('Forgot password?');
    await typeText('E-mail', email);
    await pressButton('Send link');

    await screen.findByText('If this address has an account, a link is on its way.');
    const { oobCodes } = await (
      await fetch(`${addresses.authUrl}/emulator/v1/projects/${addresses.projectId}/oobCodes`)
    ).json();
    expect(oobCodes).toContainEqual(expect.objectContaining({ email, requestType: 'PASSWORD_RESET' }));
  });

  test('offline, sign-in is unavailable and a guest can continue', async () => {
    const services = await launchToSignIn();

    services.connectivity.setOnline(false);

    expect(await screen.findByRole('button', { name: 'Sign in', disabled: true })).toBeVisible();
    await pressButton('Continue as guest');
    expect(await screen.findByText('Sign in or register')).toBeVisible();
  });
});

describe('deleting the account', () => {
  test('can be repeated after a lost response, and the account is then gone', async () => {
    const { account } = await launchSignedIn();
    injectFaultOnce('deleteAccount', dropResponse);

    await openMenuRow(/Delete account/);
    await pressButton('Delete everything');
    await screen.findByText('The deletion did not finish');
    await pressButton('Delete everything');
    await pressButton(/Sign in or register/);
    await submitPassword(account);

    expect(await screen.findByText('The e-mail address or the password is wrong.')).toBeVisible();
  });
});
