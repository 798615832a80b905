import { fuelPricesEndpoint, publishFuelPricesEndpoint } from '@keelway/domain/fuel';
import { getDestinationPoint } from '@keelway/domain/geo';

import { callFunction, createAccount, createEditor, createGuest } from '../../../../tests/support';

const POSITION = { lat: -50, lon: 1 };
const PRICES = { ...POSITION, currency: 'EUR', unit: 'litre', date: '2027-06-01', diesel: 1.899, e5: 2.05, e10: null };

async function readPrices(position: object) {
  return (await callFunction(fuelPricesEndpoint, { position }, await createGuest())).prices;
}

async function publish(prices: object) {
  await callFunction(publishFuelPricesEndpoint, { stations: [prices] }, await createEditor());
}

test('an account without the editor claim cannot publish', async () => {
  await expect(
    callFunction(publishFuelPricesEndpoint, { stations: [PRICES] }, await createAccount()),
  ).rejects.toMatchObject({
    code: 'PERMISSION_DENIED',
  });
});

test('prices apply to a station 90 m away, with their currency and date', async () => {
  await publish(PRICES);

  expect(await readPrices(getDestinationPoint(POSITION, 45, 90))).toEqual(PRICES);
});

test('prices do not apply to a station 110 m away', async () => {
  await publish(PRICES);

  expect(await readPrices(getDestinationPoint(POSITION, 90, 110))).toBeNull();
});

test('new prices replace those at the same position', async () => {
  await publish(PRICES);

  await publish({ ...PRICES, date: '2027-06-02', diesel: 1.95 });

  expect(await readPrices(POSITION)).toMatchObject({ date: '2027-06-02', diesel: 1.95 });
});
