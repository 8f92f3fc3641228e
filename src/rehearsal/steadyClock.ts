/** A smaller correction, such as a network time sync, is within the error of a tap. */
export const MIN_SET_BACK_MS = 3000;

/** `uptimeMs` is monotonic, but stops while the device sleeps. */
type ClockSample = { wallMs: number; uptimeMs: number };

/** `nowMs` is the wall clock plus `offsetMs`, the total by which it has been set back since launch. */
export type ClockReading = { nowMs: number; offsetMs: number };

/**
 * Creates a clock that follows the wall clock, except that it compensates for a set-back. A forward
 * jump is not compensated, because it is indistinguishable from sleep.
 */
export function createSteadyClock(takeSample: () => ClockSample): () => ClockReading {
  let previous = takeSample();
  let offsetMs = 0;
  return () => {
    const current = takeSample();
    const setBackMs = current.uptimeMs - previous.uptimeMs - (current.wallMs - previous.wallMs);
    if (setBackMs >= MIN_SET_BACK_MS) offsetMs += Math.round(setBackMs);
    previous = current;
    return { nowMs: current.wallMs + offsetMs, offsetMs };
  };
}
