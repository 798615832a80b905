import { randomBytes } from 'node:crypto';

import type { verifyCodeEndpoint } from '@keelway/domain/account';
import { ApiError, type ParsedRequest, type ResponseOf } from '@keelway/domain/api';
import { FIRESTORE_PATHS } from '@keelway/domain/storage';

import { findUser } from '../account/findUser';
import { getSessionsValidSinceSec } from '../account/profileStore';
import type { Dependencies } from '../dependencies';
import { consumeSignInCode } from './codeStore';

type VerificationDependencies = Pick<Dependencies, 'auth' | 'getFirestore' | 'getNowMs' | 'getSetting'>;

/**
 * Hands an unverified account to the proven owner of its address. Anyone can register any address, so the password and
 * the sessions that exist may be a stranger's. The address is marked verified last: an interrupted call then runs again.
 */
async function reclaimAccount({ auth, getFirestore }: VerificationDependencies, uid: string): Promise<void> {
  // The suffix satisfies any password policy that the project enforces.
  await auth.updateUser(uid, { password: `${randomBytes(32).toString('base64url')}aA1!` });
  await auth.revokeRefreshTokens(uid);
  const sessionsValidSinceSec = getSessionsValidSinceSec(await auth.getUser(uid));

  const firestore = await getFirestore();
  await firestore.runTransaction(async transaction => {
    const profile = await transaction.get(firestore.doc(FIRESTORE_PATHS.user(uid)));
    if (profile.exists) {
      transaction.update(profile.ref, { sessionsValidSinceSec });
    }
  });
  await auth.updateUser(uid, { emailVerified: true });
}

/** Exchanges a valid code for a custom token, and registers the address if it has no account. */
export async function verifyCode(
  dependencies: VerificationDependencies,
  { email, code }: ParsedRequest<typeof verifyCodeEndpoint>,
): Promise<ResponseOf<typeof verifyCodeEndpoint>> {
  if (!(await consumeSignInCode(dependencies, email, code))) {
    throw new ApiError('CODE_REJECTED', 'The code is wrong, expired, used or void');
  }
  const { auth } = dependencies;
  const user = (await findUser(auth.getUserByEmail(email))) ?? (await auth.createUser({ email, emailVerified: true }));
  if (!user.emailVerified) {
    await reclaimAccount(dependencies, user.uid);
  }
  return { customToken: await auth.createCustomToken(user.uid), wasPasswordRemoved: !user.emailVerified };
}
