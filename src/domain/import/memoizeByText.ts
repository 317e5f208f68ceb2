/** Caches `compute` for one pass over a sheet, whose names, titles and dates repeat. */
export function memoizeByText<Result extends object | string>(
  compute: (text: string) => Result,
): (text: string) => Result {
  const cache = new Map<string, Result>();
  return (text) => {
    let result = cache.get(text);
    if (result === undefined) {
      result = compute(text);
      cache.set(text, result);
    }
    return result;
  };
}
