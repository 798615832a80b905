import type { Entitlement } from '@keelway/domain/entitlement';
import { FIRESTORE_PATHS, toDocument } from '@keelway/domain/storage';
import { formatInstant, MS_PER_DAY } from '@keelway/domain/time';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import type { SeedContext } from '../backend/standIns';
import { getOwnPurchaseId } from './fakeReceipt';
import { TEST_LOGINS } from './testLogins';

/** Creates the Auth users of TEST_LOGINS. The app creates each profile at its first sign-in. */
export async function seedTestLogins({ adminApp }: SeedContext): Promise<void> {
  const auth = getAuth(adminApp);
  await auth.createUser({ ...TEST_LOGINS.free, emailVerified: true });

  const editor = await auth.createUser({ ...TEST_LOGINS.editor, emailVerified: true });
  await auth.setCustomUserClaims(editor.uid, { editor: true });

  const { uid } = await auth.createUser({ ...TEST_LOGINS.premium, emailVerified: true });
  const entitlement: Entitlement = {
    userId: uid,
    tier: 'premium',
    productTerm: '12m',
    expiresAt: formatInstant(Date.now() + 365 * MS_PER_DAY),
    state: 'active',
    purchaseId: getOwnPurchaseId(uid),
  };
  await getFirestore(adminApp).doc(FIRESTORE_PATHS.entitlement(uid)).set(toDocument(entitlement));
}
