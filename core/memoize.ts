const MAX_ENTRY_COUNT = 2000;

/** Caches the results of the pure function `convert`. The cache is cleared at 2,000 entries. */
export function memoize<Result>(convert: (text: string) => Result): (text: string) => Result {
  const results = new Map<string, Result>();
  return (text) => {
    if (results.has(text)) return results.get(text) as Result;
    const result = convert(text);
    if (results.size === MAX_ENTRY_COUNT) results.clear();
    results.set(text, result);
    return result;
  };
}
