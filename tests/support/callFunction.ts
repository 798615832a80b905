import { ApiError, type Endpoint, errorDetailsSchema, type ResponseOf } from '@keelway/domain/api';

import { addresses } from './backend';
import type { TestUser } from './users';

/** Returns a callable request in the wire format; `user` null sends no ID token. */
export function createCallableInit(data: unknown, user: TestUser | null): RequestInit {
  return {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...(user && { Authorization: `Bearer ${user.idToken}` }) },
    body: JSON.stringify({ data }),
  };
}

export function postCallable(name: string, data: unknown, user: TestUser | null): Promise<Response> {
  return fetch(`${addresses.functionsUrl}/${name}`, createCallableInit(data, user));
}

/** Resolves with the result, validated by the endpoint's response schema, or rejects with the typed `ApiError`. */
export async function callFunction<T extends Endpoint>(
  endpoint: T,
  data: unknown,
  user: TestUser | null,
): Promise<ResponseOf<T>> {
  const response = await postCallable(endpoint.name, data, user);
  if (!response.headers.get('Content-Type')?.includes('json')) {
    throw new Error(`${endpoint.name} responded with ${response.status}: ${await response.text()}`);
  }
  const { result, error } = (await response.json()) as {
    result?: unknown;
    error?: { message: string; details: unknown };
  };
  if (error) {
    const { code, ...context } = errorDetailsSchema.parse(error.details);
    throw new ApiError(code, error.message, context);
  }
  return endpoint.responseSchema.parse(result) as ResponseOf<T>;
}
