import './global.css';

import Ionicons from '@expo/vector-icons/Ionicons';
import { Fraunces_500Medium } from '@expo-google-fonts/fraunces/500Medium';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Roboto_500Medium } from '@expo-google-fonts/roboto/500Medium';
import { loadAsync as loadFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useCallback, useEffect, useState, type PropsWithChildren } from 'react';

import { CrashScreen } from '@/components/CrashScreen';
import { prefetchHome } from '@/features/home/prefetchHome';
import { Providers } from '@/Providers';
import type { Services } from '@/services/context';
import { subscribeToDeviceEvents } from '@/state/deviceEvents';
import { restoreSession } from '@/state/session';
import { createStore } from '@/store';

const FONTS = {
  Fraunces_500Medium,
  Inter_400Regular,
  Inter_600SemiBold,
  Roboto_500Medium,
  ...Ionicons.font,
};

const routes = require.context('../app');

void SplashScreen.preventAutoHideAsync();

/** The whole app. `children` are drawn above the routes, inside the same providers. */
export function Root({ services, children }: PropsWithChildren<{ services: Services }>) {
  const [store] = useState(() => createStore(services));
  const [status, setStatus] = useState<'loading' | 'ready' | 'failed'>('loading');

  const launchApp = useCallback(() => {
    const startPrefetch = () => void store.dispatch(prefetchHome());
    Promise.all([loadFonts(FONTS), store.dispatch(restoreSession()).then(startPrefetch)])
      .then(() => setStatus('ready'))
      .catch(() => setStatus('failed'))
      .finally(SplashScreen.hide);
  }, [store]);

  useEffect(launchApp, [launchApp]);
  useEffect(() => subscribeToDeviceEvents(store.dispatch), [store]);

  return (
    <Providers services={services} store={store}>
      {status === 'failed' && <CrashScreen onRetry={launchApp} />}
      {status === 'ready' && (
        <>
          <ExpoRoot context={routes} />
          {children}
        </>
      )}
    </Providers>
  );
}
