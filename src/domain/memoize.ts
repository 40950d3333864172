import type { TFunction } from 'i18next';

/** Returns `compute` with its results cached by `getKey`. The cache is never invalidated. */
export function memoize<Arguments extends unknown[], Result>(
  compute: (...args: Arguments) => Result,
  getKey: (...args: Arguments) => string,
): (...args: Arguments) => Result {
  const resultsByKey = new Map<string, Result>();
  return (...args) => {
    const key = getKey(...args);
    const result = resultsByKey.get(key) ?? compute(...args);
    resultsByKey.set(key, result);
    return result;
  };
}

/** Returns a cached `t` for code that translates the same keys and values many times. */
export function memoizeTranslation(t: TFunction): TFunction {
  return memoize(t, (...args: unknown[]) => JSON.stringify(args)) as TFunction;
}
