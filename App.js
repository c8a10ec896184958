import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AppSurface } from './src/components/AppSurface.js';
import { FaultBoundary } from './src/components/FaultBoundary.js';
import { Launcher } from './src/components/Launcher.js';
import { PromptHost } from './src/components/PromptHost.js';
import { ShopWording } from './src/components/ShopWording.js';
import { ToastHost } from './src/components/ToastHost.js';
import { ServicesContext } from './src/hooks/useServices.js';
import { createTranslator } from './src/locales/createTranslator.js';
import { RootNavigator } from './src/navigation/RootNavigator.js';

/** `services` is everything that the app takes from outside: see `createPhoneServices`. */
export default function App({ services }) {
  const [translator] = useState(() => createTranslator(services.region.languageCode));
  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={translator}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StatusBar style="dark" />
          <AppSurface>
            <Launcher>
              <FaultBoundary>
                <ShopWording>
                  <PromptHost>
                    <RootNavigator />
                  </PromptHost>
                  <ToastHost />
                </ShopWording>
              </FaultBoundary>
            </Launcher>
          </AppSurface>
        </SafeAreaProvider>
      </I18nextProvider>
    </ServicesContext>
  );
}
