import type { ParsedRequest } from '@keelway/domain/api';
import type { feedbackEndpoint } from '@keelway/domain/feedback';
import { toDocument } from '@keelway/domain/storage';
import { formatInstant, MS_PER_HOUR } from '@keelway/domain/time';

import { requireProfile } from '../account/profileStore';
import type { Caller } from '../callable/caller';
import type { Dependencies } from '../dependencies';
import { enforceRateLimit, type RateLimit } from '../rateLimit';

export const FEEDBACK_COLLECTION = 'feedback';

const USER_LIMIT: RateLimit = { name: 'feedbackByUser', maxCount: 5, windowMs: MS_PER_HOUR };
const IP_ADDRESS_LIMIT: RateLimit = { name: 'feedbackByIpAddress', maxCount: 200, windowMs: MS_PER_HOUR };

/** Stores a message for support. A request whose `id` is already stored changes nothing and is not counted. */
export async function storeFeedback(
  dependencies: Pick<Dependencies, 'getFirestore' | 'getNowMs' | 'getSetting'>,
  request: ParsedRequest<typeof feedbackEndpoint>,
  caller: Caller,
): Promise<void> {
  const firestore = await dependencies.getFirestore();
  const reference = firestore.collection(FEEDBACK_COLLECTION).doc(request.id);
  await firestore.runTransaction(async transaction => {
    const profile = caller.isGuest ? null : await requireProfile(firestore, transaction, caller);
    if ((await transaction.get(reference)).exists) {
      return;
    }
    await enforceRateLimit(dependencies, USER_LIMIT, caller.uid);
    if (caller.ipAddress) {
      await enforceRateLimit(dependencies, IP_ADDRESS_LIMIT, caller.ipAddress);
    }
    transaction.create(
      reference,
      toDocument({
        ...request,
        userId: caller.uid,
        replyEmail: profile?.email ?? request.replyEmail,
        createdAt: formatInstant(dependencies.getNowMs()),
      }),
    );
  });
}
