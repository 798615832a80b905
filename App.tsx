import { type ReactElement, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { PackHost } from './src/components/offlinePack/PackHost';
import { ToastHost } from './src/components/ToastHost';
import { TripHost } from './src/components/TripHost';
import { createI18n } from './src/i18n';
import { AppNavigator } from './src/navigation/AppNavigator';
import { CrashBoundary } from './src/screens/recovery/CrashBoundary';
import { AccountSync } from './src/services/account/AccountSync';
import type { AppServices } from './src/services/AppServices';
import { QueryProvider } from './src/services/QueryProvider';
import { ServicesContext } from './src/services/ServicesContext';
import { loadPersistedStores } from './src/stores/persistedStore';
import { ThemeProvider } from './src/theme';

export function App({ services }: { services: AppServices }): ReactElement | null {
  const [i18n] = useState(() => createI18n(services.locale.languageCodes));
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    void loadPersistedStores().then(() => setIsLoaded(true));
  }, []);

  if (!isLoaded) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <I18nextProvider i18n={i18n}>
            <ThemeProvider>
              <CrashBoundary>
                <QueryProvider>
                  <AccountSync />
                  <PackHost />
                  <TripHost />
                  <AppNavigator />
                  <ToastHost />
                </QueryProvider>
              </CrashBoundary>
            </ThemeProvider>
          </I18nextProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
