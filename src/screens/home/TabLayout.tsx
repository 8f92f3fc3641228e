import type { ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { ErrorScreen } from '../../components/ErrorScreen';

function TabFallback({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  return <ErrorScreen error={error} leaveLabel="Try again" onLeave={resetErrorBoundary} />;
}

/** Wraps every tab. Tabs mount in the background, so an error in one must leave the others usable. */
export function TabLayout({ children }: { children: ReactElement }): ReactElement {
  return <ErrorBoundary FallbackComponent={TabFallback}>{children}</ErrorBoundary>;
}
