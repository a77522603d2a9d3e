import { useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ThemeProvider } from './components/ThemeProvider';
import { ToastHost } from './components/ToastHost';
import { ServicesContext } from './hooks/useServices';
import { AppRoot } from './navigation/AppRoot';
import type { PlatformAdapters } from './platform/types';
import { RecoveryScreen } from './screens/Recovery/RecoveryScreen';
import { createServices, startServices } from './stores/services';

export function App({ platform }: { platform: PlatformAdapters }): ReactElement {
  const [services] = useState(() => createServices(platform));

  useEffect(() => startServices(services), [services]);

  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={services.i18n}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <ThemeProvider>
                <ErrorBoundary
                  FallbackComponent={RecoveryScreen}
                  onError={(error) => platform.crashReporter.reportError(error)}
                >
                  <AppRoot />
                </ErrorBoundary>
                <ToastHost />
              </ThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </ServicesContext>
  );
}
