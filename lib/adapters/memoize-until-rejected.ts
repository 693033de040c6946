/** Shares one call of `load` among all callers. After a rejection, the next caller tries again. */
export function memoizeUntilRejected<Value>(load: () => Promise<Value>): () => Promise<Value> {
  let result: Promise<Value> | null = null;
  return () => {
    result ??= load().catch((error) => {
      result = null;
      throw error;
    });
    return result;
  };
}
