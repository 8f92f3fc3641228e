/** Resolves after the next frame is drawn, so that synchronous work cannot delay that frame. */
export function waitForPaint(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 0)));
}
