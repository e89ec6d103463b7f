import type {ReactElement} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import {ErrorBoundary} from '@/components/ErrorBoundary';
import {ThemeProvider} from '@/components/ThemeProvider';
import {Toast} from '@/components/Toast';
import {RootNavigator} from '@/navigation/RootNavigator';
import {RuntimeProvider} from '@/RuntimeProvider';
import {CrashScreen} from '@/screens/CrashScreen';
import type {Services} from '@/services/Services';
import {ServicesContext} from '@/services/ServicesContext';

export function App({services}: {services: Services}): ReactElement {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ErrorBoundary
            onError={error => services.crashReporter.recordError(error)}
            renderFallback={reset => <CrashScreen onRestart={reset} />}>
            <RuntimeProvider>
              <ThemeProvider>
                <RootNavigator />
                <Toast />
              </ThemeProvider>
            </RuntimeProvider>
          </ErrorBoundary>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
