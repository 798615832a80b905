import { getSavingPercent } from '../offerPricing';

const MONTHLY = { term: '1m', price: 7.99, currencyCode: 'EUR' };
const YEARLY = { term: '12m', price: 49.99, currencyCode: 'EUR' };

test('rounds a saving of 47.9 % down', () => {
  expect(getSavingPercent(YEARLY, [MONTHLY, YEARLY])).toBe(47);
});

test('claims no saving without a monthly offer to compare with', () => {
  expect(getSavingPercent(YEARLY, [YEARLY])).toBe(0);
});
