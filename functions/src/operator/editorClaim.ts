import type { Auth } from 'firebase-admin/auth';

/** Sets or removes the `editor` claim, and keeps the account's other claims. */
export async function setEditorClaim(auth: Auth, email: string, isEditor: boolean): Promise<void> {
  const user = await auth.getUserByEmail(email.trim());
  // Anyone can register any address, so only a verified one identifies its owner.
  if (isEditor && !user.emailVerified) {
    throw new Error(`The address ${email} is not verified; its owner must sign in with a one-time code first`);
  }
  const { editor, ...otherClaims } = user.customClaims ?? {};
  await auth.setCustomUserClaims(user.uid, isEditor ? { ...otherClaims, editor: true } : otherClaims);
}
