import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SeriesScreen } from '@/features/lectures/series-screen';

export default function Route(): ReactElement {
  const { id } = useLocalSearchParams();
  return <SeriesScreen id={typeof id === 'string' ? id : ''} />;
}
