import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {Provider as JotaiProvider} from 'jotai';
import {
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useState,
} from 'react';

import {RuntimeContext} from '@/hooks/useRuntime';
import {createAppRuntime} from '@/runtime';
import {useServices} from '@/services/ServicesContext';

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // A mutation fails rather than pauses while offline, and its variables, which include codes, are not retained.
      mutations: {networkMode: 'always', gcTime: 0},
    },
  });
}

/** Creates the runtime from the stored data and runs it while mounted. */
export function RuntimeProvider({children}: PropsWithChildren): ReactElement {
  const services = useServices();
  const [runtime] = useState(() => createAppRuntime(services));
  const [queryClient] = useState(createQueryClient);

  useEffect(() => runtime.start(), [runtime]);

  return (
    <RuntimeContext value={runtime}>
      <JotaiProvider store={runtime.store}>
        <QueryClientProvider client={queryClient}>
          {children}
        </QueryClientProvider>
      </JotaiProvider>
    </RuntimeContext>
  );
}
