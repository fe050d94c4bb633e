import type { ReactNode } from 'react';
import type { Services } from './services/services';

import { createStore, Provider } from 'jotai';
import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashScreen } from './features/recovery/CrashScreen';
import { JournalLoader } from './features/recovery/JournalLoader';
import { JournalRoot } from './JournalRoot';
import { servicesAtom } from './state/store';

interface AppProps {
  services: Services;
}

function createAtomStore(services: Services): ReturnType<typeof createStore> {
  const atomStore = createStore();
  atomStore.set(servicesAtom, services);
  return atomStore;
}

export function App({ services }: AppProps): ReactNode {
  const [atomStore] = useState(() => createAtomStore(services));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <Provider store={atomStore}>
            {/* A restart keeps the loaded record store: a second one would write through a separate queue. */}
            <JournalLoader>
              <ErrorBoundary FallbackComponent={CrashScreen}>
                <JournalRoot />
              </ErrorBoundary>
            </JournalLoader>
          </Provider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
