import type { Search } from '../src/planning/task';

/** Runs `search` to its end without yielding to the event loop. */
export function completeSearch<Value>(search: Search<Value>): Value {
  let step = search.next();
  while (!step.done) step = search.next();
  return step.value;
}
