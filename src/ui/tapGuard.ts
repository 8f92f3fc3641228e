import type { GestureResponderEvent } from 'react-native';

/** From the release of one touch to the start of the next. */
export const DOUBLE_TAP_INTERVAL_MS = 320;
/** Less than the distance between the centers of two adjacent controls. */
export const DOUBLE_TAP_RADIUS = 32;

type Tap = { startMs: number; endMs: number; x: number; y: number; isRepeatable: boolean };

/** Shared by every control, because the second touch usually lands on a control that the first one revealed. */
let lastTap: Tap | null = null;

/** Returns when the touch happened, which a busy JavaScript thread does not delay. */
export function getEventTimeMs(event: GestureResponderEvent): number {
  return event.nativeEvent.timestamp ?? event.timeStamp;
}

function isSecondTap(first: Tap, second: Tap): boolean {
  return (
    !(first.isRepeatable && second.isRepeatable) &&
    Math.abs(second.startMs - first.endMs) < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(second.x - first.x, second.y - first.y) < DOUBLE_TAP_RADIUS
  );
}

/**
 * Returns false for every tap after the first in a quick series on one spot.
 * `event` is the release, and `startMs` the time of the matching press-in, if known.
 */
export function acceptTap(event: GestureResponderEvent, isRepeatable = false, startMs?: number): boolean {
  // A press from a keyboard or screen reader has no coordinates.
  if (!event.nativeEvent.pageX) return true;
  const endMs = getEventTimeMs(event);
  const { pageX, pageY } = event.nativeEvent;
  const previousTap = lastTap;
  lastTap = { startMs: startMs ?? endMs, endMs, x: pageX, y: pageY, isRepeatable };
  return !previousTap || !isSecondTap(previousTap, lastTap);
}
