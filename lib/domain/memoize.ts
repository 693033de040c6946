/** Caches the results of `compute` by its numeric argument. */
export function memoize<Result>(compute: (key: number) => Result): (key: number) => Result {
  const results = new Map<number, Result>();
  return (key) => {
    let result = results.get(key);
    if (result === undefined) {
      result = compute(key);
      results.set(key, result);
    }
    return result;
  };
}
