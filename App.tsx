import {ThemeProvider} from '@rneui/themed';
import {QueryClientProvider} from '@tanstack/react-query';
import {
  useCallback,
  useEffect,
  useState,
  useSyncExternalStore,
  type ReactElement,
} from 'react';
import {Appearance, Platform, useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import DialogProvider from './src/components/DialogProvider';
import ErrorBoundary, {ErrorFallback} from './src/components/ErrorBoundary';
import {RuntimeContext} from './src/context/RuntimeContext';
import {APP_THEMES} from './src/context/theme';
import type {DeviceServices} from './src/device';
import RootNavigator from './src/navigation/RootNavigator';
import GuestDataDialog from './src/screens/more/signIn/GuestDataDialog';
import type {AppRuntime} from './src/stores/appRuntime';
import {getAppRuntime, retainAppRuntime} from './src/stores/appRuntimeRegistry';
import type {SettingsStore} from './src/stores/settingsStore';

/** Follows the system until the settings have loaded and name a theme. */
function useThemeMode(settings: SettingsStore | undefined): 'light' | 'dark' {
  const systemMode = useColorScheme() === 'dark' ? 'dark' : 'light';
  const subscribe = useCallback(
    (listener: () => void) => settings?.subscribe(listener) ?? ((): void => {}),
    [settings],
  );
  const chosenMode = useSyncExternalStore(
    subscribe,
    () => settings?.getState().themeMode ?? 'system',
  );
  useEffect(() => {
    // Themes the keyboard, system sheets and Android's navigation bar. The browser has no such setting.
    if (Platform.OS !== 'web') {
      Appearance.setColorScheme(
        chosenMode === 'system' ? 'unspecified' : chosenMode,
      );
    }
  }, [chosenMode]);
  return chosenMode === 'system' ? systemMode : chosenMode;
}

export default function App({
  services,
}: {
  services: DeviceServices;
}): ReactElement {
  const [runtime, setRuntime] = useState<AppRuntime>();
  const [hasFailed, setHasFailed] = useState(false);
  const startRuntime = useCallback(() => {
    setHasFailed(false);
    getAppRuntime(services).then(setRuntime, () => setHasFailed(true));
  }, [services]);
  useEffect(() => retainAppRuntime(services), [services]);
  useEffect(startRuntime, [startRuntime]);
  const themeMode = useThemeMode(runtime?.getState().stores.settings);

  return (
    // The kit applies a changed theme one frame late, so the key avoids a flash of the system theme at launch.
    <ThemeProvider
      key={runtime ? 'started' : 'starting'}
      theme={APP_THEMES[themeMode]}>
      <ErrorBoundary subject="Cartpenny">
        {hasFailed && (
          <ErrorFallback subject="Cartpenny" onRetry={startRuntime} />
        )}
        {runtime && (
          <RuntimeContext value={runtime}>
            <QueryClientProvider client={runtime.queryClient}>
              <GestureHandlerRootView>
                <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                  <DialogProvider>
                    <RootNavigator />
                    <GuestDataDialog />
                  </DialogProvider>
                </SafeAreaProvider>
              </GestureHandlerRootView>
            </QueryClientProvider>
          </RuntimeContext>
        )}
      </ErrorBoundary>
    </ThemeProvider>
  );
}
