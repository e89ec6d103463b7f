import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {Provider as JotaiProvider} from 'jotai';
import {type ReactElement, useEffect, useState} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import {ErrorBoundary} from '@/components/ErrorBoundary';
import {ThemeProvider} from '@/components/ThemeProvider';
import {Toast} from '@/components/Toast';
import {RuntimeContext} from '@/hooks/useRuntime';
import {RootNavigator} from '@/navigation/RootNavigator';
import {createAppRuntime} from '@/runtime';
import {CrashScreen} from '@/screens/CrashScreen';
import type {Services} from '@/services/Services';
import {ServicesContext} from '@/services/ServicesContext';

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // A mutation fails rather than pauses while offline, and its variables, which include codes, are not retained.
      mutations: {networkMode: 'always', gcTime: 0},
    },
  });
}

export function App({services}: {services: Services}): ReactElement {
  const [runtime] = useState(() => createAppRuntime(services));
  const [queryClient] = useState(createQueryClient);

  useEffect(() => runtime.start(), [runtime]);

  return (
    <ServicesContext value={services}>
      <RuntimeContext value={runtime}>
        <JotaiProvider store={runtime.store}>
          <QueryClientProvider client={queryClient}>
            <GestureHandlerRootView>
              <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <ThemeProvider>
                  <ErrorBoundary
                    onError={error => services.crashReporter.recordError(error)}
                    renderFallback={reset => <CrashScreen onRestart={reset} />}>
                    <RootNavigator />
                    <Toast />
                  </ErrorBoundary>
                </ThemeProvider>
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </QueryClientProvider>
        </JotaiProvider>
      </RuntimeContext>
    </ServicesContext>
  );
}
