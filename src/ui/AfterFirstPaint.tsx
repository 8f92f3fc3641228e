import { useDeferredValue, type ReactNode } from 'react';

/** False in the first render. The second render follows at once, at a priority that yields to paint and input. */
export function useIsAfterFirstPaint(): boolean {
  return useDeferredValue(true, false);
}

/** Mounts `children` after the first paint. Use it for content that starts off screen. */
export function AfterFirstPaint({ children }: { children: ReactNode }): ReactNode {
  return useIsAfterFirstPaint() ? children : null;
}
