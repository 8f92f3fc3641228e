import type { GestureResponderEvent } from 'react-native';

/** Measured between releases, so it covers a second touch that begins up to about 300 ms after the first. */
export const DOUBLE_TAP_INTERVAL_MS = 350;
/** Less than the distance between the centers of two adjacent controls. */
export const DOUBLE_TAP_RADIUS = 32;

type Tap = { timeMs: number; x: number; y: number; isRepeatable: boolean };

/** Shared by every control, because the second touch usually lands on a control that the first one revealed. */
let lastTap: Tap | null = null;

function isSecondTap(first: Tap, second: Tap): boolean {
  if (first.isRepeatable && second.isRepeatable) return false;
  // A press from a keyboard or screen reader has no coordinates, so its distance is NaN and it passes.
  return (
    Math.abs(second.timeMs - first.timeMs) < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(second.x - first.x, second.y - first.y) < DOUBLE_TAP_RADIUS
  );
}

/** Returns false for the second half of a double tap. It uses event times, which a busy thread does not delay. */
export function acceptTap(event: GestureResponderEvent | undefined, isRepeatable = false): boolean {
  if (!event) return true;
  const { timestamp = event.timeStamp, pageX, pageY } = event.nativeEvent;
  const tap = { timeMs: timestamp, x: pageX, y: pageY, isRepeatable };
  if (lastTap && isSecondTap(lastTap, tap)) return false;
  lastTap = tap;
  return true;
}
