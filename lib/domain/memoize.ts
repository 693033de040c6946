/**
 * Caches the results of `compute` by its integer argument.
 * Keys are mostly consecutive days, so two arrays that grow away from the first key are faster than a Map.
 */
export function memoize<Result>(compute: (key: number) => Result): (key: number) => Result {
  const laterResults: Result[] = [];
  const earlierResults: Result[] = [];
  let firstKey: number | undefined;

  return (key) => {
    firstKey ??= key;
    const results = key >= firstKey ? laterResults : earlierResults;
    const index = Math.abs(key - firstKey);
    if (results[index] === undefined) results[index] = compute(key);
    return results[index];
  };
}
