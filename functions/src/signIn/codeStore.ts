import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';

import { SIGN_IN_CODE } from '@keelway/domain/account';
import { toDocument } from '@keelway/domain/storage';
import { MS_PER_MINUTE } from '@keelway/domain/time';
import type { DocumentReference, Timestamp } from 'firebase-admin/firestore';

import type { Dependencies } from '../dependencies';

/** A parallel guess can lose to every counted failure before it reads a void code; the default of 5 is too few. */
const MAX_TRANSACTION_ATTEMPT_COUNT = 2 * SIGN_IN_CODE.maxFailureCount;

type StoreDependencies = Pick<Dependencies, 'getFirestore' | 'getSetting'>;
type TimedStoreDependencies = StoreDependencies & Pick<Dependencies, 'getNowMs'>;

interface SignInCodeDocument {
  codeHash: Buffer;
  failureCount: number;
  /** A TTL policy in firestore.indexes.json deletes the document some time after this instant. */
  expiresAt: Timestamp;
}

// A million codes are quickly enumerated, so an unkeyed hash would not hide one from a reader of the database.
function hashText({ getSetting }: StoreDependencies, text: string): Buffer {
  return createHmac('sha256', getSetting('HASH_SECRET')).update(text).digest();
}

function hashCode(dependencies: StoreDependencies, email: string, code: string): Buffer {
  return hashText(dependencies, `signInCode:${email}:${code}`);
}

export async function getCodeReference(dependencies: StoreDependencies, email: string): Promise<DocumentReference> {
  const firestore = await dependencies.getFirestore();
  return firestore.collection('signInCodes').doc(hashText(dependencies, `signInAddress:${email}`).toString('hex'));
}

/** Returns a new random code for `email`, which replaces any earlier one. */
export async function createSignInCode(dependencies: TimedStoreDependencies, email: string): Promise<string> {
  const code = String(randomInt(10 ** SIGN_IN_CODE.digitCount)).padStart(SIGN_IN_CODE.digitCount, '0');
  const reference = await getCodeReference(dependencies, email);
  await reference.set(
    toDocument({
      codeHash: hashCode(dependencies, email, code),
      failureCount: 0,
      expiresAt: new Date(dependencies.getNowMs() + SIGN_IN_CODE.lifetimeMin * MS_PER_MINUTE),
    }),
  );
  return code;
}

/** Returns whether `code` is the valid code of `email`. A match uses the code up, and a mismatch counts against it. */
export async function consumeSignInCode(
  dependencies: TimedStoreDependencies,
  email: string,
  code: string,
): Promise<boolean> {
  const reference = await getCodeReference(dependencies, email);
  return reference.firestore.runTransaction(
    async transaction => {
      const stored = (await transaction.get(reference)).data() as SignInCodeDocument | undefined;
      if (
        !stored ||
        stored.expiresAt.toMillis() <= dependencies.getNowMs() ||
        stored.failureCount >= SIGN_IN_CODE.maxFailureCount
      ) {
        return false;
      }
      if (!timingSafeEqual(stored.codeHash, hashCode(dependencies, email, code))) {
        transaction.update(reference, { failureCount: stored.failureCount + 1 });
        return false;
      }
      transaction.delete(reference);
      return true;
    },
    { maxAttempts: MAX_TRANSACTION_ATTEMPT_COUNT },
  );
}

export async function deleteSignInCode(dependencies: StoreDependencies, email: string): Promise<void> {
  await (await getCodeReference(dependencies, email)).delete();
}
