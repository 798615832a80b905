/** Returns a function that runs `load` on its first call and shares the result. A failed load is tried again. */
export function createLazyLoader<T>(load: () => Promise<T>): () => Promise<T> {
  let result: Promise<T> | undefined;
  return () => {
    result ??= load().catch((error: unknown) => {
      result = undefined;
      throw error;
    });
    return result;
  };
}
