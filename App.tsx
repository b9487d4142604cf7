import './global.css';
import React from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { SheetHost } from './src/components/SheetHost';
import { ThemedStatusBar } from './src/components/ThemedStatusBar';
import { ToastHost } from './src/components/ToastHost';
import { LanguageDirectionProvider } from './src/direction/LanguageDirectionProvider';
import { i18n } from './src/i18n/i18n';
import { RootNavigator } from './src/navigation/RootNavigator';
import { ErrorBoundary } from './src/screens/crash/ErrorBoundary';
import type { Services } from './src/services/services';
import { ServicesContext } from './src/services/services-context';
import { StoreProvider } from './src/store/StoreProvider';
import { SystemThemeProvider } from './src/theme/SystemThemeProvider';

interface AppProps {
  services: Services;
  /** What the entry point renders inside the providers, above the screens. */
  children?: React.ReactNode;
}

export function App({ services, children }: AppProps): React.JSX.Element {
  return (
    <ServicesContext.Provider value={services}>
      <StoreProvider>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <LanguageDirectionProvider>
                <SystemThemeProvider>
                  <ThemedStatusBar />
                  <ErrorBoundary>
                    <SheetHost>
                      <RootNavigator />
                    </SheetHost>
                  </ErrorBoundary>
                  <ToastHost />
                  {children}
                </SystemThemeProvider>
              </LanguageDirectionProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </StoreProvider>
    </ServicesContext.Provider>
  );
}
