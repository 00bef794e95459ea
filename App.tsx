import { useEffect, useState, type ReactElement } from 'react';
import { AppState, StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { ConfirmationProvider } from './src/components/common/ConfirmationProvider';
import { SnackbarProvider } from './src/components/common/SnackbarProvider';
import { SyncSnackbar } from './src/components/sync/SyncSnackbar';
import { ServicesContext } from './src/hooks/useServices';
import { RootNavigator } from './src/navigation/RootNavigator';
import { ErrorBoundary } from './src/screens/startup/ErrorBoundary';
import type { AppServices } from './src/services/appServices';
import { createStore } from './src/store/createStore';
import { handleAppForeground } from './src/store/thunks/syncThunks';

export function App({ services }: { services: AppServices }): ReactElement {
  const [{ store, start, stop }] = useState(() => createStore(services));

  useEffect(() => {
    start();
    return stop;
  }, [start, stop]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        store.dispatch(handleAppForeground());
      }
    });
    return () => subscription.remove();
  }, [store]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar barStyle="dark-content" />
        <ErrorBoundary>
          <ServicesContext value={services}>
            <StoreProvider store={store}>
              <ConfirmationProvider>
                <SnackbarProvider fallback={<SyncSnackbar />}>
                  <RootNavigator />
                </SnackbarProvider>
              </ConfirmationProvider>
            </StoreProvider>
          </ServicesContext>
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
