import type { Auth, UserRecord } from 'firebase-admin/auth';

import { findUser } from '../account/findUser';

export async function getUserByEmail(auth: Auth, email: string): Promise<UserRecord> {
  const user = await findUser(auth.getUserByEmail(email.trim()));
  if (!user) {
    throw new Error(`No account has the address ${email}`);
  }
  return user;
}

/** Returns the account of `email`. Anyone can register any address, so only a verified one identifies its owner. */
export async function getVerifiedUser(auth: Auth, email: string): Promise<UserRecord> {
  const user = await getUserByEmail(auth, email);
  if (!user.emailVerified) {
    throw new Error(`The address ${email} is not verified; its owner must sign in with a one-time code first`);
  }
  return user;
}
