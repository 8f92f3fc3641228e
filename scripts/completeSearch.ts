/** Runs `search` to its end without pausing. */
export function completeSearch<Value>(search: Generator<unknown, Value>): Value {
  for (;;) {
    const result = search.next();
    if (result.done) return result.value;
  }
}
