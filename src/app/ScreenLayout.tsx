import { useRoute } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useRootNavigation } from '../commands/routes';
import { useSetToast } from '../ui/Toast';
import { ErrorScreen } from './ErrorScreen';

function ScreenFallback({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  const navigation = useRootNavigation();
  const isFirstScreen = useRoute().key === navigation.getState().routes[0].key;
  if (isFirstScreen) return <ErrorScreen error={error} leaveLabel="Try again" onLeave={resetErrorBoundary} />;
  return <ErrorScreen error={error} onLeave={() => navigation.goBack()} />;
}

/** Wraps every screen. A render error stays inside its screen, so the screens beneath keep what was typed. */
export function ScreenLayout({ children }: { children: ReactElement }): ReactElement {
  const setToast = useSetToast();
  // The Undo action of a toast belongs to the previous screen.
  useEffect(() => setToast(null), [setToast]);
  return <ErrorBoundary FallbackComponent={ScreenFallback}>{children}</ErrorBoundary>;
}
