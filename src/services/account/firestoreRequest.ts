import { ApiError, type ApiErrorCode } from '@keelway/domain/api';
import { FirebaseError } from 'firebase/app';
import { collection, doc, type Firestore, type FirestoreErrorCode } from 'firebase/firestore/lite';

import { type RequestDependencies, runAuthenticatedRequest } from '../authenticatedRequest';

/** The documents of one account. */
export interface AccountDatabase {
  firestore: Firestore;
  uid: string;
}

// The SDK reports a request that got no readable HTTP response as `unknown`.
const API_CODE_BY_FIRESTORE_CODE: Partial<Record<FirestoreErrorCode, ApiErrorCode>> = {
  unknown: 'NETWORK',
  unavailable: 'NETWORK',
  'deadline-exceeded': 'TIMEOUT',
  'not-found': 'NOT_FOUND',
  'permission-denied': 'PERMISSION_DENIED',
  unauthenticated: 'UNAUTHENTICATED',
};

function toApiError(error: unknown): ApiError {
  // The SDK resets the prototype of a FirestoreError, so it is an instance of FirebaseError only.
  if (error instanceof FirebaseError) {
    return new ApiError(API_CODE_BY_FIRESTORE_CODE[error.code as FirestoreErrorCode] ?? 'INTERNAL', error.message);
  }
  // Any other error comes from parsing: the SDK's of the response, or ours of a document.
  return error instanceof ApiError ? error : new ApiError('INVALID_RESPONSE', String(error));
}

/** Gives a Firestore request the timeout, token refresh and error codes of a function call. The SDK adds the token. */
export function runFirestoreRequest<Result>(
  dependencies: RequestDependencies,
  sendRequest: () => Promise<Result>,
): Promise<Result> {
  return runAuthenticatedRequest(dependencies, () =>
    sendRequest().catch((error: unknown) => Promise.reject(toApiError(error))),
  );
}

/** Returns a random document id without sending a request. */
export function createDocumentId(firestore: Firestore): string {
  return doc(collection(firestore, 'ids')).id;
}
