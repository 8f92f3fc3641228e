import { useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useRootNavigation } from '../commands/routes';
import { useBackButton } from '../ui/useBackButton';
import { ErrorScreen } from '../components/ErrorScreen';

export function ScreenFallback({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  const navigation = useRootNavigation();
  const isFirstScreen = useRoute().key === navigation.getState().routes[0].key;
  if (isFirstScreen) return <ErrorScreen error={error} leaveLabel="Try again" onLeave={resetErrorBoundary} />;
  return <ErrorScreen error={error} onLeave={() => navigation.goBack()} />;
}

export function OverlayFallback({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  useBackButton(resetErrorBoundary);
  return <ErrorScreen error={error} onLeave={resetErrorBoundary} />;
}

export function NavigatorFallback({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  return <ErrorScreen error={error} leaveLabel="Back to Productions" onLeave={resetErrorBoundary} />;
}
