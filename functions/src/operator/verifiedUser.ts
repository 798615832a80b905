import type { Auth, UserRecord } from 'firebase-admin/auth';

/** Returns the account of `email`. Anyone can register any address, so only a verified one identifies its owner. */
export async function getVerifiedUser(auth: Auth, email: string): Promise<UserRecord> {
  const user = await auth.getUserByEmail(email.trim());
  if (!user.emailVerified) {
    throw new Error(`The address ${email} is not verified; its owner must sign in with a one-time code first`);
  }
  return user;
}
