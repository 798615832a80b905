import { verifyPurchaseEndpoint } from '@keelway/domain/entitlement';

import {
  adminFirestore,
  callFunction,
  createFreeAccount,
  createPremiumAccount,
  createReceipt,
  testDependencies,
} from '../../../../tests/support';
import { requirePremium } from '../entitlementStore';
import { unavailableReceiptVerifier } from '../receiptVerifier';
import { verifyPurchase } from '../verifyPurchase';

const presentReceipt = (account, receipt) => callFunction(verifyPurchaseEndpoint, { receipt }, account);
const checkPremium = ({ uid }, nowMs = Date.now()) => requirePremium(adminFirestore, uid, nowMs);

it('grants Premium for a genuine receipt', async () => {
  const account = await createFreeAccount();

  const { entitlement } = await presentReceipt(account, createReceipt({ productTerm: '3m' }));

  expect(entitlement).toMatchObject({ userId: account.uid, tier: 'premium', productTerm: '3m', state: 'active' });
  await expect(checkPremium(account)).resolves.toBeUndefined();
});

it('grants nothing for a forged receipt', async () => {
  const account = await createFreeAccount();

  await expect(presentReceipt(account, 'forged')).rejects.toMatchObject({ code: 'RECEIPT_REJECTED' });
  await expect(checkPremium(account)).rejects.toMatchObject({ code: 'PREMIUM_REQUIRED' });
});

it('serves one account with a receipt that two present at once', async () => {
  const accounts = await Promise.all([createFreeAccount(), createFreeAccount()]);
  const receipt = createReceipt();

  const results = await Promise.allSettled(accounts.map(account => presentReceipt(account, receipt)));

  expect(results.map(result => result.reason?.code ?? result.status).sort()).toEqual(['RECEIPT_REJECTED', 'fulfilled']);
});

it('accepts the same receipt again from its account', async () => {
  const account = await createFreeAccount();
  const receipt = createReceipt();

  expect(await presentReceipt(account, receipt)).toEqual(await presentReceipt(account, receipt));
});

it('refuses premium features after expiresAt', async () => {
  const account = await createPremiumAccount();

  await expect(checkPremium(account, Date.parse('2100-01-02'))).rejects.toMatchObject({ code: 'PREMIUM_REQUIRED' });
});

it('answers BILLING_UNAVAILABLE with the production verifier', async () => {
  const dependencies = { ...testDependencies, receiptVerifier: unavailableReceiptVerifier };

  await expect(verifyPurchase(dependencies, createReceipt(), await createFreeAccount())).rejects.toMatchObject({
    code: 'BILLING_UNAVAILABLE',
  });
});
