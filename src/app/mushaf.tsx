import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MushafScreen } from '@/features/mushaf/mushaf-screen';

/** On iOS a swipe to the right would go back as well as turn the page. */
const OPTIONS = { gestureEnabled: false };

export default function MushafRoute(): ReactElement {
  return (
    <>
      <Stack.Screen options={OPTIONS} />
      <MushafScreen params={useLocalSearchParams()} />
    </>
  );
}
