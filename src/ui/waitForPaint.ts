/** Calls `callback` after the next frame is drawn. Returns a function that cancels the call. */
export function runAfterPaint(callback: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const frame = requestAnimationFrame(() => {
    timer = setTimeout(callback, 0);
  });
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}

/** Resolves after the next frame is drawn, so that synchronous work cannot delay that frame. */
export function waitForPaint(): Promise<void> {
  return new Promise(runAfterPaint);
}
