import { SplashScreen, Stack } from 'expo-router';
import { useEffect, useState, type ComponentType, type ReactElement, type ReactNode } from 'react';

import { DockContext } from '@/components/screen';
import { notify, ToastHost } from '@/components/toast';
import { MiniPlayer } from '@/features/player/mini-player';
import { currentLocale } from '@/locales';
import { useSavedStatus } from '@/platform/saved';

import { AppearanceProvider } from './appearance-provider';
import { useStartUp } from './use-start-up';

void SplashScreen.preventAutoHideAsync();

const DOCK = <MiniPlayer />;

function SavedTroubleNotice(): null {
  const trouble = useSavedStatus((status) => status.trouble);
  useEffect(() => {
    if (trouble) notify(currentLocale().common.savedTrouble[trouble.kind]);
  }, [trouble]);
  return null;
}

/** On a phone a tapped notification is waiting; in a browser the first screen's own files go first. */
const SERVICES_DELAY_MS = process.env.EXPO_OS === 'web' ? 1000 : 0;
const loadServices = (): Promise<{ Services: ComponentType }> => import('./services');

function LateServices(): ReactNode {
  const [loaded, setLoaded] = useState<{ Services: ComponentType }>();
  useEffect(() => {
    // A browser that has lost its connection goes without them until the next start.
    const timer = setTimeout(() => loadServices().then(setLoaded, () => undefined), SERVICES_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return loaded ? <loaded.Services /> : null;
}

function App(): ReactElement {
  useEffect(() => void SplashScreen.hideAsync(), []);
  return (
    <AppearanceProvider>
      <DockContext value={DOCK}>
        <Stack screenOptions={{ headerShown: false }} />
      </DockContext>
      <ToastHost />
      <SavedTroubleNotice />
      <LateServices />
    </AppearanceProvider>
  );
}

export function RootLayout(): ReactNode {
  return useStartUp() ? <App /> : null;
}
