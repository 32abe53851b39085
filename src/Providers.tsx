import '@/i18n';

import { DefaultTheme, ThemeProvider } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { ToastHost } from '@/components/connected/ToastHost';
import { palettes } from '@/constants/colors';
import { ServicesContext, type Services } from '@/services/context';
import { usePreferredScheme } from '@/state/appearance';
import { ThemeScope } from '@/state/theme';
import type { AppStore } from '@/store';

function PreferredTheme({ children }: PropsWithChildren) {
  const scheme = usePreferredScheme();
  const navigationTheme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: palettes[scheme].background },
  };
  return (
    <ThemeProvider value={navigationTheme}>
      <ThemeScope scheme={scheme}>{children}</ThemeScope>
    </ThemeProvider>
  );
}

interface ProvidersProps extends PropsWithChildren {
  services: Services;
  store: AppStore;
}

export function Providers({ services, store, children }: ProvidersProps) {
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <PreferredTheme>
                <ToastHost>{children}</ToastHost>
              </PreferredTheme>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </Provider>
    </ServicesContext>
  );
}
