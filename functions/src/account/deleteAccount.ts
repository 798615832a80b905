import { FIRESTORE_PATHS } from '@keelway/domain/storage';
import type { Query } from 'firebase-admin/firestore';

import type { Caller } from '../callable/caller';
import type { Dependencies } from '../dependencies';
import { PURCHASE_COLLECTION } from '../entitlement/verifyPurchase';
import { FEEDBACK_COLLECTION } from '../feedback/storeFeedback';
import { deleteSignInCode } from '../signIn/codeStore';
import { findUser } from './findUser';
import { getSessionsValidSinceSec, requireValidSession } from './profileStore';

type DeletionDependencies = Pick<Dependencies, 'auth' | 'getFirestore' | 'getSetting'>;

async function deleteMatches(query: Query): Promise<void> {
  const { docs } = await query.select().get();
  await Promise.all(docs.map(document => document.ref.delete()));
}

async function deleteUserDocuments(dependencies: DeletionDependencies, uid: string): Promise<void> {
  const firestore = await dependencies.getFirestore();
  const profileReference = firestore.doc(FIRESTORE_PATHS.user(uid));
  // Every write needs the profile, so deleting it first stops new records from appearing during the rest.
  await profileReference.delete();
  await Promise.all([
    firestore.recursiveDelete(profileReference),
    firestore.doc(FIRESTORE_PATHS.entitlement(uid)).delete(),
    deleteMatches(firestore.collection(PURCHASE_COLLECTION).where('userId', '==', uid)),
    deleteMatches(firestore.collection(FEEDBACK_COLLECTION).where('userId', '==', uid)),
  ]);
}

async function deleteAddressDocuments(dependencies: DeletionDependencies, email: string): Promise<void> {
  const firestore = await dependencies.getFirestore();
  await deleteMatches(firestore.collection(FEEDBACK_COLLECTION).where('replyEmail', '==', email));
  await deleteSignInCode(dependencies, email);
}

/** Removes every record of the caller. The Auth user goes last, so an interrupted call can be repeated. */
export async function deleteAccount(dependencies: DeletionDependencies, caller: Caller): Promise<void> {
  const user = await findUser(dependencies.auth.getUser(caller.uid));
  if (user) {
    requireValidSession(caller, getSessionsValidSinceSec(user));
    await deleteUserDocuments(dependencies, user.uid);
    if (user.email) {
      await deleteAddressDocuments(dependencies, user.email);
    }
    // Unlike deleteUser, this succeeds when a parallel call has already deleted the user.
    const { errors } = await dependencies.auth.deleteUsers([user.uid]);
    if (errors.length > 0) {
      throw new Error(`Deleting the Auth user failed: ${errors[0].error.message}`);
    }
  }
  // Until the Auth user was gone, another device could create the profile again.
  await deleteUserDocuments(dependencies, caller.uid);
}
