import { SplashScreen, Stack } from 'expo-router';
import { useEffect, type ReactElement, type ReactNode } from 'react';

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

function App(): ReactElement {
  useEffect(() => void SplashScreen.hideAsync(), []);
  return (
    <AppearanceProvider>
      <DockContext value={DOCK}>
        <Stack screenOptions={{ headerShown: false }} />
      </DockContext>
      <ToastHost />
      <SavedTroubleNotice />
    </AppearanceProvider>
  );
}

export function RootLayout(): ReactNode {
  return useStartUp() ? <App /> : null;
}
