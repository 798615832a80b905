import { MS_PER_DAY } from '@keelway/domain/time';
import { screen } from '@testing-library/react-native';

import { unavailableBilling } from '../../src/services/native/billing';
import { launchApp, launchSignedIn, openMenuRow, openTab, pressButton, pressRadio, pressTwice } from './support';

const FREE_STATUS = 'You are on the free plan.';
const ACTIVE_STATUS = /^Your Premium is active until/;

async function launchToPremium(launchOptions = {}) {
  const { services } = await launchSignedIn({}, launchOptions);
  await openMenuRow(/Premium/);
  await screen.findByText(FREE_STATUS);
  return services;
}

test('a double tap on Subscribe buys the chosen term once and activates Premium', async () => {
  const { billing } = await launchToPremium();
  const purchase = jest.spyOn(billing, 'purchase');

  await pressRadio(/3 months/);
  await pressTwice('Subscribe for €19.99 a quarter');

  expect(await screen.findByText(ACTIVE_STATUS)).toBeVisible();
  expect(purchase.mock.calls).toEqual([['3m']]);
});

test.each([
  ['cancelled', 'Purchase cancelled'],
  ['pending', 'Waiting for approval'],
  ['unavailable', 'Purchases are not available'],
])('a purchase that ends as %s says so and changes nothing', async (failure, expectedTitle) => {
  const { billing } = await launchToPremium();
  await screen.findByRole('radio', { name: /12 months/ });
  billing.setFailure(failure);

  await pressButton(/^Subscribe for/);

  expect(await screen.findByText(expectedTitle)).toBeVisible();
  expect(screen.getByText(FREE_STATUS)).toBeVisible();
});

test("the release build's store offers nothing and says so", async () => {
  await launchToPremium({ setUp: services => Object.assign(services, { billing: unavailableBilling }) });

  expect(await screen.findByText('Purchases are not available')).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Subscribe/ })).toBeNull();
});

test("the store's change to the grace period reaches the screen", async () => {
  const { billing } = await launchToPremium();

  billing.setState('grace');

  expect(await screen.findByText(/^Your payment failed/)).toBeVisible();
});

test.each([
  [360, /^Until /],
  [370, 'Expired'],
])('after %i days offline, a year of Premium shows as %s', async (dayCount, expectedLabel) => {
  await launchSignedIn({ isPremium: true });

  await launchApp({
    setUp({ clock, connectivity }) {
      clock.advance(dayCount * MS_PER_DAY);
      connectivity.setOnline(false);
    },
  });
  await screen.findByTestId('map');
  openTab('Menu');

  expect(await screen.findByText(expectedLabel)).toBeVisible();
});
