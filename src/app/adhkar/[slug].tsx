import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ReaderScreen } from '@/features/adhkar/reader-screen';

export default function Route(): ReactElement {
  const { slug, dhikr } = useLocalSearchParams();
  return <ReaderScreen slug={slug} dhikr={dhikr} />;
}
