import { useDeferredValue, type ReactNode } from 'react';
import { useValueAfterPaint } from './useValueAfterPaint';

export function useIsAfterFirstPaint(): boolean {
  return useValueAfterPaint(true, false);
}

/** Mounts `children` in a second render that yields to paint and input. Use it for content that starts off screen. */
export function AfterFirstPaint({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
