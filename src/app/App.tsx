import { useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { AppState, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import type { Services } from '../services';
import { flushWrites } from '../store/editThunks';
import { loadLibrary } from '../store/libraryThunks';
import { createStore } from '../store/store';
import { ServicesContext } from '../store/useServices';
import { OverlayProvider } from '../ui/OverlayProvider';
import { ColorSchemeContext } from '../ui/theme';
import { ToastProvider } from '../ui/Toast';
import { NavigatorFallback, OverlayFallback } from './errorFallbacks';
import { RootNavigator } from './RootNavigator';

export function App({ services }: { services: Services }): ReactElement {
  const [store] = useState(() => createStore(services));
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  useEffect(() => {
    void store.dispatch(loadLibrary());
    // Android suspends the debounce timer in the background, and neither OS announces a kill.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') void store.dispatch(flushWrites());
    });
    return () => subscription.remove();
  }, [store]);

  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <ColorSchemeContext value={colorScheme}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <KeyboardProvider>
                <ToastProvider>
                  <OverlayProvider FallbackComponent={OverlayFallback}>
                    <ErrorBoundary FallbackComponent={NavigatorFallback}>
                      <RootNavigator />
                    </ErrorBoundary>
                  </OverlayProvider>
                </ToastProvider>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </ColorSchemeContext>
      </Provider>
    </ServicesContext>
  );
}
