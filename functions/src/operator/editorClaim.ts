import type { Auth } from 'firebase-admin/auth';

import { getUserByEmail, getVerifiedUser } from './userLookup';

/** Sets or removes the `editor` claim, and keeps the account's other claims. */
export async function setEditorClaim(auth: Auth, email: string, isEditor: boolean): Promise<void> {
  const user = await (isEditor ? getVerifiedUser(auth, email) : getUserByEmail(auth, email));
  const { editor, ...otherClaims } = user.customClaims ?? {};
  await auth.setCustomUserClaims(user.uid, isEditor ? { ...otherClaims, editor: true } : otherClaims);
}
