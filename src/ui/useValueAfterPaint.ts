import { useEffect, useState } from 'react';
import { runAfterPaint } from './waitForPaint';

/** Like useDeferredValue, but the later render cannot be interrupted, so the result may feed a List. */
export function useValueAfterPaint<Value>(value: Value, initialValue?: Value): Value {
  const [paintedValue, setPaintedValue] = useState(initialValue ?? value);
  useEffect(() => runAfterPaint(() => setPaintedValue(value)), [value]);
  return paintedValue;
}
