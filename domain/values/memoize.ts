/** Remembers one result per list of strings. Intl formatters cost far more to build than to use. */
export function memoize<Keys extends string[], Result>(make: (...keys: Keys) => Result) {
  const results = new Map<string, Result>();
  return (...keys: Keys): Result => {
    const key = keys.join('|');
    const result = results.get(key) ?? make(...keys);
    results.set(key, result);
    return result;
  };
}
