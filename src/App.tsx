import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useReportCleanup } from './features/report/useReportCleanup';
import { ErrorBoundary } from './features/startup/ErrorBoundary';
import { StartupGate } from './features/startup/StartupGate';
import { useDraftLifecycle } from './features/startup/useDraftLifecycle';
import { useSkippedProfilesToast } from './features/startup/useSkippedProfilesToast';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services/Services';
import { ServicesContext } from './services/ServicesContext';
import { KeypadProvider } from './ui/keypad/KeypadProvider';
import { OverlayProvider } from './ui/overlay/OverlayProvider';
import { ToastHost } from './ui/toast';
import { ThemeContext } from './ui/useColors';

function Screens() {
  useDraftLifecycle();
  useSkippedProfilesToast();
  useReportCleanup();
  return (
    <>
      <ErrorBoundary>
        <KeypadProvider>
          <OverlayProvider>
            <RootNavigator />
          </OverlayProvider>
        </KeypadProvider>
      </ErrorBoundary>
      <ToastHost />
    </>
  );
}

export function App({ services }: { services: Services }) {
  const themeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ServicesContext value={services}>
      <ThemeContext value={themeName}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <StatusBar style="auto" />
            <StartupGate>
              <Screens />
            </StartupGate>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </ThemeContext>
    </ServicesContext>
  );
}
