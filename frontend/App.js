import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/ErrorBoundary';
import { ReducedMotionProvider } from './components/hooks/useReducedMotion';
import { ToastHost } from './components/ToastHost';
import { RootNavigator } from './navigation/RootNavigator';
import { LockGate } from './pages/lock/LockGate';
import { StorageErrorScreen } from './pages/storageError/StorageErrorScreen';
import { ServicesContext, StoresContext } from './stores/context';
import { useLaunch } from './stores/useLaunch';
import { FONT_ASSETS } from './styles/fonts';
import { ThemeProvider } from './styles/theme';

function AppContent({ services }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const { stores, error, retryLaunch } = useLaunch(services);
  const isReady = Boolean((areFontsLoaded || fontError) && (stores || error));

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  if (error) return <StorageErrorScreen error={error} onRetry={retryLaunch} />;
  return (
    <StoresContext value={stores}>
      <LockGate>
        <ErrorBoundary>
          <RootNavigator />
        </ErrorBoundary>
        <ToastHost />
      </LockGate>
    </StoresContext>
  );
}

/** services holds every platform dependency; index.js lists them. */
export function App({ services }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <ThemeProvider>
            <ReducedMotionProvider>
              <StatusBar style="auto" />
              <AppContent services={services} />
            </ReducedMotionProvider>
          </ThemeProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
