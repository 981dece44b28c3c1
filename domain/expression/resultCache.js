// The live result re-evaluates the expression on every key, and a function or a fractional power
// takes milliseconds at 50 digits. With this cache, only the term being typed is computed again.

// An expression of 500 characters holds fewer operations than this.
const MAX_ENTRY_COUNT = 500;

const resultTextsByKey = new Map();

/** Results are kept as text, because each evaluation has its own Decimal constructor. */
export function memoizeResult(key, Decimal, calculateResult) {
  if (!resultTextsByKey.has(key)) {
    if (resultTextsByKey.size >= MAX_ENTRY_COUNT) resultTextsByKey.clear();
    resultTextsByKey.set(key, calculateResult().toString());
  }
  return new Decimal(resultTextsByKey.get(key));
}
