import { ApiError, type ApiErrorCode } from '@keelway/domain/api';
import { FirebaseError } from 'firebase/app';
import { collection, doc, type Firestore, type FirestoreErrorCode } from 'firebase/firestore/lite';
import { ZodError } from 'zod';

import type { ConnectivityService } from '../connectivity';
import { DEFAULT_TIMEOUT_MS, withTimeout } from '../withTimeout';

/** The documents of one account. */
export interface AccountDatabase {
  firestore: Firestore;
  uid: string;
}

// The SDK reports a request that got no HTTP response as `unknown`.
const API_CODE_BY_FIRESTORE_CODE: Partial<Record<FirestoreErrorCode, ApiErrorCode>> = {
  unknown: 'NETWORK',
  unavailable: 'NETWORK',
  'deadline-exceeded': 'TIMEOUT',
  'not-found': 'NOT_FOUND',
  'permission-denied': 'PERMISSION_DENIED',
  unauthenticated: 'UNAUTHENTICATED',
};

function toApiError(error: unknown): unknown {
  // The SDK resets the prototype of a FirestoreError, so it is an instance of FirebaseError only.
  if (error instanceof FirebaseError) {
    return new ApiError(API_CODE_BY_FIRESTORE_CODE[error.code as FirestoreErrorCode] ?? 'INTERNAL', error.message);
  }
  return error instanceof ZodError ? new ApiError('INVALID_RESPONSE', error.message) : error;
}

/** Gives a Firestore request the timeout and the error codes of a function call. */
export async function runFirestoreRequest<Result>(
  connectivity: ConnectivityService,
  sendRequest: () => Promise<Result>,
): Promise<Result> {
  if (!connectivity.isOnline()) {
    throw new ApiError('NETWORK', 'The device is offline');
  }
  try {
    return await withTimeout(sendRequest(), DEFAULT_TIMEOUT_MS);
  } catch (error) {
    throw toApiError(error);
  }
}

/** Returns a random document id without sending a request. */
export function createDocumentId(firestore: Firestore): string {
  return doc(collection(firestore, 'ids')).id;
}
