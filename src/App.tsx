import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import type { Services } from './api/Services';
import { trackSystemUi } from './api/systemUiTracking';
import type { TaskQueue } from './api/TaskQueue';
import { ErrorBoundary } from './component/app/ErrorBoundary';
import { ReadyAppEffects } from './component/app/ReadyAppEffects';
import { SystemAppearance } from './component/app/SystemAppearance';
import { OverlayProvider } from './component/common/overlay/OverlayProvider';
import { ToastProvider } from './component/common/toast/ToastProvider';
import { ServicesContext } from './component/hook/useServices';
import { AppLockGate } from './component/lock/AppLockGate';
import { PromotionHost } from './component/planner/PromotionHost';
import { StorageGate } from './component/recovery/StorageGate';
import { RootNavigator } from './navigation/RootNavigator';
import { createStore } from './store/createStore';
import { openRecords } from './store/launch/openRecords';
import { deleteTemporaryFiles } from './store/settings/settingsActions';

interface AppProps {
  services: Services;
  /** Shared with work that runs without a screen, such as Android's notification handler. */
  queue?: TaskQueue;
}

export function App(props: AppProps): ReactNode {
  const [{ services, isSystemUiOpen }] = useState(() => trackSystemUi(props.services));
  const [store] = useState(() => createStore(services, props.queue));

  useEffect(() => {
    void store.dispatch(openRecords());
    void store.dispatch(deleteTemporaryFiles());
  }, [store]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <StoreProvider store={store}>
            <SystemAppearance />
            <ErrorBoundary>
              <AppLockGate isSystemUiOpen={isSystemUiOpen}>
                <ToastProvider>
                  <OverlayProvider dateTimePickers={services.dateTimePickers}>
                    <StorageGate>
                      <ReadyAppEffects />
                      <RootNavigator />
                      <PromotionHost />
                    </StorageGate>
                  </OverlayProvider>
                </ToastProvider>
              </AppLockGate>
            </ErrorBoundary>
          </StoreProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
