import { useEffect, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useSetToast } from '../ui/Toast';
import { ScreenFallback } from './errorFallbacks';

/** Wraps every screen. A render error stays inside its screen, so the screens beneath keep what was typed. */
export function ScreenLayout({ children }: { children: ReactElement }): ReactElement {
  const setToast = useSetToast();
  // The Undo action of a toast belongs to the previous screen.
  useEffect(() => setToast(null), [setToast]);
  return <ErrorBoundary FallbackComponent={ScreenFallback}>{children}</ErrorBoundary>;
}
