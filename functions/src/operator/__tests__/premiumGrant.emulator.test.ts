import { adminAuth, adminFirestore, createAccount } from '../../../../tests/support';
import { requirePremium } from '../../entitlement/entitlementStore';
import { grantPremium, revokePremium } from '../premiumGrant';

async function createGrantedAccount(lastDate: string) {
  const account = await createAccount();
  await adminAuth.updateUser(account.uid, { emailVerified: true });
  await grantPremium(adminAuth, adminFirestore, account.email, lastDate);
  return account;
}

test('a grant lasts to the end of its last date', async () => {
  const { uid } = await createGrantedAccount('2099-12-31');

  await expect(requirePremium(adminFirestore, uid, Date.parse('2099-12-31T23:59Z'))).resolves.toBeUndefined();
  await expect(requirePremium(adminFirestore, uid, Date.parse('2100-01-01T00:00Z'))).rejects.toThrow('expired');
});

test('a revoked grant allows nothing', async () => {
  const { uid, email } = await createGrantedAccount('2099-12-31');

  await revokePremium(adminAuth, adminFirestore, email);

  await expect(requirePremium(adminFirestore, uid, Date.now())).rejects.toMatchObject({ code: 'PREMIUM_REQUIRED' });
});

test.each(['31.12.2099', '2099-02-30', '2001-01-01'])('the last date %s is refused', async lastDate => {
  await expect(createGrantedAccount(lastDate)).rejects.toThrow(`not "${lastDate}"`);
});

test('an unverified address gets no grant', async () => {
  const { email } = await createAccount();

  await expect(grantPremium(adminAuth, adminFirestore, email, '2099-12-31')).rejects.toThrow('is not verified');
});
