import { ApiError } from '@keelway/domain/api';

export const DEFAULT_TIMEOUT_MS = 20_000;

/** Rejects with TIMEOUT when `operation` has not settled after `timeoutMs`. The operation itself is not cancelled. */
export async function withTimeout<Result>(operation: Promise<Result>, timeoutMs = DEFAULT_TIMEOUT_MS): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => reject(new ApiError('TIMEOUT', `No response within ${timeoutMs} ms`)), timeoutMs);
  });
  try {
    return await Promise.race([operation, timeout]);
  } finally {
    clearTimeout(timer);
  }
}
