import type { ReactElement } from 'react';

import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import type { AppDependencies } from '@/sync/types';

import { PresentationProvider } from '@/context/PresentationProvider';
import { RuntimeContext } from '@/context/RuntimeContext';
import { useRuntime, useRuntimeStartup, useStoreSelector } from '@/hooks/app';
import { RootNavigator } from '@/navigation/RootNavigator';
import { PanicLayer } from '@/screens/Panic';
import { CrashBoundary, StartupScreen } from '@/screens/Startup';
import { DEFAULT_PREFERENCES } from '@/store';

function StartedApp(): ReactElement {
  const { device } = useRuntime();
  const preferences = useStoreSelector((state) => state.preferences);
  return (
    <PresentationProvider device={device} preferences={preferences}>
      <PanicLayer>
        <CrashBoundary>
          <RootNavigator />
        </CrashBoundary>
      </PanicLayer>
    </PresentationProvider>
  );
}

export function App(dependencies: AppDependencies): ReactElement {
  const { device, firebase } = dependencies;
  const { retryStartup, startup } = useRuntimeStartup(dependencies);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      {startup.state === 'ready' ? (
        <RuntimeContext value={startup.runtime}>
          <Provider store={startup.runtime.store}>
            <StartedApp />
          </Provider>
        </RuntimeContext>
      ) : (
        <PresentationProvider device={device} preferences={DEFAULT_PREFERENCES}>
          <StartupScreen
            device={device}
            firebase={firebase}
            hasFailed={startup.state === 'failed'}
            onRetry={retryStartup}
          />
        </PresentationProvider>
      )}
    </SafeAreaProvider>
  );
}
