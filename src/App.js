import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from './components/ToastHost';
import { ServicesProvider } from './context/ServicesContext';
import { LocationProvider } from './features/location/LocationProvider';
import { useIsStarted } from './hooks/useIsStarted';
import { Breakdown } from './navigation/ScreenBoundary';
import { RootNavigator } from './navigation/RootNavigator';

export function App({ services }) {
  const isStarted = useIsStarted();
  if (!isStarted) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar style="dark" />
        <ErrorBoundary FallbackComponent={Breakdown}>
          <ServicesProvider services={services}>
            <LocationProvider>
              <RootNavigator />
            </LocationProvider>
          </ServicesProvider>
        </ErrorBoundary>
        <ToastHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
