/** A failure that the operator can fix; the command prints its message without a stack trace. */
export class BuildError extends Error {
  override readonly name = 'BuildError';
}

export function getErrorMessage(error: unknown): string {
  return typeof error === 'object' && error !== null && 'message' in error ? String(error.message) : String(error);
}
